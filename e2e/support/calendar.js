const { liftElement } = require('./controls');
const { getDate, getInstant } = require('./time');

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
const startBlockDrag = async (page, locator, offsetY) => {
  const { x, y } = await liftElement(locator);

  await page.mouse.move(x, y + offsetY, { steps: 8 });
};

/** One point of `offsetY` is one minute. */
const dragVertically = async (page, locator, offsetY) => {
  await startBlockDrag(page, locator, offsetY);
  await page.mouse.up();
};

module.exports = {
  buildBlockedTask,
  buildEvent,
  dragVertically,
  getBlock,
  openCalendar,
  openDayView,

  startBlockDrag,
};
