const { pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { createHabit, listDates } = require('./support/habits');
const { getInstant } = require('./support/time');

const NOW = getInstant('09:00', '2026-03-17');

const getChart = (page, name) => page.getByRole('img', { name });

const buildDoneTask = (date) => ({
  title: `Report ${date}`,
  status: 'done',
  completedAt: getInstant('12:00', date),
});

test.beforeEach(async ({ account }) => {
  const startedAt = getInstant('10:00', '2026-03-10');
  const doneDates = ['2026-03-04', '2026-03-10', '2026-03-10', '2026-03-12'];

  await account.createRecords('task', doneDates.map(buildDoneTask));
  await account.createRecord('waterLog', { amountMl: 2100, loggedAt: startedAt });
  await account.createRecord('focusSession', {
    state: 'finished',
    plannedMin: 25,
    actualSec: 1500,
    startedAt,
  });
  await createHabit(account, {
    title: 'Read',
    fromDate: '2026-03-09',
    doneDates: listDates('2026-03-09', 5),
  });
});

test('the tile on Today opens last week against the week before', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account, now: NOW });

  await pressButton(page, 'Last week in review, 3 tasks done · 25 min focus');

  await expect(getChart(page, '3 tasks done. Up 2 on the previous week.')).toBeVisible();
  await expect(getChart(page, 'Focus time 25 min in 1 session.')).toBeVisible();
  await expect(getChart(page, 'Water 300 ml a day. Goal met on 1 day.')).toBeVisible();
  await expect(getChart(page, 'Habits 5 of 7 done, 71%.')).toBeVisible();
});

test('offline, the review shows other weeks and changes that have not synced', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account, now: NOW });
  const tile = page.getByRole('button', { name: 'Last week in review' });
  await expect(tile).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Check in: Read' }).click();
  await tile.click();

  await pressButton(page, 'Next week');
  await expect(getChart(page, 'Read: Monday missed, Tuesday done')).toBeVisible();

  await pressButton(page, 'Pick a week');
  await page.getByLabel('Date (YYYY-MM-DD)').fill('2026-03-05');
  await pressButton(page, 'Done');
  await expect(getChart(page, '1 task done. Up 1 on the previous week.')).toBeVisible();
});
