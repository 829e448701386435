import { memo, type ReactElement } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { G } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import { AnimatedPath } from '../character/AnimatedPath';
import { DatasetSvg } from '../character/DatasetSvg';
import { findDrawingContact, getInkPath } from './contacts';
import type { Ink } from './useInkGesture';

/** In dataset units: a little narrower than a stroke of the artwork. */
const INK_WIDTH = 40;
const EMPTY_PATH = 'M0 0';

/** The live ink has an SVG of its own, so that a frame of drawing repaints nothing else. */
export const InkLayer = memo(function InkLayer({
  contacts,
  liftedPath,
  liftedOpacity,
}: Ink): ReactElement {
  const colors = useColors();

  const liveProps = useAnimatedProps(() => {
    const contact = findDrawingContact(contacts.get());
    return { d: contact ? getInkPath(contact) : EMPTY_PATH };
  });
  const liftedProps = useAnimatedProps(() => ({
    d: liftedOpacity.get() > 0 ? liftedPath.get() : EMPTY_PATH,
    strokeOpacity: liftedOpacity.get(),
  }));

  return (
    <DatasetSvg>
      <G
        fill="none"
        stroke={colors.highlightedStrokeColor}
        strokeWidth={INK_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <AnimatedPath animatedProps={liftedProps} />
        <AnimatedPath testID="live-ink" animatedProps={liveProps} />
      </G>
    </DatasetSvg>
  );
});
