import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listGoals } from '../repositories/goals';
import { pressLabel } from '../testing/pressLabel';
import { getCurrentRoute, renderApp } from '../testing/renderApp';
import { insertServerRecord } from '../testing/testDatabase';

const GOAL = {
  id: 'goal',
  title: 'Run',
  categoryId: null,
  current: 38,
  target: 100,
  unit: 'km',
  deadline: null,
};

const renderEditor = () =>
  renderApp({
    route: 'GoalEditor',
    params: { goalId: GOAL.id },
    seed: (database) => insertServerRecord(database, 'goal', GOAL),
  });

const waitForEditorClose = () => waitFor(() => expect(getCurrentRoute().name).toBe('Today'));

test('saving an empty form names each missing field', async () => {
  const { user } = await renderApp({ route: 'GoalEditor' });

  await pressLabel(user, 'Save');

  expect(await screen.findByText('Give your goal a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number')).toBeOnTheScreen();
});

test('a second tap on Save before the next render creates no second goal', async () => {
  const { user, database } = await renderApp({ route: 'GoalEditor' });
  await user.paste(screen.getByLabelText('Title'), 'Run');
  await user.paste(screen.getByLabelText('Target'), '100');
  const saveButton = screen.getByLabelText('Save');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await waitForEditorClose();
  expect(await listGoals(database)).toHaveLength(1);
});

test('a rename keeps progress that was pulled while the editor was open', async () => {
  const { user, database } = await renderEditor();
  await user.type(await screen.findByLabelText('Title'), ' far');
  await act(() => insertServerRecord(database, 'goal', { ...GOAL, current: 60 }));

  await pressLabel(user, 'Save');

  await waitForEditorClose();
  expect(await listGoals(database)).toMatchObject([{ title: 'Run far', current: 60 }]);
});

test('Undo restores a deleted goal', async () => {
  const { user, database } = await renderEditor();
  await pressLabel(user, 'Delete goal');
  await waitForEditorClose();
  expect(await listGoals(database)).toEqual([]);

  await pressLabel(user, 'Undo');

  expect(await listGoals(database)).toHaveLength(1);
});
