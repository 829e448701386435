import type { Point, Polyline } from '../character';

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

/** Distance from `point` to the line through `from` and `to`; positive on the left of the line. */
export function getLateralOffset(point: Point, from: Point, to: Point): number {
  const lineLength = getDistance(from, to);
  if (lineLength === 0) return 0;
  const crossProduct =
    (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
  return crossProduct / lineLength;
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
