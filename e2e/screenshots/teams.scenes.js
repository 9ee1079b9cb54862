const {
  createBookClub,
  createExpiredTeam,
  createPerson,
  createWebsiteTeam,
} = require('./teamSceneData');
const { fillField, getButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { createTeam, findCard, liftCard, openBoard, openTeams } = require('../support/teams');
const { getDate } = require('../support/time');

const LONG_TEAM_NAME = 'Neighbourhood garden and tool library committee';
const LONG_TASK_TITLE = 'Ask the council about the water connection behind the old bicycle shed';

const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();

const closeSheet = async (page) => {
  await getButton(page, 'Close').last().click();
  await expect(getButton(page, 'Dismiss')).toBeHidden();
};

test('owner', async ({ createAccount, openPhone, capture }) => {
  const maya = await createPerson(createAccount, 'Maya Lindqvist', { plan: 'annual' });
  const daniel = await createPerson(createAccount, 'Daniel Costa', { plan: 'monthly' });
  await createWebsiteTeam(createAccount, maya);
  await createBookClub(createAccount, maya);
  await createExpiredTeam(daniel, 'Lisbon Trip', (team) => team.invite(maya.email));
  const page = await openPhone({ account: maya });

  await openTeams(page);
  await waitForText(page, '2 assigned to you');
  await capture(page, 'teams-list');

  await findCard(page, 'Website Relaunch').click();
  await waitForText(page, 'Prepare sprint demo');
  await capture(page, 'teams-board');

  const { x, y } = await liftCard(page, 'Build pricing page');
  await page.mouse.move(x + 120, y + 90, { steps: 6 });
  await capture(page, 'teams-board-drag');
  await page.mouse.move(x, y, { steps: 6 });
  await page.mouse.up();

  await liftCard(page, 'Prepare sprint demo');
  await page.mouse.up();
  await capture(page, 'teams-board-move');
  await closeSheet(page);

  await getButton(page, 'Members').click();
  await capture(page, 'teams-members');

  await findCard(page, 'Jonas Weber').click();
  await capture(page, 'teams-member-sheet');
  await closeSheet(page);

  await getButton(page, 'Team options').click();
  await capture(page, 'teams-menu');
  await getButton(page, 'Leave team').click();
  await capture(page, 'teams-successor');
  await getButton(page, 'Priya Nair').click();
  await capture(page, 'teams-transfer');
});

test('task fields', async ({ createAccount, openPhone, capture }) => {
  const maya = await createPerson(createAccount, 'Maya Lindqvist');
  await createWebsiteTeam(createAccount, maya);
  const page = await openPhone({ account: maya });

  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('checkbox', { name: 'Me', exact: true }).click();
  await capture(page, 'teams-filters');
  await page.reload();

  await openBoard(page, 'Website Relaunch');
  await findCard(page, 'Build pricing page').click();
  await getButton(page, 'Edit task').click();
  await findCard(page, 'Role').scrollIntoViewIfNeeded();
  await capture(page, 'teams-task-rows');
  await findCard(page, 'Assignee').click();
  await capture(page, 'teams-assignee');
  await closeSheet(page);

  await findCard(page, 'Repeat').click();
  await capture(page, 'repeat-presets');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await getButton(page, 'Increase Repeat interval').click();
  await capture(page, 'repeat-weekly');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await capture(page, 'repeat-monthly');
});

test('member', async ({ createAccount, openPhone, capture }) => {
  const maya = await createPerson(createAccount, 'Maya Lindqvist');
  await createBookClub(createAccount, maya);
  const page = await openPhone({ account: maya });

  await openBoard(page, 'Book Club');
  await findCard(page, 'Shortlist next month’s books').click();
  await waitForText(page, 'Check the library');
  await capture(page, 'teams-task');

  await getButton(page, 'Back').click();
  await findCard(page, 'Book the back room').click();
  await page.context().setOffline(true);
  await page.getByLabel('Add a comment').fill('It’s free on Thursdays.');
  await getButton(page, 'Send comment').click();
  await waitForText(page, '1 change waiting to sync');
  await capture(page, 'teams-task-offline');
});

test('first team, offline', async ({ account, openPhone, capture }) => {
  const page = await openPhone({ account });

  await openTeams(page);
  await capture(page, 'teams-empty');

  await page.context().setOffline(true);
  await getButton(page, 'Create a team').click();
  await getButton(page, 'Save').click();
  await capture(page, 'teams-editor-error');
  await page.getByLabel('Team name').fill(LONG_TEAM_NAME);
  await getButton(page, 'Save').click();
  await waitForText(page, '1 member');
  await capture(page, 'teams-list-offline');

  await getButton(page, 'Create a team').click();
  await capture(page, 'teams-limit');
  await closeSheet(page);

  await findCard(page, LONG_TEAM_NAME).click();
  await waitForText(page, 'Add the first task');
  await capture(page, 'teams-board-empty');

  await getButton(page, 'Members').click();
  await page.getByLabel('Email address').fill('amara.obi@example.com');
  await getButton(page, 'Send invite').click();
  await expect(findCard(page, 'amara.obi@example.com')).toBeVisible();
  await page.getByLabel('Email address').fill('amara.obi@example.com');
  await getButton(page, 'Send invite').click();
  await capture(page, 'teams-members-offline');
});

test('read-only, then deleted', async ({ createAccount, openPhone, capture }) => {
  const account = await createAccount({ plan: 'monthly' });
  const { id: teamId } = await createExpiredTeam(account, LONG_TEAM_NAME, (team) =>
    team.addTask({ title: LONG_TASK_TITLE, dueDate: getDate(400), assigneeId: team.ownerMemberId }),
  );
  const page = await openPhone({ account });

  await openBoard(page, LONG_TEAM_NAME);
  await waitForText(page, '0 of 1 done');
  await capture(page, 'teams-board-read-only');
  await findCard(page, LONG_TASK_TITLE).click();
  await waitForText(page, 'No comments.');
  await capture(page, 'teams-task-read-only');

  await account.request('DELETE', `/teams/${teamId}`);
  await expect(page.getByText('This task is gone')).toBeVisible();
  await capture(page, 'teams-task-gone');
});

test('access ends in the editor', async ({ account, openPhone, capture }) => {
  const team = await createTeam(account);
  await team.addTask({ title: 'Build pricing page' });
  const page = await openPhone({ account });
  await openBoard(page, team.name);
  await findCard(page, 'Build pricing page').click();
  await getButton(page, 'Edit task').click();
  await fillField(page, 'Notes', 'Annual plan first.');

  await account.request('DELETE', `/teams/${team.id}`);
  await expect(getButton(page, 'Delete task')).toBeHidden();
  await getButton(page, 'Save').click();
  await capture(page, 'teams-task-lost-access');

  await getButton(page, 'Save a personal copy').click();
  await waitForText(page, 'Saved to your personal tasks');
});

test('full team', async ({ createAccount, openPhone, capture }) => {
  const maya = await createPerson(createAccount, 'Maya Lindqvist');
  await createWebsiteTeam(createAccount, maya);
  const page = await openPhone({ account: maya });

  await openBoard(page, 'Website Relaunch');
  await getButton(page, 'Members').click();
  await capture(page, 'teams-members-full');
});
