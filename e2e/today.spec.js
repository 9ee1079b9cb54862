const { getButton, pressAndHold } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const {
  getNotifications,
  returnToForeground,
  sendToBackground,
  setNotificationPermission,
} = require('./support/phone');
const { getDate, getInstant } = require('./support/time');

const countWaterReminders = async (page, date) => {
  const { pending } = await getNotifications(page);
  const isOnDate = (fireAt) =>
    fireAt >= getInstant('00:00', date) && fireAt <= getInstant('23:59', date);

  return pending.filter(({ kind, fireAt }) => kind === 'water' && isOnDate(fireAt)).length;
};

test('a new account sees the prompt of every tile', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  for (const prompt of [
    'Add your first task',
    'Add an event',
    'Try it now',
    '0 / 2000 ml',
    'Start a habit',
    'Unlock',
    'See how your week adds up',
  ]) {
    await expect(page.getByText(prompt, { exact: true })).toBeVisible();
  }
});

test("eight glasses fill the meter and cancel the day's reminders", async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account, now: getInstant('09:41') });
  await expect(getButton(page, '+250 ml')).toBeVisible();
  await setNotificationPermission(page, 'granted');
  await expect.poll(() => countWaterReminders(page, getDate())).toBe(6);

  for (let glassCount = 0; glassCount < 8; glassCount += 1)
    await getButton(page, '+250 ml').click();

  await expect(page.getByText('2000 / 2000 ml')).toBeVisible();
  await expect(page.getByText('100%')).toBeVisible();
  await expect.poll(() => countWaterReminders(page, getDate())).toBe(0);
  expect(await countWaterReminders(page, getDate(1))).toBe(7);
});

test('a typed amount is added', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await pressAndHold(getButton(page, '+250 ml'));

  await page.getByRole('textbox', { name: 'Amount in ml' }).fill('420');
  await getButton(page, 'Add 420 ml').click();

  await expect(page.getByText('420 / 2000 ml')).toBeVisible();
});

test('a log is undone from the sheet', async ({ account, openPhone }) => {
  await account.createRecord('waterLog', { amountMl: 500, loggedAt: getInstant('07:15') });
  const page = await openPhone({ account });
  await pressAndHold(getButton(page, 'Water, 500 of 2000 ml'));

  await getButton(page, 'Undo 500 ml at 07:15').click();

  await expect(page.getByText('0 of 2000 ml so far today', { exact: true })).toBeVisible();
});

test('resuming the next morning shows an empty glass', async ({ account, openPhone }) => {
  await account.createRecord('waterLog', { amountMl: 1500, loggedAt: getInstant('23:50') });
  const page = await openPhone({ account, now: getInstant('23:51') });
  await expect(page.getByText('1500 / 2000 ml')).toBeVisible();

  await sendToBackground(page);
  await page.clock.setSystemTime(getInstant('07:00', getDate(1)));
  await returnToForeground(page);

  await expect(page.getByText('0 / 2000 ml', { exact: true })).toBeVisible();
});
