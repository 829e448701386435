import type { Point, Polyline } from '../../src/domain/character';
import { resamplePath } from '../../src/domain/stroke/geometry';

export function translateStroke(stroke: Polyline, deltaX: number, deltaY: number): Point[] {
  return stroke.map(([x, y]) => [x + deltaX, y + deltaY]);
}

export function reverseStroke(stroke: Polyline): Point[] {
  return [...stroke].reverse();
}

/** Keeps the first `fraction` of the stroke's length. */
export function truncateStroke(stroke: Polyline, fraction: number): Point[] {
  return resamplePath(stroke, 101).slice(0, Math.round(fraction * 100) + 1);
}

/** The straight line between the stroke's ends. */
export function straightenStroke(stroke: Polyline): Point[] {
  return [stroke[0]!, stroke[stroke.length - 1]!];
}

/** Adds a diagonal sine wave of `amplitude` units in each axis, `waveCount` times along the stroke. */
export function addWave(
  stroke: Polyline,
  amplitude: number,
  waveCount: number,
  pointCount = 60,
): Point[] {
  return resamplePath(stroke, pointCount).map(([x, y], index) => {
    const displacement = amplitude * Math.sin((2 * Math.PI * waveCount * index) / (pointCount - 1));
    return [x + displacement, y + displacement];
  });
}

/** Ten seconds at 120 Hz, back and forth along the stroke, from its start to its end. */
export function createScribble(stroke: Polyline): Point[] {
  const pass = resamplePath(stroke, 80);
  return Array.from({ length: 15 }, (_, index) =>
    index % 2 === 0 ? pass : reverseStroke(pass),
  ).flat();
}
