const {
  buildBlockedTask,
  buildEvent,
  getBlock,
  openCalendar,
  openDayView,
  startBlockDrag,
} = require('../support/calendar');
const { pickTime, pressButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { getDate, getInstant, TIMEZONE } = require('../support/time');

const LONG_TITLE = 'Quarterly planning workshop with the design, research and platform teams';

const buildAllDayEvent = (title, dayCount = 1) => ({
  title,
  allDay: true,
  start: `${getDate()}T00:00:00.000Z`,
  end: `${getDate(dayCount - 1)}T00:00:00.000Z`,
  reminderMin: 0,
});

const createTypicalDay = async (account) => {
  await account.createRecords('event', [
    buildAllDayEvent('Priya’s birthday'),
    buildEvent('Team stand-up', '09:00', '09:30', {
      date: getDate(-8),
      recurrenceRule: 'FREQ=DAILY;INTERVAL=2',
      recurrenceTimezone: TIMEZONE,
    }),
    buildEvent('Design review', '11:00', '12:00', {
      reminderMin: 10,
      notes: 'Walk through the homepage and pricing drafts. Bring Leo’s test results.',
    }),
    buildEvent('Lunch with Sam', '13:00', '14:00'),
    buildEvent('Yoga class', '17:30', '18:30'),
  ]);
  const [brief] = await account.createRecords('task', [
    buildBlockedTask('Finish launch brief', '10:00', '11:00', { priority: 'high' }),
    buildBlockedTask('Review homepage copy', '11:30', '12:30', { priority: 'high' }),
    buildBlockedTask('Prepare sprint demo', '14:30', '15:30'),
    { title: 'Book flights to Lisbon', dueDate: getDate(), priority: 'high' },
    { title: 'Submit expense report', dueDate: getDate(-1), estimateMin: 45 },
    { title: 'Return library books', dueDate: getDate(-3), estimateMin: 45, priority: 'low' },
    { title: 'Renew passport', dueDate: getDate(3) },
  ]);
  await account.createRecords(
    'subtask',
    [1, 2, 3, 4].map((position) => ({
      taskId: brief.id,
      title: 'Step',
      position,
      isDone: position < 3,
    })),
  );
};

const createCrowdedDay = async (account) => {
  await account.createRecords('event', [
    buildAllDayEvent(LONG_TITLE, 3),
    buildAllDayEvent('Bin day'),
    buildEvent('Call the bank', '09:00', '09:05'),
    buildEvent('Tickets go on sale', '09:10', '09:10'),
    buildEvent(LONG_TITLE, '10:00', '12:30'),
    buildEvent('Interview', '10:15', '11:00'),
    buildEvent('Delivery', '10:30', '11:30'),
    buildEvent('Night train', '13:00', '13:00', { end: getInstant('07:00', getDate(1)) }),
  ]);
  await account.createRecords('task', [
    buildBlockedTask('Send Q1 budget', '10:30', '11:15', {
      status: 'done',
      completedAt: getInstant('08:00'),
    }),
    { title: LONG_TITLE, dueDate: getDate(), estimateMin: 240 },
    { title: 'Water the plants', dueDate: getDate(), estimateMin: 10 },
    { title: 'Write the annual report', dueDate: getDate(), estimateMin: 120 },
  ]);
};

test('a typical day', async ({ account, openPhone, capture }) => {
  await createTypicalDay(account);
  const page = await openPhone({ account, now: getInstant('09:41') });
  await expect(page.getByText('Lunch with Sam')).toBeVisible();
  await capture(page, 'calendar-up-next');

  await openCalendar(page);
  await capture(page, 'calendar-month');

  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await capture(page, 'calendar-day');

  await getBlock(page, 'Design review').click();
  await capture(page, 'calendar-editor');
  await pressButton(page, 'Close');

  await startBlockDrag(page, getBlock(page, 'Finish launch brief'), 45);
  await capture(page, 'calendar-drag');
  await page.mouse.up();
  await pressButton(page, 'Undo');

  await pressButton(page, 'Plan my day');
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await capture(page, 'calendar-plan');
  await pressButton(page, 'Discard');

  await getBlock(page, 'Team stand-up').click();
  await pressButton(page, 'Delete event');
  await capture(page, 'calendar-scope');
});

test('a crowded day, offline', async ({ account, openPhone, capture }) => {
  await createCrowdedDay(account);
  const page = await openPhone({ account, now: getInstant('09:41') });
  await openDayView(page);
  await expect(page.getByRole('button', { name: 'Schedule Water the plants' })).toBeAttached();
  await page.context().setOffline(true);

  await pressButton(page, 'Plan my day');
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await capture(page, 'calendar-plan-unplaced');
  await pressButton(page, 'Confirm');
  await expect(getBlock(page, 'Water the plants, .*Task')).toBeAttached();
  await capture(page, 'calendar-day-crowded');

  await getBlock(page, LONG_TITLE).click();
  await capture(page, 'calendar-editor-long');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Month' }).click();
  await page
    .getByRole('button', { name: /^Night train/ })
    .last()
    .scrollIntoViewIfNeeded();
  await capture(page, 'calendar-agenda-crowded');
});

test('an empty calendar', async ({ account, openPhone, capture }) => {
  const page = await openPhone({ account, now: getInstant('09:41') });
  await expect(page.getByText('Your day is wide open')).toBeVisible();
  await capture(page, 'calendar-up-next-empty');

  await openCalendar(page);
  await capture(page, 'calendar-month-empty');

  await pressButton(page, 'Plan my day');
  await expect(page.getByText('Nothing left to plan')).toBeVisible();
  await capture(page, 'calendar-plan-empty');
  await pressButton(page, 'Close');

  await page
    .getByRole('button', { name: /^(?!.*today)\w+day, \d/ })
    .first()
    .click();
  await capture(page, 'calendar-day-empty');

  await pressButton(page, 'New event');
  await pickTime(page, 'End time', '08:00');
  await pressButton(page, 'Save');
  await capture(page, 'calendar-editor-errors');
});
