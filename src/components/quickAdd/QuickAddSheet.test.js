import { screen } from '@testing-library/react-native';

import { selectRecords } from '../../repositories/records';
import { renderApp, TEST_TODAY } from '../../testing/renderApp';

const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

const renderQuickAdd = async (line) => {
  const app = await renderApp();

  await pressButton(app.user, 'Quick add');
  await app.user.paste(await screen.findByLabelText('Task'), line);
  return app;
};

const submitLine = async ({ user, database }) => {
  await pressButton(user, 'Add task');
  await screen.findByText(/” added$/);

  const [task] = await selectRecords(database, 'SELECT data FROM task');
  return task;
};

test('a line without a date is due today', async () => {
  const app = await renderQuickAdd('Call the bank');

  expect(await submitLine(app)).toMatchObject({ title: 'Call the bank', dueDate: TEST_TODAY });
});

test('removing the date chip returns its words to the title', async () => {
  const app = await renderQuickAdd('Watch Black Friday');

  await pressButton(app.user, 'Remove Fri 15 Jan');

  expect(await submitLine(app)).toMatchObject({ title: 'Watch Black Friday', dueDate: null });
});

test('a suggested priority replaces the typed one', async () => {
  const { user } = await renderQuickAdd('Call !low the bank');

  await pressButton(user, 'Suggest priorities');
  await pressButton(user, 'High');

  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Call the bank !high ');
});

test('a line without a title shows an error and stays', async () => {
  const { user } = await renderQuickAdd('tomorrow #admin');

  await pressButton(user, 'Add task');

  expect(await screen.findByText('Give the task a title')).toBeOnTheScreen();
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('tomorrow #admin');
});
