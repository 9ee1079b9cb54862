import { screen, waitFor } from '@testing-library/react-native';

import { findButton } from '../testing/findButton';
import { getCurrentRoute, renderApp } from '../testing/renderApp';
import { insertComment, insertTeam, insertTeamTask, TEAM_TASK_ID } from '../testing/teamFixtures';

const renderDetail = ({ role = 'member', comment } = {}) =>
  renderApp({
    route: 'TaskDetail',
    params: { taskId: TEAM_TASK_ID },
    seed: async (database) => {
      const { team, membership } = await insertTeam(database, { role });
      const task = await insertTeamTask(database, team, {
        id: TEAM_TASK_ID,
        assigneeId: membership.id,
      });
      if (comment) await insertComment(database, task, comment);
    },
  });

test('a member changes the status of their own task but has no Edit button', async () => {
  const { user } = await renderDetail();

  await user.press(await screen.findByRole('radio', { name: 'In progress' }));

  expect(
    await screen.findByRole('radio', { name: 'In progress', checked: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit task' })).toBeNull();
});

test('a sent comment joins the thread and can be deleted', async () => {
  const { user } = await renderDetail();

  await user.paste(await screen.findByLabelText('Add a comment'), '  On it ');
  await user.press(await findButton('Send comment'));
  await user.press(await findButton('You, Today, 09:41, On it'));
  await user.press(await findButton('Delete comment'));

  expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
});

test('a comment past the limit shows an error and is not sent', async () => {
  const { user } = await renderDetail();

  await user.paste(await screen.findByLabelText('Add a comment'), 'x'.repeat(2001));

  expect(screen.getByText('A comment can have up to 2,000 characters')).toBeOnTheScreen();
  expect(await findButton('Send comment')).toBeDisabled();
});

test('leaving with an unsent comment asks first', async () => {
  const { user } = await renderDetail();

  await user.paste(await screen.findByLabelText('Add a comment'), 'Half a thought');
  await user.press(await findButton('Back'));

  expect(await findButton('Keep editing')).toBeOnTheScreen();
});

test('a comment of a deleted account is shown as from a former member', async () => {
  await renderDetail({ comment: { authorId: null } });

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

test('deleting the task in the editor also closes its details', async () => {
  const { user } = await renderDetail({ role: 'owner' });

  await user.press(await findButton('Edit task'));
  await user.press(await findButton('Delete task'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Today'));
});
