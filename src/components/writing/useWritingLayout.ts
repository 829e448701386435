import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';

/** Window heights, in points at 100% text, that fit the prompt card at its full size. */
const MIN_PORTRAIT_HEIGHT = 720;
const MIN_LANDSCAPE_HEIGHT = 500;

/** `isCompact` gives the canvas priority over the text around it. */
export function useWritingLayout(): { isLandscape: boolean; isCompact: boolean } {
  const { textRelativeHeight, isLandscape } = useResponsiveLayout();
  const minHeight = isLandscape ? MIN_LANDSCAPE_HEIGHT : MIN_PORTRAIT_HEIGHT;
  return { isLandscape, isCompact: textRelativeHeight < minHeight };
}
