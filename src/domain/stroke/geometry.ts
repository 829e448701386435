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
