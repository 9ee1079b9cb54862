const { getButton, pressAndHold } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { setNotificationPermission } = require('../support/phone');
const { getDate, getInstant } = require('../support/time');

const NOW = getInstant('09:41');
const LONG_TITLE = 'Prepare the quarterly report for the regional sustainability committee';

const scrollToEnd = async (page) => {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
};

test('a planned day', async ({ demoAccount, openPhone, capture }) => {
  const page = await openPhone({ account: demoAccount, now: NOW });
  await expect(page.getByText('Finish launch brief')).toBeVisible();
  await capture(page, 'today');

  await scrollToEnd(page);
  await capture(page, 'today-scrolled');

  await pressAndHold(getButton(page, '+250 ml'));
  await page.getByRole('radio', { name: '330 ml' }).click();
  await capture(page, 'today-water-sheet');

  await page.getByRole('textbox', { name: 'Amount in ml' }).fill('9999');
  await capture(page, 'today-water-sheet-error');
});

test('a new account', async ({ account, openPhone, capture }) => {
  const page = await openPhone({ account, now: NOW });
  await expect(page.getByText('Log your first glass')).toBeVisible();
  await capture(page, 'today-empty');

  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: /^Notifications, / }).click();
  await capture(page, 'notifications-off');

  await setNotificationPermission(page, 'granted');
  await capture(page, 'notifications-on');
});

test('long text, focus and offline', async ({ createAccount, openPhone, capture }) => {
  const account = await createAccount({
    displayName: 'Maximiliane-Alexandrina Featherstonehaugh',
    onboardedAt: getInstant('09:00', getDate(-7)),
    waterGoalMl: 10_000,
  });
  await account.createRecord('task', { title: LONG_TITLE, priority: 'high', dueDate: getDate() });
  await account.createRecord('event', {
    title: LONG_TITLE,
    start: getInstant('11:30'),
    end: getInstant('12:30'),
  });
  await account.createRecords(
    'waterLog',
    [5000, 5000, 750].map((amountMl) => ({ amountMl, loggedAt: NOW })),
  );
  const page = await openPhone({ account, now: NOW });

  await page.getByRole('button', { name: /^Focus timer/ }).click();
  await capture(page, 'today-focus-task-sheet');

  await page.getByRole('dialog').getByRole('button', { name: LONG_TITLE }).click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('07:18');
  await scrollToEnd(page);
  await capture(page, 'today-focus-running');

  await page.context().setOffline(true);
  await getButton(page, 'Pause').click();
  await page.mouse.wheel(0, -2000);
  await capture(page, 'today-offline-long-text');
});

test('the first sync', async ({ account, apiUrl, openPhone, capture }) => {
  await account.createRecords(
    'task',
    Array.from({ length: 1001 }, () => ({ title: 'Task' })),
  );
  const page = await openPhone({ now: NOW });
  const heldRoutes = [];
  await page.route(`${apiUrl}/sync*`, (route) => heldRoutes.push(route));

  await page.evaluate((tokens) => window.daytileFakes.tokenStorage.save(tokens), account.tokens);
  await page.reload();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await capture(page, 'first-sync-loading');

  await heldRoutes[0].abort();
  await capture(page, 'first-sync-error');

  await getButton(page, 'Try again').click();
  await expect.poll(() => heldRoutes.length).toBe(2);
  await heldRoutes[1].continue();
  await expect(page.getByText('1000 items so far')).toBeVisible();
  await capture(page, 'first-sync-progress');
});
