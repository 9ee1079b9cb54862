const {
  buildBlockedTask,
  buildEvent,
  dragVertically,
  getBlock,
  openCalendar,
  openDayView,
  startBlockDrag,
} = require('./support/calendar');
const { expect, test } = require('./support/fixtures');
const { getDate, getInstant } = require('./support/time');

const pollRecords = (account, type) => expect.poll(() => account.listRecords(type));

test('an event is drawn at its time, and a drag moves it', async ({ account, openPhone }) => {
  await account.createRecord('event', buildEvent('Dentist', '14:00', '15:00'));
  const page = await openPhone({ account, now: getInstant('13:20') });
  await openDayView(page);

  const block = getBlock(page, 'Dentist, 14:00–15:00');
  await block.hover();
  const blockBox = await block.boundingBox();
  const gridBox = await page.getByTestId('timeline-grid').boundingBox();
  expect(blockBox.y - gridBox.y).toBeCloseTo(14 * 60, -1);
  expect(blockBox.height).toBeCloseTo(60, -1);

  await startBlockDrag(page, block, 120);
  await expect(page.getByText('16:00–17:00 · 2 hours later')).toBeVisible();
  await page.mouse.up();

  await expect(getBlock(page, 'Dentist, 16:00–17:00')).toBeVisible();
  await pollRecords(account, 'event').toMatchObject([buildEvent('Dentist', '16:00', '17:00')]);

  await page.getByRole('button', { name: 'Undo' }).click();
  await pollRecords(account, 'event').toMatchObject([buildEvent('Dentist', '14:00', '15:00')]);
});

test("the handle changes a task block's duration, to 5 minutes at least", async ({
  account,
  openPhone,
}) => {
  await account.createRecord('task', buildBlockedTask('Report', '14:00', '15:00'));
  const page = await openPhone({ account, now: getInstant('12:20') });
  await openDayView(page);
  const handle = page.getByTestId('resize-handle Report');

  await dragVertically(page, handle, 30);
  await expect(getBlock(page, 'Report, 14:00–15:30')).toBeVisible();

  await dragVertically(page, handle, -130);
  await pollRecords(account, 'task').toMatchObject([{ blockEnd: getInstant('14:05') }]);
});

test('a block held at the edge scrolls the timeline', async ({ account, openPhone }) => {
  await account.createRecord('event', buildEvent('Run', '07:00', '08:00'));
  const page = await openPhone({ account, now: getInstant('06:30') });
  await openDayView(page);

  await startBlockDrag(page, getBlock(page, 'Run'), 490);
  await expect(page.getByText(/^2\d:\d\d–.* later$/)).toBeVisible();
  await page.mouse.up();

  await expect(getBlock(page, 'Run, 2')).toBeVisible();
});

test('an event created offline in an empty slot syncs later', async ({ account, openPhone }) => {
  const page = await openPhone({ account, now: getInstant('09:41') });
  await openDayView(page);
  await page.context().setOffline(true);

  await page.getByTestId('timeline-grid').click({ position: { x: 200, y: 11 * 60 + 40 } });
  await page.getByRole('textbox', { name: 'Title' }).fill('Coffee');
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getBlock(page, 'Coffee, 11:30–12:15')).toBeVisible();

  await page.context().setOffline(false);
  await pollRecords(account, 'event').toMatchObject([buildEvent('Coffee', '11:30', '12:15')]);
});

test('a task gets the next free slot and is completed in place', async ({ account, openPhone }) => {
  await account.createRecord('event', buildEvent('Review', '10:00', '11:00'));
  await account.createRecord('task', { title: 'Report', dueDate: getDate() });
  const page = await openPhone({ account, now: getInstant('09:41') });
  await openDayView(page);

  await page.getByRole('button', { name: 'Schedule Report' }).click();
  await page.getByTestId('timeline').getByRole('checkbox', { name: 'Complete Report' }).click();

  await pollRecords(account, 'task').toMatchObject([
    { status: 'done', blockStart: getInstant('11:00'), blockEnd: getInstant('11:30') },
  ]);
});

test('each day opens at its first block', async ({ account, openPhone }) => {
  await account.createRecord(
    'event',
    buildEvent('Supper', '21:00', '22:00', { date: '2027-01-14' }),
  );
  await account.createRecord(
    'event',
    buildEvent('Flight', '03:00', '04:00', { date: '2027-01-15' }),
  );
  const page = await openPhone({ account, now: '2027-01-12T08:41:00.000Z' });
  await openCalendar(page);

  await page.getByRole('button', { name: 'Thursday, 14 January' }).click();
  await expect(getBlock(page, 'Supper')).toBeInViewport();

  await page.getByRole('button', { name: 'Friday, 15 January' }).click();
  await expect(getBlock(page, 'Flight')).toBeInViewport();
});

test('a swipe changes the month, and Today returns', async ({ account, openPhone }) => {
  const page = await openPhone({ account, now: '2027-01-12T08:41:00.000Z' });
  await openCalendar(page);

  const dateCell = page.getByRole('button', { name: 'Friday, 15 January' });
  await dateCell.hover();
  const { y, height } = await dateCell.boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'February 2027', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back to today' }).click();
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});
