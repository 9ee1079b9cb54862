import { COLOUR_TONES, DARK_PALETTE, LIGHT_PALETTE } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = [...Object.values(COLOUR_TONES), 'neutral'];

/** The relative luminance of `hexColor`, as WCAG 2 defines it. */
const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getLowestContrast = (foreground, backgrounds) => {
  const contrasts = backgrounds.map((background) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });

  return Math.min(...contrasts);
};

test('both palettes define the same tokens', () => {
  expect(Object.keys(DARK_PALETTE)).toEqual(Object.keys(LIGHT_PALETTE));
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(TONES)('the %s accent is readable on its backgrounds', (tone) => {
    const { accent, container, onAccent } = palette[tone];
    const backgrounds = [palette.surface, palette.canvas, container, onAccent];

    expect(getLowestContrast(accent, backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('secondary text is readable on every container', () => {
    const backgrounds = [palette.canvasTop, ...TONES.map((tone) => palette[tone].container)];

    expect(getLowestContrast(palette.textSecondary, backgrounds)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(LIGHT_PALETTE.avatars)('initials are readable on $background', ({ text, background }) => {
  expect(getLowestContrast(text, [background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
