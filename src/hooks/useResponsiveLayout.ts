import { useWindowDimensions } from 'react-native';

import { sizes, textVariants } from '../lib/tokens';
import { useAccessibilitySettings } from './useAccessibilitySettings';

/** Below this column width, in points at 100% text, labels do not fit side by side. */
const MIN_ROW_WIDTH = 300;
const MIN_TABLET_HEIGHT = 700;

interface ResponsiveLayout {
  width: number;
  height: number;
  /** The height in points at 100% text: it halves when the text size doubles. */
  textRelativeHeight: number;
  /** The width of one column of cards, with its gutters. */
  columnWidth: number;
  /** The multiplier that applies to reading sizes. */
  fontScale: number;
  hasTwoColumns: boolean;
  /** Whether the window has room for two columns and is tall too, unlike a phone on its side. */
  isTablet: boolean;
  isLandscape: boolean;
  /** Whether the text is so large for the window that rows should stack or drop their labels. */
  isTextLarge: boolean;
}

export function useResponsiveLayout(): ResponsiveLayout {
  const { width, height } = useWindowDimensions();
  const fontScale = Math.min(useAccessibilitySettings().fontScale, textVariants.body.maxFontScale);
  const hasTwoColumns = width >= sizes.twoColumnBreakpoint;
  const columnWidth = hasTwoColumns ? Math.min(width, sizes.maxTwoColumnWidth) / 2 : width;
  const isTextLarge = columnWidth / fontScale < MIN_ROW_WIDTH;
  return {
    width,
    height,
    textRelativeHeight: height / fontScale,
    columnWidth,
    fontScale,
    hasTwoColumns,
    isTablet: hasTwoColumns && height >= MIN_TABLET_HEIGHT,
    isLandscape: width > height,
    isTextLarge,
  };
}
