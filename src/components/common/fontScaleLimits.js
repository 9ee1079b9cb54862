/** Titles grow less than body text, as the system's do, so that their words fit on a line. */
const TITLE_LIMITS = { display: 1.3, title1: 1.3, greeting: 1.4, title2: 1.5, title3: 1.8 };

export const BODY_MAX_FONT_SCALE = 2;

/** The `maxFontSizeMultiplier` of bars and badges, which would otherwise cover the content. */
export const BAR_MAX_FONT_SCALE = 1.4;

/** Returns the `maxFontSizeMultiplier` of a `TYPOGRAPHY` variant. */
export const getMaxFontScale = (variant) => TITLE_LIMITS[variant] ?? BODY_MAX_FONT_SCALE;
