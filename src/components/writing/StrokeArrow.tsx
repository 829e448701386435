import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import type { Point, Polyline } from '../../domain/character';
import { getPathLength, resamplePath } from '../../domain/stroke/geometry';
import { toSvgPath } from '../../lib/canvasGeometry';

// Lengths are in dataset units.
const DOT_SPACING = 32;
const LINE_WIDTH = 12;
const EDGE_WIDTH = 3;
const BARB_LENGTH = 42;
const BARB_ANGLE = Math.PI / 4.5;

/** Returns a dot for each sample of `median`, and an arrowhead along its last segment. */
function getArrowPath(median: Polyline): string {
  const points = resamplePath(median, Math.ceil(getPathLength(median) / DOT_SPACING) + 1);
  const [[fromX, fromY], tip] = points.slice(-2) as [Point, Point];
  const heading = Math.atan2(tip[1] - fromY, tip[0] - fromX);
  const getBarbEnd = (angle: number): Point => [
    tip[0] - BARB_LENGTH * Math.cos(heading + angle),
    tip[1] - BARB_LENGTH * Math.sin(heading + angle),
  ];

  // A round cap turns each unit-length segment into a dot.
  const dots = points.slice(0, -1).map(([x, y]) => `M${Math.round(x)} ${Math.round(y)}h1`);
  return dots.join('') + toSvgPath([getBarbEnd(BARB_ANGLE), tip, getBarbEnd(-BARB_ANGLE)]);
}

/** A dotted line along the median, with an arrowhead. Render it inside a `DatasetSvg`. */
export function StrokeArrow({ median }: { median: Polyline }): ReactElement {
  const { accentTextColor, canvasColor } = useColors();
  const lineProps = {
    d: getArrowPath(median),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      {/* An edge in the canvas colour keeps the contrast over the pending stroke. */}
      <Path {...lineProps} stroke={canvasColor} strokeWidth={LINE_WIDTH + 2 * EDGE_WIDTH} />
      <Path
        {...lineProps}
        testID="stroke-arrow"
        stroke={accentTextColor}
        strokeWidth={LINE_WIDTH}
      />
    </>
  );
}
