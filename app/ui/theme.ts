const LIGHT_COLORS = {
  background: '#F7F3EC',
  surface: '#FFFDF9',
  surfaceMuted: '#EDE6DB',
  border: '#E3DACC',
  /** The outline of a control, at 3:1 against the background. */
  outline: '#8A8074',
  text: '#24201B',
  textMuted: '#645B50',
  accent: '#14635F',
  onAccent: '#FFFFFF',
  accentTint: '#DAEAE4',
  /** Fertile days in a picture. Peak days use the accent. */
  fertile: '#84BFB3',
  period: '#A93B48',
  onPeriod: '#FFFFFF',
  periodTint: '#F7E1DE',
  warning: '#82530D',
  warningTint: '#F8EBD1',
  danger: '#A93B48',
  scrim: 'rgba(28, 23, 18, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#151412',
  surface: '#201E1B',
  surfaceMuted: '#2E2B27',
  border: '#36322D',
  outline: '#847C71',
  text: '#F3EEE6',
  textMuted: '#B3AA9D',
  accent: '#7ED0C2',
  onAccent: '#0B2624',
  accentTint: '#1B3532',
  fertile: '#3A7A71',
  period: '#EE9099',
  onPeriod: '#331014',
  periodTint: '#3D2326',
  warning: '#E8BC72',
  warningTint: '#372C18',
  danger: '#EE9099',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each is a file name in assets/fonts and that font's PostScript name, so it works on both systems. */
export const FONTS = {
  display: 'Petrona-Medium',
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
};

export const TYPE = {
  hero: { fontFamily: FONTS.display, fontSize: 37, lineHeight: 44, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.display, fontSize: 31, lineHeight: 37, letterSpacing: -0.4 },
  figure: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 32, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.display, fontSize: 21, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { md: 12, lg: 20, pill: 999 };
export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
