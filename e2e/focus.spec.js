const { getButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const {
  getNotifications,
  returnToForeground,
  sendToBackground,
  setNotificationPermission,
} = require('./support/phone');
const { getInstant } = require('./support/time');

const listFocusNotifications = async (page, stateName) =>
  (await getNotifications(page))[stateName].filter(({ kind }) => kind === 'focus');

const startFocus = async (page) => {
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
};

test('a session ends in the background with a notification', async ({ account, openPhone }) => {
  const page = await openPhone({ account, now: getInstant('10:00') });
  await startFocus(page);
  await setNotificationPermission(page, 'granted');
  await sendToBackground(page);
  await expect.poll(() => listFocusNotifications(page, 'pending')).toHaveLength(1);

  // No timer runs, as in a suspended app.
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 25 * 60_000);

  expect(await listFocusNotifications(page, 'delivered')).toHaveLength(1);
  await returnToForeground(page);
  await expect(page.getByText('1 done', { exact: true })).toBeVisible();
  await expect
    .poll(() => account.listRecords('focusSession'))
    .toMatchObject([{ state: 'finished', actualSec: 1500 }]);
});

test('a running session survives a restart', async ({ account, openPhone }) => {
  const page = await openPhone({ account, now: getInstant('10:00') });
  await startFocus(page);

  await page.clock.fastForward('10:00');
  await page.reload();

  await expect(page.getByText(/^1[45]:\d\d$/)).toBeVisible();
});

test('a second phone pauses the session of the first', async ({ account, openPhone }) => {
  const firstPhone = await openPhone({ account });
  const secondPhone = await openPhone({ account });
  await startFocus(firstPhone);

  await getButton(secondPhone, 'Pause').click();

  await expect(getButton(firstPhone, 'Resume')).toBeVisible();
});

test('a reset after a minute keeps the session as abandoned', async ({ account, openPhone }) => {
  const page = await openPhone({ account, now: getInstant('10:00') });
  await startFocus(page);
  await page.clock.fastForward('02:00');

  await getButton(page, 'Reset timer').click();

  await expect
    .poll(() => account.listRecords('focusSession'))
    .toMatchObject([{ state: 'abandoned' }]);
});
