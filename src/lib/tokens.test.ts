import { hex as getContrastRatio } from 'wcag-contrast';

import { type ColorName, darkColors, lightColors } from './tokens';

type ColorPair = [foreground: ColorName, background: ColorName];

const SURFACES: ColorName[] = ['screenColor', 'cardColor', 'insetColor', 'canvasColor'];
const GENERAL_TEXT_COLORS: ColorName[] = [
  'primaryTextColor',
  'secondaryTextColor',
  'accentTextColor',
  'errorTextColor',
  'warningTextColor',
];

const TEXT_PAIRS: ColorPair[] = [
  ...GENERAL_TEXT_COLORS.flatMap((text) => SURFACES.map((surface): ColorPair => [text, surface])),
  ['accentFillTextColor', 'accentFillColor'],
  ['accentTextColor', 'accentBackgroundColor'],
  ['primaryTextColor', 'accentBackgroundColor'],
  ['secondaryTextColor', 'accentBackgroundColor'],
  ['errorTextColor', 'errorBackgroundColor'],
  ['primaryTextColor', 'errorBackgroundColor'],
  ['secondaryTextColor', 'errorBackgroundColor'],
  ['warningTextColor', 'warningBackgroundColor'],
  ['primaryTextColor', 'warningBackgroundColor'],
  ['introducedTextColor', 'introducedBackgroundColor'],
  ['practicingTextColor', 'practicingBackgroundColor'],
  ['stageFillTextColor', 'introducedFillColor'],
  ['stageFillTextColor', 'practicingFillColor'],
];

const GRAPHIC_PAIRS: ColorPair[] = [
  ['pendingStrokeColor', 'canvasColor'],
  ['accentTextColor', 'canvasColor'],
  ['highlightedStrokeColor', 'canvasColor'],
  ['highlightedStrokeColor', 'insetColor'],
  ['chartBarColor', 'cardColor'],
  ['switchOnColor', 'cardColor'],
  ['switchThumbColor', 'switchOffColor'],
];

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s colors', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('gives %s on %s a contrast of at least 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
