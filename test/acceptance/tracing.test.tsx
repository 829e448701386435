import { screen } from '@testing-library/react-native';

import { getCharacter } from '../../src/data/catalog';
import { drawStroke, getCanvasLabel, getMedian, traceCharacter } from '../support/drawing';
import { openTrace, readProgress } from '../support/learner';
import { pressButton } from '../support/renderApp';
import { reverseStroke } from '../support/strokes';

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

    await drawStroke(reverseStroke(getMedian('日', 0)));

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
