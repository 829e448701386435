import { type ReactElement, useId } from 'react';
import { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { Polyline } from '../../domain/character';
import { getPathLength } from '../../domain/stroke/geometry';
import { toSvgPath } from '../../lib/canvasGeometry';
import { AnimatedPath } from './AnimatedPath';

/** Wide enough to cover the artwork on both sides of the median, in dataset units. */
const BRUSH_WIDTH = 160;

interface StrokeFillProps {
  outline: string;
  median: Polyline;
  color: string;
  /** 0 or less shows nothing; 1 or more shows the whole stroke. */
  progress: DerivedValue<number>;
}

/** Fills one stroke's artwork along its median. Render it inside a `DatasetSvg`. */
export function StrokeFill({ outline, median, color, progress }: StrokeFillProps): ReactElement {
  const clipId = useId().replace(/\W/g, '');
  const medianLength = getPathLength(median);

  const brushProps = useAnimatedProps(() => ({
    strokeDashoffset: medianLength * (1 - Math.min(Math.max(progress.get(), 0), 1)),
    strokeOpacity: progress.get() > 0 && progress.get() < 1 ? 1 : 0,
  }));
  const outlineProps = useAnimatedProps(() => ({ fillOpacity: progress.get() >= 1 ? 1 : 0 }));

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath
          d={toSvgPath(median)}
          fill="none"
          stroke={color}
          strokeWidth={BRUSH_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[medianLength, 2 * medianLength]}
          animatedProps={brushProps}
        />
      </G>
      <AnimatedPath d={outline} fill={color} animatedProps={outlineProps} />
    </>
  );
}
