const { expect } = require('@playwright/test');

/** Longer than every long press of the app. */
const LONG_PRESS_MS = 500;

/** `exact` keeps "Sign in" from matching "Sign in with Apple". */
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const pressButton = (page, name) => getButton(page, name).click();

const pressAndHold = (locator) => locator.click({ delay: LONG_PRESS_MS });

/** Screens lower in a stack stay in the document, hidden. */
const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

/** Types `value` into the preview's open date or time picker. */
const fillPicker = async (page, value) => {
  const input = page.getByRole('textbox', { name: /^(Date|Time) \(/ });
  await input.fill(value);
  await getButton(page, 'Done').click();
  await expect(input).toBeHidden();
};

const pickTime = async (page, fieldLabel, time) => {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}, `) }).click();
  await fillPicker(page, time);
};

/** Puts the pointer down on the centre of `locator`, and returns that position. */
const pressPointer = async (locator) => {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();

  await locator.page().mouse.down();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Holds the pointer on `locator` until it lifts, and returns the pointer's position. */
const liftElement = async (locator) => {
  const position = await pressPointer(locator);

  await locator.page().waitForTimeout(LONG_PRESS_MS);
  return position;
};

/** Drags `locator` from its centre by `x` and `y` points and keeps the pointer down. */
const startDrag = async (locator, { x = 0, y = 0 }) => {
  const start = await pressPointer(locator);

  await locator.page().mouse.move(start.x + x, start.y + y, { steps: 8 });
};

const dragBy = async (locator, offset) => {
  await startDrag(locator, offset);
  await locator.page().mouse.up();
};

module.exports = {
  dragBy,
  fillField,
  fillPicker,
  getButton,
  liftElement,
  pickTime,
  pressAndHold,
  pressButton,
  startDrag,
};
