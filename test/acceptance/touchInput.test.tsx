import { screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { getCharacter } from '../../src/data/catalog';
import { TODAY } from '../support/builders';
import {
  drawStroke,
  emitTouches,
  getCanvasLabel,
  getMedian,
  layOutCanvas,
  traceCharacter,
} from '../support/drawing';
import { openTrace } from '../support/learner';
import { advanceTime, createFakeServices, launchApp, pressButton } from '../support/renderApp';

const PALM_POINT = [900, 0] as const;

describe('touch input', () => {
  it('renders nothing between touch-down and touch-up', async () => {
    const onCommit = jest.fn();
    await launchApp(createFakeServices(SAMPLE_LEARNERS.onboarded(TODAY)), onCommit);
    await pressButton('Start');
    await layOutCanvas();
    const median = getMedian('一', 0);
    onCommit.mockClear();

    emitTouches('down', median.slice(0, 1));
    emitTouches('move', median.slice(1));
    await advanceTime();

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('accepts 三 as three two-point strokes, 50 ms apart', async () => {
    await openTrace('三');

    for (const median of getCharacter('三').medians) {
      await drawStroke([median[0], median[median.length - 1]]);
      await advanceTime(50);
    }

    expect(getCanvasLabel()).toBe('3 strokes, no misses');
  });

  it('does not count a tap as a failed attempt', async () => {
    await openTrace('一');
    await drawStroke([PALM_POINT]);

    await traceCharacter('一');

    expect(getCanvasLabel()).toBe('1 stroke, no misses');
  });

  it('does not count a cancelled stroke as a match or a failed attempt', async () => {
    await openTrace('一');
    const median = getMedian('一', 0);

    emitTouches('down', median.slice(0, 1));
    emitTouches('move', median.slice(1));
    emitTouches('cancel', median.slice(-1));
    await advanceTime();

    expect(getCanvasLabel()).toBe('Stroke 1 of 1, left to right');
  });

  it('accepts a pen or finger stroke while a palm rests, and ignores its lift', async () => {
    await openTrace('人');
    emitTouches('down', [PALM_POINT]);

    await drawStroke(getMedian('人', 0), { id: 1 });
    emitTouches('up', [PALM_POINT]);
    await drawStroke(getMedian('人', 1));

    expect(getCanvasLabel()).toBe('2 strokes, no misses');
  });

  it('accepts a dot that is shorter than the earlier slide of a resting palm', async () => {
    await openTrace('六');
    emitTouches('down', [PALM_POINT]);
    emitTouches('move', [[600, 0]]);
    await advanceTime();

    await drawStroke(getMedian('六', 0), { id: 1 });

    expect(screen.getByText('Stroke 2 of 4')).toBeOnTheScreen();
  });

  it('does not count a palm that rests, slides and lifts as a failed attempt', async () => {
    await openTrace('一');
    emitTouches('down', [PALM_POINT]);
    await advanceTime(2000);

    emitTouches('up', [[840, 30]]);
    await advanceTime();

    expect(getCanvasLabel()).toBe('Stroke 1 of 1, left to right');
  });

  it('keeps the stroke when a palm lands and lifts during it', async () => {
    await openTrace('一');
    const median = getMedian('一', 0);

    emitTouches('down', median.slice(0, 1));
    emitTouches('down', [PALM_POINT], { id: 1 });
    emitTouches('up', [PALM_POINT], { id: 1 });
    emitTouches('move', median.slice(1));
    emitTouches('up', median.slice(-1));
    await advanceTime();

    expect(getCanvasLabel()).toBe('1 stroke, no misses');
  });

  it('accepts a stroke that ends outside the canvas', async () => {
    await openTrace('一');

    await drawStroke([...getMedian('一', 0), [1050, 390]]);

    expect(getCanvasLabel()).toBe('1 stroke, no misses');
  });

  it('keeps the accepted strokes when the canvas changes size', async () => {
    await openTrace('人');
    await drawStroke(getMedian('人', 0));

    await layOutCanvas(600);
    await drawStroke(getMedian('人', 1));

    expect(getCanvasLabel()).toBe('2 strokes, no misses');
  });

  it('disables the swipe back, which would take the stroke of 一', async () => {
    await openTrace('一');

    const stackScreens = screen.UNSAFE_root.findAll(({ props }) => props.screenId !== undefined);
    const traceScreen = stackScreens.find(({ props }) => props.screenId.startsWith('Trace'));

    expect(traceScreen.props.gestureEnabled).toBe(false);
  });
});
