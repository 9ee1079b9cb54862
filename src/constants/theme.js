const createTone = (accent, container, fill, onAccent) => ({ accent, container, fill, onAccent });
const createLightTone = (accent, container, fill) => createTone(accent, container, fill, '#FFFFFF');
const createDarkTone = (accent, container, fill) => createTone(accent, container, fill, '#07170E');

const SHARED_COLORS = {
  transparent: 'transparent',
  white: '#FFFFFF',
  focusGradient: ['#22623F', '#11352A'],
  focusAccent: '#A5EFC1',
  // The tone of controls drawn on `focusGradient`.
  focus: createTone('#A5EFC1', 'rgba(255, 255, 255, 0.14)', '#A5EFC1', '#0C2B1B'),
  streakButton: createTone('#FFB454', '#FFB454', '#FFB454', '#3D1C00'),
  glassGradient: ['#55CBEC', '#1093B8'],
  avatars: [
    { background: '#BDE8F4', text: '#064E66' },
    { background: '#C9DCFF', text: '#143F8C' },
    { background: '#FFD0D4', text: '#861D2B' },
    { background: '#FFD8B0', text: '#73300A' },
    { background: '#DCD3FF', text: '#3D2A94' },
    { background: '#F8E5A3', text: '#5F4100' },
    { background: '#BFE8CC', text: '#124F2D' },
  ],
};

export const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  isDark: false,

  text: '#14201A',
  textSecondary: '#52635A',
  outline: '#7C8D83',
  canvasTop: '#DFF1E0',
  canvas: '#EFF7EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF3ED',
  surfaceRaised: '#FFFFFF',
  divider: '#E3EBE4',
  inverse: '#14201A',
  onInverse: '#FFFFFF',
  inverseAccent: '#8FE6B0',
  inverseDanger: '#FF9C93',
  onAccent: '#FFFFFF',
  card: 'rgba(255, 255, 255, 0.9)',
  cardBorder: 'rgba(255, 255, 255, 0.9)',
  inset: 'rgba(255, 255, 255, 0.78)',
  track: 'rgba(30, 80, 42, 0.08)',
  handle: 'rgba(24, 56, 34, 0.22)',
  bar: 'rgba(255, 255, 255, 0.8)',
  scrim: 'rgba(11, 25, 17, 0.46)',
  heatMap: ['#EDF3ED', '#FFD3A1', '#F9A04A', '#DB6A08'],

  primary: createLightTone('#1B7542', '#DBF1DF', '#2E9E57'),
  event: createLightTone('#5A42C2', '#EBE7FC', '#7D66E6'),
  water: createLightTone('#056F90', '#D6F0F8', '#1093B8'),
  streak: createLightTone('#AD4704', '#FFEEDB', '#DE6A04'),
  ai: createLightTone('#1A5CC8', '#E2ECFF', '#3B7FF0'),
  danger: createLightTone('#BC2C28', '#FDE8E5', '#E0483F'),
  warning: createLightTone('#845A00', '#FCF1CE', '#B98300'),
  neutral: createLightTone('#52635A', '#EDF3ED', '#7C8D83'),

  shadows: {
    card: '0 6px 20px rgba(22, 66, 40, 0.07)',
    control: '0 2px 8px rgba(22, 66, 40, 0.08)',
    dragged: '0 14px 28px rgba(12, 48, 28, 0.28)',
    assistantButton: '0 6px 16px rgba(27, 117, 66, 0.34)',
  },
};

export const DARK_PALETTE = {
  ...SHARED_COLORS,
  isDark: true,

  text: '#EEF6F0',
  textSecondary: '#A5B7AC',
  outline: '#74887C',
  canvasTop: '#11231A',
  canvas: '#0B130F',
  surface: '#18241E',
  surfaceMuted: '#233129',
  surfaceRaised: '#36473D',
  divider: '#27352D',
  inverse: '#EEF6F0',
  onInverse: '#14201A',
  inverseAccent: '#1B7542',
  inverseDanger: '#BC2C28',
  onAccent: '#07170E',
  card: '#18241E',
  cardBorder: 'rgba(255, 255, 255, 0.06)',
  inset: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.08)',
  handle: 'rgba(255, 255, 255, 0.24)',
  bar: 'rgba(24, 36, 30, 0.8)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  heatMap: ['#233129', 'rgba(247, 148, 56, 0.35)', 'rgba(247, 148, 56, 0.65)', '#F79438'],

  primary: createDarkTone('#72DB9A', '#173826', '#4CC47C'),
  event: createDarkTone('#BFB1FF', '#272446', '#9785F5'),
  water: createDarkTone('#74D4F0', '#112E39', '#35B6DB'),
  streak: createDarkTone('#FFB470', '#34251A', '#F79438'),
  ai: createDarkTone('#93BCFF', '#172844', '#5C9AFF'),
  danger: createDarkTone('#FF9C93', '#3D1F1E', '#F2685E'),
  warning: createDarkTone('#F2CB62', '#352D14', '#DDAE2E'),
  neutral: createDarkTone('#A5B7AC', '#233129', '#74887C'),

  // `cardBorder` replaces the card and control shadows, which a dark canvas would hide.
  shadows: {
    card: [],
    control: [],
    dragged: '0 14px 28px rgba(0, 0, 0, 0.5)',
    assistantButton: '0 6px 16px rgba(27, 117, 66, 0.34)',
  },
};

/** The tone of each `colour` that a category or team record can store. */
export const COLOUR_TONES = {
  green: 'primary',
  violet: 'event',
  teal: 'water',
  orange: 'streak',
  blue: 'ai',
  red: 'danger',
  amber: 'warning',
};

/** Resolves `color`: a tone name (to its accent), another palette key, or a palette value. */
export const resolveColor = (palette, color) => palette[color]?.accent ?? palette[color] ?? color;

/** Each weight is a font family of its own, so styles never set `fontWeight`. */
export const FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  title1: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  greeting: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  title2: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  title3: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  buttonCompact: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  headline: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  tileTitle: { fontFamily: FONTS.extraBold, fontSize: 15, lineHeight: 20 },
  item: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
};

/** Named gaps. Other spacing is written in points from 2, 4, 6, 8, 10, 12, 14, 16, 20 and 24. */
export const SPACING = {
  screen: 16,
  sheet: 20,
  cardGap: 10,
  card: 16,
  tile: 14,
  tileInset: 9,
  scrollEnd: 108,
};

export const RADII = {
  sheet: 32,
  card: 24,
  toast: 20,
  boardCard: 18,
  input: 16,
  timeBlock: 14,
  valueField: 12,
  iconBox: 10,
  round: 999,
};

export const SIZES = {
  touchTarget: 44,
  header: 56,
  tabBar: 50,
  button: 52,
  input: 52,
  formRow: 48,
  chip: 36,
  badge: 22,
  canvasGradient: 260,
};

/** Above this font scale, side-by-side content stacks in one column. */
export const LARGE_FONT_SCALE = 1.3;

/** Below this window width, headers and tiles use their tighter layout. */
export const NARROW_SCREEN_WIDTH = 360;

export const MOTION = {
  pressMs: 100,
  pressScale: 0.97,
  fadeMs: 150,
  checkMs: 180,
  valueMs: 450,
  rowCollapseDelayMs: 600,
  skeletonDelayMs: 300,
  longPressMs: 300,
  dragScale: 1.03,
  toastMs: 5000,
  spring: { damping: 24, stiffness: 260, mass: 1 },
};
