const { NOW, seedGoalsAndHabits } = require('./goalSceneData');
const { openSettings } = require('../support/accountActions');
const { getButton, pressButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { openGoalsTab } = require('../support/habits');
const { enableReadFaults, READ_FAULTS, setReadFault } = require('../support/readFaults');
const { createTeam, findCard, openBoard, openTeams } = require('../support/teams');
const { getDate, getInstant } = require('../support/time');

const findButton = (page, prefix) => page.getByRole('button', { name: new RegExp(`^${prefix}`) });

for (const [stateName, fault] of Object.entries(READ_FAULTS)) {
  /** Captures the screen that `button` opens while reads are faulty, then leaves it. */
  const captureOpened = async (capture, button, { name, exitLabel, sqlText }) => {
    const page = button.page();
    await expect(button).toBeVisible();

    await setReadFault(page, fault, sqlText);
    await button.click();
    await capture(page, `${name}-${stateName}`);

    await setReadFault(page, null);
    await pressButton(page, exitLabel);
  };

  test(`task and event editors, ${stateName}`, async ({ account, openPhone, capture }) => {
    await account.createRecord('task', { title: 'Report', priority: 'high', dueDate: getDate() });
    await account.createRecord('event', {
      title: 'Dentist',
      start: getInstant('14:00'),
      end: getInstant('15:00'),
    });
    const page = await openPhone({ account, now: getInstant('09:41') });
    await expect(findButton(page, 'Report')).toBeVisible();
    await enableReadFaults(page);

    const exitLabel = 'Close';
    await captureOpened(capture, findButton(page, 'Report'), { name: 'tasks-editor', exitLabel });
    await captureOpened(capture, findButton(page, 'Dentist'), { name: 'event-editor', exitLabel });
  });

  test(`goals and habits, ${stateName}`, async ({ account, openPhone, capture }) => {
    await seedGoalsAndHabits(account);
    const page = await openPhone({ account, now: NOW });
    await expect(findButton(page, 'Meditate, streak')).toBeVisible();
    await enableReadFaults(page);

    await captureOpened(capture, findButton(page, 'Read 20 pages, streak'), {
      name: 'habits-detail',
      exitLabel: 'Back',
    });
    await findButton(page, 'Meditate, streak').click();
    await captureOpened(capture, getButton(page, 'Edit habit'), {
      name: 'habits-editor',
      exitLabel: 'Close',
    });

    // A stalled read never ends, so the app restarts to read the same records again.
    await page.reload();
    await openGoalsTab(page);
    await expect(findButton(page, 'Run 100 km')).toBeVisible();
    await captureOpened(capture, getButton(page, 'Weekly review'), {
      name: 'review',
      exitLabel: 'Back',
    });
    await findButton(page, 'Run 100 km').click();
    await captureOpened(capture, getButton(page, 'Edit goal'), {
      name: 'goals-editor',
      exitLabel: 'Close',
    });

    await enableReadFaults(page, { fault, sqlText: 'FROM category' });
    await openGoalsTab(page);
    await pressButton(page, 'Add a goal or habit');
    await pressButton(page, 'Categories');
    await capture(page, `goals-categories-${stateName}`);
  });

  test(`teams, ${stateName}`, async ({ account, openPhone, capture }) => {
    const team = await createTeam(account);
    await team.addTask({ title: 'Build pricing page' });
    await team.addTask({ title: 'Run user survey' });
    const page = await openPhone({ account });
    await openBoard(page, team.name);
    await enableReadFaults(page);

    await openTeams(page);
    await captureOpened(capture, findCard(page, team.name), {
      name: 'teams-board',
      exitLabel: 'Back',
    });

    await page.reload();
    await openBoard(page, team.name);
    await captureOpened(capture, findCard(page, 'Build pricing page'), {
      name: 'teams-task',
      exitLabel: 'Back',
    });
    await captureOpened(capture, findCard(page, 'Run user survey'), {
      name: 'teams-task-comments',
      exitLabel: 'Back',
      sqlText: 'task_id = ?',
    });

    await enableReadFaults(page, { fault, sqlText: 'FROM team_member' });
    await openTeams(page);
    await capture(page, `teams-list-${stateName}`);
  });

  test(`subscription, ${stateName}`, async ({ account, openPhone, capture }) => {
    const page = await openSettings(openPhone, account);
    await enableReadFaults(page, { fault, sqlText: 'FROM subscription' });

    await findButton(page, 'Settings').click();
    await capture(page, `settings-${stateName}`);
    await findButton(page, 'Subscription').click();
    await capture(page, `subscription-${stateName}`);
  });
}

test('paywall, loading', async ({ account, openPhone, capture }) => {
  const page = await openPhone({ account });
  await page.route('**/billing/plans', () => {});

  await pressButton(page, 'Unlock');
  await page.getByText('Restore purchase').scrollIntoViewIfNeeded();
  await capture(page, 'paywall-loading');
});
