import type { Page } from '@playwright/test';

import { getCharacter } from '../../src/data/catalog';
import type { Polyline } from '../../src/domain/character';
import { toCanvasPoint } from '../../src/lib/canvasGeometry';

export interface TouchPoint {
  x: number;
  y: number;
}

/** Converts dataset coordinates to positions in the viewport, over the trace canvas. */
export async function toTouchPoints(page: Page, points: Polyline): Promise<TouchPoint[]> {
  const box = await page.getByTestId('trace-canvas').boundingBox();
  if (!box) throw new Error('trace-canvas is not visible');
  return points
    .map((point) => toCanvasPoint(point, box.width))
    .map(([x, y]) => ({ x: box.x + x, y: box.y + y }));
}

/** Drags one finger through `touchPoints`, as trusted input from the browser process. */
async function dragFinger(page: Page, touchPoints: readonly TouchPoint[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [pointIndex, touchPoint] of touchPoints.entries()) {
    const type = pointIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [touchPoint] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function drawStroke(page: Page, points: Polyline): Promise<void> {
  await dragFinger(page, await toTouchPoints(page, points));
}

/** Draws the first `strokeCount` strokes of a character; by default, all of them. */
export async function traceCharacter(
  page: Page,
  charId: string,
  strokeCount?: number,
): Promise<void> {
  for (const median of getCharacter(charId).medians.slice(0, strokeCount)) {
    await drawStroke(page, median);
  }
}
