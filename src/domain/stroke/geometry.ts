import type { Point, Polyline } from '../character';

// The loops index their arrays: Hermes has no JIT, and its iterators and destructuring are slow.

export function getDistance(from: Point, to: Point): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getPathLength(points: Polyline): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1]!, points[index]!);
  }
  return length;
}

/** Returns `pointCount` points at equal distances along the path, both ends included. */
export function resamplePath(points: Polyline, pointCount: number): Point[] {
  if (points.length === 0) return [];
  const spacing = getPathLength(points) / (pointCount - 1);
  const samples: Point[] = [points[0]!];
  let segmentOffset = 0;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1]!;
    const to = points[index]!;
    const segmentLength = getDistance(from, to);
    const segmentEnd = segmentOffset + segmentLength;
    while (samples.length < pointCount - 1 && samples.length * spacing < segmentEnd) {
      const fraction = (samples.length * spacing - segmentOffset) / segmentLength;
      samples.push([
        from[0] + (to[0] - from[0]) * fraction,
        from[1] + (to[1] - from[1]) * fraction,
      ]);
    }
    segmentOffset = segmentEnd;
  }
  while (samples.length < pointCount) samples.push(points[points.length - 1]!);
  return samples;
}

/** Degrees counterclockwise from the positive x axis, from -180 to 180. */
export function getHeading(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** Degrees from `fromHeading` to `toHeading`, from -180 to 180; counterclockwise is positive. */
export function getTurnAngle(fromHeading: number, toHeading: number): number {
  return ((toHeading - fromHeading + 540) % 360) - 180;
}

/** Centre of mass of a non-empty path, which does not depend on how densely it was sampled. */
export function getCentroid(points: Polyline): Point {
  let sumX = 0;
  let sumY = 0;
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1]!;
    const to = points[index]!;
    const segmentLength = getDistance(from, to);
    sumX += (from[0] + to[0]) * segmentLength;
    sumY += (from[1] + to[1]) * segmentLength;
    length += segmentLength;
  }
  return length === 0 ? points[0]! : [sumX / (2 * length), sumY / (2 * length)];
}

export function getOffset(from: Point, to: Point): Point {
  return [to[0] - from[0], to[1] - from[1]];
}

/** Mean distance between the points of equal index, after `offset` is added to `reference`. */
export function getMeanDistance(points: Polyline, reference: Polyline, offset: Point): number {
  const offsetX = offset[0];
  const offsetY = offset[1];
  let sum = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    const referencePoint = reference[index]!;
    const deltaX = point[0] - referencePoint[0] - offsetX;
    const deltaY = point[1] - referencePoint[1] - offsetY;
    sum += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  }
  return sum / points.length;
}

/** Heading from the first point of a non-empty path to its last. */
export function getChordHeading(points: Polyline): number {
  return getHeading(points[0]!, points[points.length - 1]!);
}

/** Offset from the first point of a non-empty path to its last. */
export function getChordOffset(points: Polyline): Point {
  return getOffset(points[0]!, points[points.length - 1]!);
}

/** Distance of each point from the chord, positive on its left; all 0 for a closed path. */
export function getChordDeviations(points: Polyline): number[] {
  const start = points[0]!;
  const end = points[points.length - 1]!;
  const chordLength = getDistance(start, end);
  if (chordLength === 0) return points.map(() => 0);
  const unitX = (end[0] - start[0]) / chordLength;
  const unitY = (end[1] - start[1]) / chordLength;
  return points.map((point) => unitX * (point[1] - start[1]) - unitY * (point[0] - start[0]));
}
