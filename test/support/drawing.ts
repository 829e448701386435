import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getCharacter } from '../../src/data/catalog';
import type { Point, Polyline } from '../../src/domain/character';
import { toCanvasPoint } from '../../src/lib/canvasGeometry';
import { advanceTime } from './renderApp';

const DEFAULT_CANVAS_SIZE = 358;

/** The values of gesture-handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

interface Pointer {
  id?: number;
}

/** Jest has no layout engine, so the canvas appears only after this layout event. */
export async function layOutCanvas(size = DEFAULT_CANVAS_SIZE) {
  const layout = { x: 0, y: 0, width: size, height: size };
  fireEvent(screen.getByTestId('trace-canvas-frame'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}

function getCanvasSize(): number {
  const canvas = screen.getByTestId('trace-canvas');
  return canvas.find((element) => typeof element.props.size === 'number').props.size;
}

/** Emits the events that the native pan handler sends. `fireGestureHandler` has no touch events. */
export function emitTouches(
  type: keyof typeof TOUCH_EVENT_TYPES,
  points: readonly Point[],
  { id = 0 }: Pointer = {},
) {
  const { handlerTag } = getByGestureTestId('trace-gesture');
  const canvasSize = getCanvasSize();
  act(() => {
    for (const point of points) {
      const [x, y] = toCanvasPoint(point, canvasSize);
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        state: State.ACTIVE,
        eventType: TOUCH_EVENT_TYPES[type],
        changedTouches: [{ id, x, y }],
      });
    }
  });
}

export async function drawStroke(points: Polyline, pointer?: Pointer) {
  if (!screen.queryByTestId('trace-canvas')) await layOutCanvas();
  emitTouches('down', points.slice(0, 1), pointer);
  emitTouches('move', points.slice(1), pointer);
  emitTouches('up', points.slice(-1), pointer);
  await advanceTime(0);
}

export function getMedian(charId: string, strokeIndex: number): Polyline {
  return getCharacter(charId).medians[strokeIndex];
}

export async function traceCharacter(charId: string) {
  for (const median of getCharacter(charId).medians) await drawStroke(median);
  await advanceTime();
  await advanceTime();
}

export function getCanvasLabel() {
  return screen.getByTestId('trace-canvas').props['aria-label'];
}
