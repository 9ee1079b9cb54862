const { pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { createHabit, listDates, MONDAY_TO_FRIDAY, openGoalsTab } = require('./support/habits');
const { getInstant } = require('./support/time');

// DST starts in the phone's timezone on the Sunday between these two days.
const FRIDAY = '2026-03-27';
const MONDAY = '2026-03-30';

const getCheckIn = (page, title) => page.getByRole('checkbox', { name: `Check in: ${title}` });

const getTileRow = (page, title, streak) =>
  page.getByRole('button', { name: `${title}, streak ${streak}` });

const expectStreak = (page, streak, best) =>
  expect(page.getByRole('button', { name: `Streak ${streak}, best ${best}.` })).toBeVisible();

test('a weekday streak of 3 on Friday becomes 4 with a check on Monday', async ({
  account,
  openPhone,
}) => {
  const doneDates = listDates('2026-03-25', 2);
  await createHabit(account, {
    title: 'Run',
    daysOfWeek: MONDAY_TO_FRIDAY,
    fromDate: doneDates[0],
    doneDates,
  });
  const page = await openPhone({ account, now: getInstant('09:00', FRIDAY) });
  await openGoalsTab(page);
  await getCheckIn(page, 'Run').click();
  await expectStreak(page, 3, 3);

  await page.clock.fastForward('24:00:00');
  await expect(page.getByText('Rest day')).toBeVisible();
  await page.clock.fastForward('48:00:00');
  await expectStreak(page, 3, 3);
  await getCheckIn(page, 'Run').click();

  await expectStreak(page, 4, 4);
  await expect
    .poll(() => account.listRecords('habit'))
    .toMatchObject([{ currentStreak: 4, bestStreak: 4, streakExpiryDate: '2026-03-31' }]);
});

test('a new user starts a habit from Today and checks in offline', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await pressButton(page, 'Start a habit');
  await page.context().setOffline(true);

  await page.getByRole('textbox', { name: 'Title' }).fill('Stretch');
  await pressButton(page, 'Save');
  await getCheckIn(page, 'Stretch').click();
  await expect(getTileRow(page, 'Stretch', 1)).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => account.listRecords('habitCheck')).toHaveLength(1);
});

test('two offline phones that check the same day make one check', async ({
  account,
  openPhone,
}) => {
  await createHabit(account, { title: 'Read', fromDate: FRIDAY, doneDates: listDates(FRIDAY, 3) });
  const now = getInstant('09:00', MONDAY);
  const pages = [await openPhone({ account, now }), await openPhone({ account, now })];

  for (const page of pages) {
    await expect(getTileRow(page, 'Read', 3)).toBeVisible();
    await page.context().setOffline(true);
    await getCheckIn(page, 'Read').click();
  }
  for (const page of pages) await page.context().setOffline(false);

  await expect.poll(() => account.listRecords('habitCheck')).toHaveLength(4);
  for (const page of pages) await expect(getTileRow(page, 'Read', 4)).toBeVisible();
});

test('a day skipped in the heat map repairs the streak on another phone', async ({
  account,
  openPhone,
}) => {
  await createHabit(account, {
    title: 'Read',
    fromDate: FRIDAY,
    doneDates: [FRIDAY, '2026-03-29'],
  });
  const now = getInstant('09:00', MONDAY);
  const page = await openPhone({ account, now });
  const otherPage = await openPhone({ account, now });
  await expect(getTileRow(otherPage, 'Read', 1)).toBeVisible();

  await getTileRow(page, 'Read', 1).click();
  await pressButton(page, 'Saturday, 28 March, missed');
  await page.getByRole('radio', { name: 'Skipped' }).click();

  await expect(page.getByRole('button', { name: 'Saturday, 28 March, skipped' })).toBeVisible();
  await expect(getTileRow(otherPage, 'Read', 2)).toBeVisible();
});

test('deleting a habit returns to the list, and Undo restores its streak', async ({
  account,
  openPhone,
}) => {
  await createHabit(account, { title: 'Read', fromDate: FRIDAY, doneDates: listDates(FRIDAY, 3) });
  const page = await openPhone({ account, now: getInstant('09:00', MONDAY) });
  await openGoalsTab(page);

  await pressButton(page, 'Read, Every day');
  await pressButton(page, 'Edit habit');
  await pressButton(page, 'Delete habit');
  await expect(page.getByText('What are you working towards?')).toBeVisible();
  await pressButton(page, 'Undo');

  await expectStreak(page, 3, 3);
});
