const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8, ...TABULAR_DIGITS },
  headline: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  timer: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5, ...TABULAR_DIGITS },
  title: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2, ...TABULAR_DIGITS },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  amount: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22, ...TABULAR_DIGITS },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  secondaryAmount: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19, ...TABULAR_DIGITS },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
};

/** Caps the system text scale in bars of a fixed height, as the platforms' own bars do. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** Caps the system text scale of the `display` variant, which would otherwise break a number across lines. */
export const DISPLAY_MAX_FONT_SCALE = 1.3;

/** From this system text scale, the theme has isLargeText, and parts that stand side by side are stacked. */
export const LARGE_TEXT_MIN_FONT_SCALE = 1.5;
