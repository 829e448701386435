import { BOX_SIZE, type Point, type Polyline } from '../domain/character';

/** The dataset's y at the top edge. Its y axis points up, and the screen's points down. */
const TOP_Y = 900;

export const VIEW_BOX = `0 0 ${BOX_SIZE} ${BOX_SIZE}`;

/** The SVG transform that draws dataset coordinates inside `VIEW_BOX`. */
export const DATASET_TRANSFORM = `translate(0, ${TOP_Y}) scale(1, -1)`;

/** Converts a position in points, on a canvas of side `canvasSize`, to dataset coordinates. */
export function toDatasetPoint(x: number, y: number, canvasSize: number): Point {
  'worklet';
  const scale = BOX_SIZE / canvasSize;
  return [x * scale, TOP_Y - y * scale];
}

/** The inverse of `toDatasetPoint`. */
export function toCanvasPoint([x, y]: Point, canvasSize: number): Point {
  const scale = canvasSize / BOX_SIZE;
  return [x * scale, (TOP_Y - y) * scale];
}

export function toSvgPath(points: Polyline): string {
  return `M${points.map(([x, y]) => `${x} ${y}`).join('L')}`;
}
