/** Runs in the page. A pressable is focusable and has a pointer cursor, even without a role. */
const findUnlabelledControls = () => {
  const hasPointer = (element) => getComputedStyle(element).cursor === 'pointer';
  const isInput = (element) => element.matches('input, textarea');
  const isPressable = (element) => hasPointer(element) && element.tabIndex === 0;

  const isExposed = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const hasRole = (element) => isInput(element) || element.matches('button, [role]');
  const hasLabel = (element) => /[\p{L}\p{N}]/u.test(element.ariaLabel ?? element.innerText);

  return [...document.body.querySelectorAll('div, span, button, input, textarea')]
    .filter((element) => (isInput(element) || isPressable(element)) && isExposed(element))
    .filter((element) => !hasRole(element) || !hasLabel(element))
    .map((element) => element.outerHTML.slice(0, 300));
};

/** Returns the start of the HTML of each control that has no role or no label. */
const listUnlabelledControls = (page) => page.evaluate(findUnlabelledControls);

module.exports = { listUnlabelledControls };
