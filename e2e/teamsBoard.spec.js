const { getButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const {
  createTeam,
  createTeamWithNewMember,
  findCard,
  findColumn,
  liftCard,
  openBoard,
} = require('./support/teams');
const { getDate } = require('./support/time');

const TASK_TITLE = 'Build pricing page';

const findCardInColumn = (page, column, title = TASK_TITLE) =>
  findCard(findColumn(page, column), title);

test("a card dragged to the screen's edge reaches Done on a teammate's phone", async ({
  account,
  createAccount,
  openPhone,
}) => {
  const { team, member } = await createTeamWithNewMember(account, createAccount);
  await team.addTask({ title: TASK_TITLE });
  const ownerPage = await openPhone({ account, viewport: { width: 320, height: 640 } });
  const memberPage = await openPhone({ account: member });
  await openBoard(ownerPage, team.name);
  await openBoard(memberPage, team.name);
  await expect(findCardInColumn(memberPage, 'To do')).toBeVisible();

  // At this width Done is off screen until the edge scrolls it into view.
  const { y } = await liftCard(ownerPage, TASK_TITLE);
  await ownerPage.mouse.move(312, y, { steps: 8 });
  await expect(findColumn(ownerPage, 'Done')).toContainText('Drop here');
  await ownerPage.mouse.up();

  await expect(findCardInColumn(memberPage, 'Done')).toBeAttached();
});

test('a held card moves through a menu, and Undo moves it back', async ({ account, openPhone }) => {
  const team = await createTeam(account);
  await team.addTask({ title: TASK_TITLE });
  const page = await openPhone({ account });
  await openBoard(page, team.name);

  await liftCard(page, TASK_TITLE);
  await page.mouse.up();
  await getButton(page, 'Move to In progress').click();
  await expect(findCardInColumn(page, 'In progress')).toBeVisible();

  await expect(getButton(page, 'Dismiss')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(findCardInColumn(page, 'To do')).toBeVisible();
});

test('a comment is unread for a teammate until they open the task', async ({
  account,
  createAccount,
  openPhone,
}) => {
  const { team, member } = await createTeamWithNewMember(account, createAccount);
  await team.addTask({ title: TASK_TITLE });
  const ownerPage = await openPhone({ account });
  const memberPage = await openPhone({ account: member });
  await openBoard(ownerPage, team.name);

  await openBoard(memberPage, team.name);
  await findCard(memberPage, TASK_TITLE).click();
  await memberPage.getByLabel('Add a comment').fill('Monthly or annual first?');
  await getButton(memberPage, 'Send comment').click();

  await expect(findCard(ownerPage, TASK_TITLE)).toHaveAccessibleName(/1 comment, 1 unread$/);
  await findCard(ownerPage, TASK_TITLE).click();
  await expect(ownerPage.getByText('Monthly or annual first?')).toBeVisible();
  await getButton(ownerPage, 'Back').click();
  await expect(findCard(ownerPage, TASK_TITLE)).toHaveAccessibleName(/1 comment$/);
});

test('a column of 1,000 tasks renders few cards and scrolls to its last one', async ({
  account,
  openPhone,
}) => {
  const team = await createTeam(account);
  const tasks = Array.from({ length: 1000 }, (_, index) => ({
    teamId: team.id,
    title: `Task ${index + 1}`,
    dueDate: getDate(index + 1),
  }));
  await account.createRecords('task', tasks);
  const page = await openPhone({ account });
  await openBoard(page, team.name);
  await findCard(page, 'Task 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(findCard(page, 'Task 1000')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });

  expect(await findColumn(page, 'To do').getByRole('button').count()).toBeLessThan(40);
});
