const { randomUUID } = require('node:crypto');

const { listMail } = require('./support/accounts');
const { getButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const {
  createTeam,
  createTeamWithNewMember,
  findCard,
  openBoard,
  openTeams,
  signUp,
} = require('./support/teams');
const { getDate } = require('./support/time');

const TASK_TITLE = 'Build pricing page';

const inviteByEmail = async (page, email) => {
  await getButton(page, 'Members').click();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('radio', { name: 'Member' }).click();
  await getButton(page, 'Send invite').click();
  await expect(findCard(page, email.trim().toLowerCase())).toBeVisible();
};

const createTeamOffline = async (page, name) => {
  await openTeams(page);
  await page.context().setOffline(true);

  await getButton(page, 'Create a team').click();
  await page.getByLabel('Team name').fill(name);
  await getButton(page, 'Save').click();
  await expect(findCard(page, name)).toHaveAccessibleName(/Waiting to sync/);
};

const chooseOption = async (page, rowLabel, optionName) => {
  await findCard(page, rowLabel).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
};

test('an invitee signs up and sees the team and the task assigned to them', async ({
  account,
  apiUrl,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const team = await createTeam(account);
  const ownerPage = await openPhone({ account });

  await openBoard(ownerPage, team.name);
  await inviteByEmail(ownerPage, ` ${email.toUpperCase()} `);
  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'Add task').click();
  await ownerPage.getByLabel('Title').fill(TASK_TITLE);
  await chooseOption(ownerPage, 'Assignee', email);
  await chooseOption(ownerPage, 'Role', 'Reviewer');
  await getButton(ownerPage, 'Save').click();
  await expect.poll(() => account.listRecords('task')).toHaveLength(1);
  expect(await listMail(apiUrl, email)).toMatchObject([
    { subject: expect.stringContaining(team.name) },
  ]);

  const inviteePage = await openPhone();
  await signUp(inviteePage, email);
  await getButton(inviteePage, 'Teams, 1 unread').click();
  await expect(findCard(inviteePage, team.name)).toContainText('1 assigned to you');
  await findCard(inviteePage, team.name).click();
  await findCard(inviteePage, TASK_TITLE).click();
  await expect(inviteePage.getByLabel('Reviewer, You')).toBeVisible();
});

test("a member cannot delete or edit another person's task", async ({
  account,
  createAccount,
  openPhone,
}) => {
  const { team, member } = await createTeamWithNewMember(account, createAccount);
  const task = await team.addTask({ title: TASK_TITLE, assigneeId: team.ownerMemberId });
  const page = await openPhone({ account: member });

  await openBoard(page, team.name);
  await findCard(page, TASK_TITLE).click();

  await expect(page.getByRole('radio', { name: 'Done', exact: true })).toBeDisabled();
  await expect(page.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0);
  const deletion = member.updateRecord('task', task.id, { deletedAt: new Date().toISOString() });
  await expect(deletion).rejects.toThrow('code=forbidden');
});

test('a team, its task and an invitation made offline reach the server', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await createTeamOffline(page, 'Book Club');
  await findCard(page, 'Book Club').click();
  await getButton(page, 'Add task').click();
  await page.getByLabel('Title').fill('Pick a book');
  await chooseOption(page, 'Assignee', 'Me');
  await getButton(page, 'Save').click();
  await inviteByEmail(page, 'amara@example.com');
  await page.context().setOffline(false);

  await expect.poll(() => account.listRecords('teamMember')).toHaveLength(2);
  const [team] = await account.listRecords('team');
  expect(await account.listRecords('task')).toMatchObject([
    { title: 'Pick a book', teamId: team.id, assigneeId: expect.any(String) },
  ]);
  await expect(findCard(page, 'amara@example.com')).not.toHaveAccessibleName(/Waiting to sync/);
});

test('a team that the plan no longer allows is undone with a toast', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await createTeamOffline(page, 'Book Club');

  const otherTeam = await createTeam(account);
  await page.context().setOffline(false);

  await expect(page.getByText(/Your plan .* another team/)).toBeVisible();
  await expect(findCard(page, otherTeam.name)).toBeVisible();
  await expect(findCard(page, 'Book Club')).toHaveCount(0);
});

test('an offline status change on a reassigned task reverts, and later changes sync', async ({
  account,
  createAccount,
  openPhone,
}) => {
  const { team, member, memberId } = await createTeamWithNewMember(account, createAccount);
  const task = await team.addTask({ title: TASK_TITLE, assigneeId: memberId });
  const page = await openPhone({ account: member });
  await openBoard(page, team.name);
  await findCard(page, TASK_TITLE).click();

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'In progress', exact: true }).click();
  await page.getByLabel('Add a comment').fill('Starting now');
  await getButton(page, 'Send comment').click();
  await account.updateRecord('task', task.id, {
    teamId: team.id,
    assigneeId: team.ownerMemberId,
    responsibilityRole: 'responsible',
  });
  await page.context().setOffline(false);

  await expect(page.getByText(/so it was undone/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'To do', exact: true })).toBeChecked();
  await expect
    .poll(() => account.listRecords('taskComment'))
    .toMatchObject([{ text: 'Starting now' }]);
});

test('a member completes a recurring task, which creates its next occurrence', async ({
  account,
  createAccount,
  openPhone,
}) => {
  const { team, member, memberId } = await createTeamWithNewMember(account, createAccount);
  const task = await team.addTask({
    title: 'Water the plants',
    assigneeId: memberId,
    dueDate: getDate(),
    recurrenceRule: 'FREQ=DAILY',
    recurrenceTimezone: 'Europe/Berlin',
  });
  await account.createRecord('subtask', { taskId: task.id, title: 'Balcony', position: 1 });
  const page = await openPhone({ account: member });

  await openBoard(page, team.name);
  await findCard(page, task.title).click();
  await page.getByRole('checkbox', { name: 'Balcony' }).click();
  await page.getByRole('radio', { name: 'Done', exact: true }).click();

  await expect.poll(() => account.listRecords('subtask')).toHaveLength(2);
  const tasks = await account.listRecords('task');
  expect(tasks.find(({ id }) => id === task.id).status).toBe('done');
  expect(tasks.find(({ id }) => id !== task.id)).toMatchObject({
    status: 'todo',
    dueDate: getDate(1),
    assigneeId: memberId,
    ownerId: account.userId,
  });
});

test("a removed member's open board closes, and their task stays, unassigned", async ({
  account,
  createAccount,
  openPhone,
}) => {
  const { team, member, memberId } = await createTeamWithNewMember(account, createAccount);
  await team.addTask({ title: TASK_TITLE, assigneeId: memberId });
  const ownerPage = await openPhone({ account });
  const memberPage = await openPhone({ account: member });
  await openBoard(memberPage, team.name);

  await openBoard(ownerPage, team.name);
  await getButton(ownerPage, 'Members').click();
  await findCard(ownerPage, 'Leo Martins').click();
  await getButton(ownerPage, 'Remove from team').click();
  await expect(ownerPage.getByText('Remove Leo Martins?')).toBeVisible();
  await getButton(ownerPage, 'Remove from team').click();
  await expect(memberPage.getByText('This team is gone')).toBeVisible();

  await getButton(ownerPage, 'Back').click();
  await findCard(ownerPage, TASK_TITLE).click();
  await getButton(ownerPage, 'Edit task').click();
  await ownerPage.getByLabel('Title').fill('Build the pricing page');
  await getButton(ownerPage, 'Save').click();
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ title: 'Build the pricing page', assigneeId: null }]);
});

test('an owner transfers the team and then leaves it', async ({
  account,
  createAccount,
  openPhone,
}) => {
  const { team, member } = await createTeamWithNewMember(account, createAccount);
  const page = await openPhone({ account });
  await openBoard(page, team.name);
  await getButton(page, 'Members').click();

  await getButton(page, 'Team options').click();
  await getButton(page, 'Leave team').click();
  await getButton(page, 'Leo Martins').click();
  await getButton(page, 'Transfer ownership').click();
  await expect(page.getByLabel(/^Leo Martins, Owner/)).toBeVisible();
  await getButton(page, 'Team options').click();
  await getButton(page, 'Leave team').click();
  await expect(page.getByText(`Leave “${team.name}”?`)).toBeVisible();
  await getButton(page, 'Leave team').click();

  await expect(page.getByText('Plan together')).toBeVisible();
  await expect.poll(() => account.listRecords('team')).toEqual([]);
  expect(await member.listRecords('team')).toMatchObject([{ ownerId: member.userId }]);
});
