import { fireEvent, screen } from '@testing-library/react-native';

import { getCharacter } from '../../src/data/catalog';
import { TODAY, TOMORROW } from '../support/builders';
import { drawStroke, traceCharacter } from '../support/drawing';
import { openTrace, readProgress } from '../support/learner';
import { advanceTime, pressButton, readStored, restartApp } from '../support/renderApp';

const CORRECT_MEANING = 'sun; day';
const LOOK_ALIKE_MEANING = 'eye';

async function openCheck(progress = {}) {
  const services = await openTrace('日', { progress });
  await traceCharacter('日');
  return services;
}

describe('the question', () => {
  it('follows the second trace of an introduced character', async () => {
    const services = await openCheck({ stage: 'introduced' });

    expect(screen.getByText('What does it mean?')).toBeOnTheScreen();
    expect(readProgress(services, '日').stage).toBe('practicing');
  });

  it('keeps the details masked between the last stroke and the question', async () => {
    await openTrace('日', { progress: {} });

    for (const median of getCharacter('日').medians) await drawStroke(median);

    expect(screen.queryByText(/rì|sun/)).toBeNull();
  });

  it('shows the pinyin and plays the audio as its hint', async () => {
    const services = await openCheck();

    await pressButton('Hint: hear it');

    expect(screen.getByText('rì')).toBeOnTheScreen();
    expect(services.speaker.utterances).toMatchObject([{ text: '日', language: 'zh-CN' }]);
  });

  it('resumes after a restart, still assisted', async () => {
    const services = await openCheck();
    await pressButton('Hint: hear it');

    await restartApp(services);
    await pressButton('Continue');
    await pressButton(CORRECT_MEANING);

    expect(readStored(services, 'attempts')).toMatchObject([{ correct: true, assisted: true }]);
  });
});

describe('the answer', () => {
  it('stores an assisted attempt and adds no unaided day after the hint', async () => {
    const services = await openCheck({ unaidedCorrectDays: ['2026-03-01'] });
    await pressButton('Hint: hear it');

    await pressButton(CORRECT_MEANING);

    expect(readStored(services, 'attempts')).toMatchObject([
      { charId: '日', source: 'meaning_check', correct: true, assisted: true },
    ]);
    expect(readProgress(services, '日').unaidedCorrectDays).toEqual(['2026-03-01']);
  });

  it('makes the character Remembered on a third unaided day', async () => {
    const services = await openCheck({ unaidedCorrectDays: ['2026-03-01', '2026-03-04'] });

    await pressButton(CORRECT_MEANING);

    expect(screen.getByText('日 rì is now Remembered')).toBeOnTheScreen();
    expect(readProgress(services, '日').stage).toBe('remembered');
  });

  it('sets dueDate to tomorrow after an incorrect answer at intervalDays 10', async () => {
    const services = await openCheck({ intervalDays: 10 });

    await pressButton(LOOK_ALIKE_MEANING);

    expect(readProgress(services, '日').dueDate).toBe(TOMORROW);
    expect(screen.getByText('It comes back tomorrow.')).toBeOnTheScreen();
  });

  it('stores one attempt and stays on the explanation after a double tap', async () => {
    const services = await openCheck();

    fireEvent.press(screen.getByRole('button', { name: CORRECT_MEANING }));
    await advanceTime(100);
    fireEvent.press(screen.getByRole('button', { name: /^sun; day/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    await advanceTime();

    expect(readStored(services, 'attempts')).toHaveLength(1);
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});

describe('the explanation', () => {
  it('compares the character with the chosen look-alike', async () => {
    await openCheck();

    await pressButton(LOOK_ALIKE_MEANING);

    expect(
      screen.getByLabelText('日 sun: one inner stroke; 目 eye: two inner strokes'),
    ).toBeOnTheScreen();
  });

  it('shows the next interval and the progress towards Remembered', async () => {
    await openCheck({ unaidedCorrectDays: ['2026-03-01'], intervalDays: 3, dueDate: TODAY });

    await pressButton(CORRECT_MEANING);

    expect(screen.getByText('It comes back in 8 days.')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 days')).toBeOnTheScreen();
  });

  it('announces the result', async () => {
    const services = await openCheck();

    await pressButton(LOOK_ALIKE_MEANING);

    expect(services.accessibility.announcements.at(-1)).toBe('Not quite. 日 means sun; day.');
  });
});
