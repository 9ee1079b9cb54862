import { screen } from '@testing-library/react-native';

import { listCategories } from '../repositories/categories';
import { pressLabel } from '../testing/pressLabel';
import { renderApp } from '../testing/renderApp';
import { insertServerRecord } from '../testing/testDatabase';

const renderCategories = () =>
  renderApp({
    route: 'Categories',
    seed: (database) =>
      insertServerRecord(database, 'category', { name: 'Health', colour: 'green' }),
  });

test('a category can be renamed and recoloured', async () => {
  const { user, database } = await renderCategories();

  await pressLabel(user, 'Health');
  await user.type(await screen.findByLabelText('Name'), ' & sport');
  await pressLabel(user, 'Red');
  await pressLabel(user, 'Save category');

  await screen.findByText('Health & sport');
  expect(await listCategories(database)).toMatchObject([{ colour: 'red' }]);
});

test('a name that differs only in case and spaces is refused', async () => {
  const { user } = await renderCategories();

  await pressLabel(user, 'New category');
  await user.type(await screen.findByLabelText('Name'), ' health ');
  await pressLabel(user, 'Save category');

  expect(await screen.findByText('You already have a category with this name')).toBeOnTheScreen();
});
