const { getDate, getInstant } = require('./time');

/** Longer than the long press that lifts a block. */
const HOLD_MS = 500;

const buildEvent = (title, startTime, endTime, { date = getDate(), ...fields } = {}) => ({
  title,
  start: getInstant(startTime, date),
  end: getInstant(endTime, date),
  allDay: false,
  ...fields,
});

const buildBlockedTask = (title, startTime, endTime, fields) => ({
  title,
  dueDate: getDate(),
  blockStart: getInstant(startTime),
  blockEnd: getInstant(endTime),
  ...fields,
});

const openCalendar = (page) => page.getByRole('tab', { name: 'Calendar' }).click();

const openDayView = async (page) => {
  await openCalendar(page);
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
};

/** Locates the timeline block whose accessible name starts with `name`, such as 'Lunch, 13:00'. */
const getBlock = (page, name) =>
  page.getByTestId('timeline').getByRole('button', { name: new RegExp(`^${name}`) });

/** Presses and holds `locator`, then moves the pointer down by `offsetY` without releasing it. */
const startDrag = async (page, locator, offsetY) => {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, { steps: 8 });
};

/** One point of `offsetY` is one minute. */
const dragVertically = async (page, locator, offsetY) => {
  await startDrag(page, locator, offsetY);
  await page.mouse.up();
};

const pickTime = async (page, fieldLabel, time) => {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}`) }).click();
  await page.getByLabel('Time (HH:MM)').fill(time);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
};

module.exports = {
  buildBlockedTask,
  buildEvent,
  dragVertically,
  getBlock,
  openCalendar,
  openDayView,
  pickTime,
  startDrag,
};
