import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRecord, selectRecords, updateRecord } from '../repositories/records';
import { storeServerRecords } from '../repositories/serverRecords';
import { listSubtasks } from '../repositories/subtasks';
import { advanceTime, getCurrentRoute, renderApp } from '../testing/renderApp';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { insertRecord, insertServerRecord } from '../testing/testDatabase';

const TASK_ID = '22222222-2222-4222-8222-222222222222';

const seedReport = async (database) => {
  await insertRecord(database, 'task', { id: TASK_ID, title: 'Report' });
  await insertRecord(database, 'subtask', { taskId: TASK_ID, title: 'Outline', position: 1 });
  await insertRecord(database, 'subtask', { taskId: TASK_ID, title: 'Figures', position: 2 });
};

const renderEditor = (seed = seedReport) =>
  renderApp({ route: 'TaskEditor', params: { taskId: TASK_ID }, seed });

const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

const saveAndWait = async (user) => {
  await pressButton(user, 'Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Today'));
};

test('saving without a title shows the error and keeps the editor open', async () => {
  const { user } = await renderApp({ route: 'TaskEditor' });

  await pressButton(user, 'Save');

  expect(await screen.findByText('Give the task a title')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('TaskEditor');
});

test('a new task is saved with a subtask and a tag that were typed but not submitted', async () => {
  const { user, database } = await renderApp({ route: 'TaskEditor' });

  await user.paste(screen.getByLabelText('Title'), ' Report ');
  await pressButton(user, 'Add subtask');
  await user.paste(screen.getByPlaceholderText('Subtask'), 'Outline');
  await user.paste(screen.getByLabelText('Add tag'), '#Work');
  await saveAndWait(user);

  const [task] = await selectRecords(database, 'SELECT data FROM task');
  expect(task).toMatchObject({ title: 'Report', tags: ['work'], notes: null });
  expect(await listSubtasks(database, task.id)).toMatchObject([{ title: 'Outline' }]);
});

test('saving keeps the edits that arrived while the editor was open', async () => {
  const { user, database } = await renderEditor();
  await user.paste(await screen.findByLabelText('Notes'), 'Ask for the figures');

  const [outline] = await listSubtasks(database, TASK_ID);
  await act(() =>
    database.write(async (transaction) => {
      await updateRecord(transaction, 'task', TASK_ID, { title: 'Annual report' });
      await updateRecord(transaction, 'subtask', outline.id, { isDone: true });
    }),
  );
  await saveAndWait(user);

  expect(await getRecord(database, 'task', TASK_ID)).toMatchObject({
    title: 'Annual report',
    notes: 'Ask for the figures',
  });
  expect(await getRecord(database, 'subtask', outline.id)).toMatchObject({ isDone: true });
});

test('a screen reader reorders subtasks', async () => {
  const { user, database } = await renderEditor();

  const handle = await screen.findByRole('button', { name: 'Reorder Figures' });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await saveAndWait(user);

  const subtasks = await listSubtasks(database, TASK_ID);
  expect(subtasks.map(({ title }) => title)).toEqual(['Figures', 'Outline']);
});

test('closing with changes asks first', async () => {
  const { user } = await renderEditor();

  await user.press(await screen.findByRole('radio', { name: 'High' }));
  await pressButton(user, 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an editor of a team cannot delete the task of its owner', async () => {
  await renderEditor(async (database) => {
    const { team } = await insertTeam(database, { role: 'editor' });
    await insertTeamTask(database, team, { id: TASK_ID });
  });

  await screen.findByText('Website Relaunch');

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete task' })).toBeNull();
});

test('a task that no longer exists is explained', async () => {
  await renderEditor(async () => {});

  expect(await screen.findByText('This task is gone')).toBeOnTheScreen();
});

describe('when access to a team task ends while its editor is open', () => {
  const renderEditorWithTypedNotes = async () => {
    let membership;
    const app = await renderEditor(async (database) => {
      const teamRecords = await insertTeam(database, { role: 'editor' });
      membership = teamRecords.membership;
      await insertTeamTask(database, teamRecords.team, { id: TASK_ID });
      await insertServerRecord(database, 'subtask', {
        taskId: TASK_ID,
        title: 'Outline',
        isDone: false,
        position: 1,
      });
    });
    await app.user.paste(await screen.findByLabelText('Notes'), 'Annual plan first');

    const pullRecord = async (record) => {
      await act(() =>
        app.database.write((transaction) => storeServerRecords(transaction, [record])),
      );
      await advanceTime(100);
    };
    return { ...app, membership, pullRecord };
  };

  const saveAfterDemotion = async () => {
    const { user, membership, pullRecord } = await renderEditorWithTypedNotes();
    await pullRecord({
      type: 'teamMember',
      id: membership.id,
      data: { ...membership, role: 'member' },
    });
    await pressButton(user, 'Save');
  };

  test('Save gives the reason', async () => {
    await saveAfterDemotion();

    expect(await screen.findByText('You can’t edit this task any more')).toBeOnTheScreen();
  });

  test('Save keeps the typed text', async () => {
    await saveAfterDemotion();
    await screen.findByText('You can’t edit this task any more');

    expect(screen.getByDisplayValue('Annual plan first', { hidden: true })).toBeOnTheScreen();
  });

  test('the typed text can be saved as a personal task', async () => {
    const { user, database, pullRecord } = await renderEditorWithTypedNotes();
    await pullRecord({ type: 'task', id: TASK_ID, data: null });

    await pressButton(user, 'Save');
    await pressButton(user, 'Save a personal copy');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Today'));

    const [copy] = await selectRecords(database, 'SELECT data FROM task');
    expect(copy).toMatchObject({ notes: 'Annual plan first', teamId: null });
    expect(await listSubtasks(database, copy.id)).toMatchObject([{ title: 'Outline' }]);
  });
});
