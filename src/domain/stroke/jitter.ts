import type { Point, Polyline } from '../character';
import { getDistance } from './geometry';

/** A finger rolls this far as it lands. The shortest strokes are about 65 units long. */
const TOUCH_DOWN_RADIUS = 40;
/** Smaller moves are sensor noise, which would lengthen a slow stroke. */
const MIN_POINT_SPACING = 20;

/** Returns `points` without touch noise: a single point for a tap, and none for empty input. */
export function removeJitter(points: Polyline): Polyline {
  if (points.length === 0) return points;
  let lastKept = points[0]!;
  const kept: Point[] = [lastKept];
  for (let index = 1; index < points.length; index++) {
    const point = points[index]!;
    const minDistance = kept.length === 1 ? TOUCH_DOWN_RADIUS : MIN_POINT_SPACING;
    const isEndOfStroke = index === points.length - 1 && kept.length > 1;
    if (isEndOfStroke || getDistance(lastKept, point) > minDistance) {
      kept.push(point);
      lastKept = point;
    }
  }
  return kept;
}
