import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import type { Polyline } from '../../domain/character';
import { getPathLength, resamplePath } from '../../domain/stroke/geometry';
import { toSvgPath } from '../../lib/canvasGeometry';

/** In dataset units. The arrowhead follows the last segment of this length. */
const SEGMENT_LENGTH = 30;
const LINE_WIDTH = 12;
const EDGE_WIDTH = 3;
const ARROWHEAD_PATH = 'M-32 -26L0 0L-32 26';

/** A dotted line along the median, with an arrowhead. Render it inside a `DatasetSvg`. */
export function StrokeArrow({ median }: { median: Polyline }): ReactElement {
  const { accentTextColor, canvasColor } = useColors();
  const points = resamplePath(median, Math.ceil(getPathLength(median) / SEGMENT_LENGTH) + 1);
  const [[fromX, fromY] = [0, 0], [tipX, tipY] = [0, 0]] = points.slice(-2);
  const headingDegrees = (Math.atan2(tipY - fromY, tipX - fromX) * 180) / Math.PI;

  const shapes = (
    <>
      <Path d={toSvgPath(points)} strokeDasharray={[1, SEGMENT_LENGTH]} />
      <Path
        d={ARROWHEAD_PATH}
        transform={`translate(${tipX}, ${tipY}) rotate(${headingDegrees})`}
      />
    </>
  );

  return (
    <G testID="stroke-arrow" fill="none" strokeLinecap="round" strokeLinejoin="round">
      {/* An edge in the canvas colour keeps the contrast over the pending stroke. */}
      <G stroke={canvasColor} strokeWidth={LINE_WIDTH + 2 * EDGE_WIDTH}>
        {shapes}
      </G>
      <G stroke={accentTextColor} strokeWidth={LINE_WIDTH}>
        {shapes}
      </G>
    </G>
  );
}
