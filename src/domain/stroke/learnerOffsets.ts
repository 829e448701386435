import type { Point, Polyline } from '../character';
import { getCentroid, getDistance, getOffset } from './geometry';
import { getMedianProfile } from './strokeProfile';

const NO_OFFSET: Point = [0, 0];
/** The latest stroke counts for more than all before it, because offsets differ by component. */
const LATEST_STROKE_WEIGHT = 0.6;

/** Exponential moving average of the offsets of the strokes' centroids from their medians'. */
function getRunningOffset(strokes: readonly Polyline[], medians: readonly Polyline[]): Point {
  let offsetX = 0;
  let offsetY = 0;
  for (let index = 0; index < strokes.length; index++) {
    const offset = getOffset(
      getMedianProfile(medians[index]!).centroid,
      getCentroid(strokes[index]!),
    );
    const weight = index === 0 ? 1 : LATEST_STROKE_WEIGHT;
    offsetX += weight * (offset[0] - offsetX);
    offsetY += weight * (offset[1] - offsetY);
  }
  return [offsetX, offsetY];
}

/** Offset of the earlier stroke end nearest to `start`: writers join a stroke to their own ink. */
function getJunctionOffset(
  strokes: readonly Polyline[],
  medians: readonly Polyline[],
  start: Point,
): Point {
  let junctionOffset = NO_OFFSET;
  let minDistance = Infinity;
  for (let index = 0; index < strokes.length; index++) {
    const stroke = strokes[index]!;
    const median = getMedianProfile(medians[index]!);
    const isStartNearer = getDistance(median.start, start) < getDistance(median.end, start);
    const medianPoint = isStartNearer ? median.start : median.end;
    const distance = getDistance(medianPoint, start);
    if (distance < minDistance) {
      minDistance = distance;
      junctionOffset = getOffset(medianPoint, stroke[isStartNearer ? 0 : stroke.length - 1]!);
    }
  }
  return junctionOffset;
}

/**
 * Returns the translations of the character under which stroke `strokeIndex` may be judged:
 * none, and those that the learner's earlier strokes suggest.
 */
export function getLearnerOffsets(
  medians: readonly Polyline[],
  strokeIndex: number,
  previousStrokes: readonly Polyline[],
): Point[] {
  const strokes = previousStrokes.slice(0, strokeIndex);
  if (strokes.length === 0) return [NO_OFFSET];
  return [
    NO_OFFSET,
    getRunningOffset(strokes, medians),
    getJunctionOffset(strokes, medians, medians[strokeIndex]![0]!),
  ];
}
