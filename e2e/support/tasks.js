const { expect } = require('@playwright/test');

const LONG_PRESS_MS = 500;

const openTasksTab = async (page) => {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByRole('textbox', { name: 'Search tasks' })).toBeVisible();
};

/** The accessible name of a row in the task list is its title, its priority, then its details. */
const getTaskRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}, `) });

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Drags `locator` from its centre by `x` and `y` points and keeps the pointer down. */
const startDrag = async (locator, { x = 0, y = 0 }) => {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();

  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 });
};

const dragBy = async (locator, offset) => {
  await startDrag(locator, offset);
  await locator.page().mouse.up();
};

const pressAndHold = (locator) => locator.click({ delay: LONG_PRESS_MS });

/** Types `value` into the preview's open date or time picker. */
const fillPicker = async (page, value) => {
  const input = page.getByRole('textbox', { name: /^(Date|Time) \(/ });
  await input.fill(value);
  await getButton(page, 'Done').click();
  await expect(input).toBeHidden();
};

const setBlockTimes = async (page, start, end) => {
  await page.getByRole('button', { name: /^Start, / }).click();
  await fillPicker(page, start);
  await page.getByRole('button', { name: /^End, / }).click();
  await fillPicker(page, end);
};

module.exports = {
  dragBy,
  fillPicker,
  getButton,
  getTaskRow,
  openTasksTab,
  pressAndHold,
  setBlockTimes,
  startDrag,
};
