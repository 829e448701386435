export const darkColors = {
  screenColor: '#2B2D3A',
  cardColor: '#3A3C4A',
  insetColor: '#23252F',
  canvasColor: '#23252F',
  borderColor: '#4B5563',
  scrimColor: '#000000A6',
  primaryTextColor: '#FFFFFF',
  secondaryTextColor: '#B6BCC8',
  accentFillColor: '#A3E635',
  accentFillTextColor: '#1F2937',
  accentTextColor: '#A3E635',
  accentBackgroundColor: '#3F4B38',
  errorTextColor: '#FCA5A5',
  errorBackgroundColor: '#4A3340',
  warningTextColor: '#FCD34D',
  warningBackgroundColor: '#4D4433',
  introducedTextColor: '#C7D2FE',
  introducedBackgroundColor: '#3D3F73',
  introducedFillColor: '#4F46E5',
  practicingTextColor: '#E9D5FF',
  practicingBackgroundColor: '#523A73',
  practicingFillColor: '#9333EA',
  stageFillTextColor: '#FFFFFF',
  chartBarColor: '#818CF8',
  switchOnColor: '#84CC16',
  switchOffColor: '#4B5563',
  switchThumbColor: '#FFFFFF',
  gridLineColor: '#4B5563',
  strokeOutlineColor: '#454859',
  pendingStrokeColor: '#70758B',
  /** Marks strokes among others drawn in `primaryTextColor`. */
  highlightedStrokeColor: '#A3E635',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

export const lightColors: ThemeColors = {
  screenColor: '#F3F4F6',
  cardColor: '#FFFFFF',
  insetColor: '#F3F4F6',
  canvasColor: '#FFFFFF',
  borderColor: '#DDE0E6',
  scrimColor: '#11182780',
  primaryTextColor: '#1F2937',
  secondaryTextColor: '#5B6372',
  accentFillColor: '#A3E635',
  accentFillTextColor: '#1F2937',
  accentTextColor: '#3F6212',
  accentBackgroundColor: '#ECFCCB',
  errorTextColor: '#B91C1C',
  errorBackgroundColor: '#FEE2E2',
  warningTextColor: '#92400E',
  warningBackgroundColor: '#FEF3C7',
  introducedTextColor: '#4338CA',
  introducedBackgroundColor: '#E0E7FF',
  introducedFillColor: '#4F46E5',
  practicingTextColor: '#7E22CE',
  practicingBackgroundColor: '#F3E8FF',
  practicingFillColor: '#9333EA',
  stageFillTextColor: '#FFFFFF',
  chartBarColor: '#6366F1',
  switchOnColor: '#65A30D',
  switchOffColor: '#8B93A1',
  switchThumbColor: '#FFFFFF',
  gridLineColor: '#CBD0D9',
  strokeOutlineColor: '#D1D5DB',
  pendingStrokeColor: '#8B93A1',
  highlightedStrokeColor: '#5A970C',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { small: 6, tile: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  minTouchTarget: 48,
  maxColumnWidth: 600,
  maxTwoColumnWidth: 1040,
  twoColumnBreakpoint: 768,
} as const;

export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
  chinese: 'NotoSansSC-Regular',
} as const;

const { regular, semibold, bold, extrabold } = fontFamilies;

/**
 * Reading sizes follow the system text size up to 200%. Display sizes grow less, as they do in
 * both platforms' own type scales, and so do tab labels, which have a quarter of the width each.
 */
export const textVariants = {
  tabLabel: { fontSize: 11, lineHeight: 14, fontFamily: semibold, maxFontScale: 1.5 },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: regular, maxFontScale: 2 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontFamily: semibold, maxFontScale: 2 },
  note: { fontSize: 14, lineHeight: 20, fontFamily: regular, maxFontScale: 2 },
  noteStrong: { fontSize: 14, lineHeight: 20, fontFamily: semibold, maxFontScale: 2 },
  body: { fontSize: 16, lineHeight: 22, fontFamily: regular, maxFontScale: 2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontFamily: semibold, maxFontScale: 2 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: semibold, maxFontScale: 2 },
  subtitle: { fontSize: 24, lineHeight: 30, fontFamily: bold, maxFontScale: 1.6 },
  title: { fontSize: 28, lineHeight: 34, fontFamily: bold, maxFontScale: 1.5 },
  display: { fontSize: 36, lineHeight: 44, fontFamily: extrabold, maxFontScale: 1.25 },
  score: { fontSize: 80, lineHeight: 92, fontFamily: extrabold, maxFontScale: 1 },
} as const;

export type TextVariant = keyof typeof textVariants;
