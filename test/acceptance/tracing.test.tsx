import { screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { getCharacter } from '../../src/data/catalog';
import { TODAY } from '../support/builders';
import {
  drawStroke,
  emitTouches,
  getMedian,
  layOutCanvas,
  traceCharacter,
} from '../support/drawing';
import { openTrace, readProgress } from '../support/learner';
import { advanceTime, createFakeServices, launchApp, pressButton } from '../support/renderApp';

const PALM_POINT = [900, 0] as const;

function getCanvasLabel() {
  return screen.getByTestId('trace-canvas').props['aria-label'];
}

describe('masked details', () => {
  it('masks the meaning, pinyin, example and speaker before the last stroke', async () => {
    await openTrace('日');

    for (const median of getCharacter('日').medians.slice(0, 3)) await drawStroke(median);

    expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'aria-label'])).not.toMatch(
      /rì|sun|Play pronunciation|Example word/,
    );
  });

  it('reveals the meaning, pinyin, example and speaker after the last stroke', async () => {
    await openTrace('日');

    await traceCharacter('日');

    expect(screen.getByText('rì')).toBeOnTheScreen();
    expect(screen.getByText('sun; day')).toBeOnTheScreen();
    expect(screen.getByText(`To remember: ${getCharacter('日').mnemonic}`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Example word/ })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Play pronunciation' })).toBeEnabled();
  });

  it('speaks the example word', async () => {
    const services = await openTrace('日');
    await traceCharacter('日');

    await pressButton(/^Example word/);

    expect(services.speaker.utterances).toMatchObject([{ text: '生日', language: 'zh-CN' }]);
  });
});

describe('grading', () => {
  it('rejects stroke 1 of 日 drawn bottom to top, and keeps the counter', async () => {
    await openTrace('日');

    await drawStroke([...getMedian('日', 0)].reverse());

    expect(screen.getByText('Stroke 1 of 4 · other way: top to bottom')).toBeOnTheScreen();
  });

  it('rejects stroke 4 of 是 while stroke 3 is pending', async () => {
    await openTrace('是');
    await drawStroke(getMedian('是', 0));
    await drawStroke(getMedian('是', 1));

    await drawStroke(getMedian('是', 3));

    expect(screen.getByText('Stroke 3 of 9 · that stroke comes later')).toBeOnTheScreen();
  });

  it('rejects a ten-second scribble', async () => {
    await openTrace('一');
    const [[startX, startY]] = getMedian('一', 0);

    await drawStroke(
      Array.from({ length: 600 }, (_, index) => [
        startX + 350 * (1 - Math.cos(index / 9)),
        startY + 200 * Math.sin(index / 4),
      ]),
    );

    expect(getCanvasLabel()).toBe('Stroke 1 of 1, wrong shape: left to right');
  });

  it('plays a light haptic for a stroke and a success haptic for the character', async () => {
    const services = await openTrace('人');

    await traceCharacter('人');

    expect(services.haptics.events).toEqual(['strokeMatched', 'characterCompleted']);
  });
});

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

describe('controls', () => {
  it('returns to the previous stroke on Undo', async () => {
    await openTrace('日');
    await drawStroke(getMedian('日', 0));
    await drawStroke(getMedian('日', 1));

    await pressButton('Undo');

    expect(screen.getByText('Stroke 2 of 4')).toBeOnTheScreen();
  });

  it('returns to the first stroke on Restart', async () => {
    await openTrace('日');
    await drawStroke(getMedian('日', 0));
    await drawStroke(getMedian('日', 1));

    await pressButton('Restart');

    expect(screen.getByText('Stroke 1 of 4')).toBeOnTheScreen();
  });

  it('records nothing for a second drawing after Again', async () => {
    const services = await openTrace('人');
    await traceCharacter('人');

    await pressButton('Again');
    await traceCharacter('人');

    expect(readProgress(services, '人').stage).toBe('introduced');
  });
});
