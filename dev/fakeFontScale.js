import { Dimensions, Text, TextInput } from 'react-native';

/** react-native-web renders a nested `Text` as a span, and other text with a `dir` attribute. */
const TEXT_SELECTOR = '[dir], span';

// The first rule gives texts the flex defaults of a phone, where the browser's would hide overflow.
const SCALED_TEXT_CSS = `:where([data-scaled]) { flex-shrink: 0; min-width: 0; max-width: var(--max-width); }
[data-scaled] {
  font-size: calc(var(--font-size) * var(--font-scale)) !important;
  line-height: calc(var(--line-height) * var(--font-scale)) !important;
}`;

/** Returns the props of the `Text` or `TextInput` that rendered `element`. The DOM lacks them. */
const getTextProps = (element) => {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey]?.return;

  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return null;
};

const shrinkToFit = (element, scale) => {
  const { clientWidth, scrollWidth } = element;

  // Both widths are rounded to whole pixels.
  if (scrollWidth > clientWidth) {
    element.style.setProperty('--font-scale', (scale * (clientWidth - 2)) / scrollWidth);
  }
};

const scaleText = (element, fontScale) => {
  const props = getTextProps(element);
  if (!props || props.allowFontScaling === false) return;

  // A nested `Text` without its own limit inherits the scaled font of its parent.
  if (element.tagName === 'SPAN' && !props.maxFontSizeMultiplier) return;

  element.toggleAttribute('data-scaled', false);
  const { fontSize, lineHeight, position } = getComputedStyle(element);
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);

  element.style.setProperty('--font-size', fontSize);
  element.style.setProperty('--line-height', lineHeight);
  element.style.setProperty('--font-scale', scale);
  element.style.setProperty('--max-width', position === 'absolute' ? 'none' : '100%');
  element.toggleAttribute('data-scaled', true);

  if (props.adjustsFontSizeToFit) requestAnimationFrame(() => shrinkToFit(element, scale));
};

const scaleMutatedTexts = (mutations, fontScale) => {
  const addedElements = mutations
    .flatMap(({ addedNodes }) => [...addedNodes])
    .filter((node) => node instanceof HTMLElement);
  const elements = new Set([
    ...mutations.map(({ target }) => (target instanceof Element ? target : target.parentElement)),
    ...addedElements.flatMap((element) => [element, ...element.querySelectorAll(TEXT_SELECTOR)]),
  ]);

  for (const element of elements) {
    if (element?.isConnected && element.matches(TEXT_SELECTOR)) scaleText(element, fontScale);
  }
};

const reportFontScale = (fontScale) => {
  const overrideFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });

  overrideFontScale();
  Dimensions.addEventListener('change', overrideFontScale);
};

/**
 * Emulates the system's text size, which react-native-web lacks: `Dimensions` reports `fontScale`,
 * and each text obeys `maxFontSizeMultiplier`, `allowFontScaling` and `adjustsFontSizeToFit`.
 */
export const emulateFontScale = (fontScale) => {
  reportFontScale(fontScale);
  document.head.insertAdjacentHTML('beforeend', `<style>${SCALED_TEXT_CSS}</style>`);

  const observer = new MutationObserver((mutations) => scaleMutatedTexts(mutations, fontScale));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class'],
  });
};
