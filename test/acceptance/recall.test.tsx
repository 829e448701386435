import { screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import {
  buildProgressById,
  buildQuestion,
  buildRound,
  buildState,
  TODAY,
  TOMORROW,
} from '../support/builders';
import { traceCharacter } from '../support/drawing';
import { getRoundOptions, readProgress } from '../support/learner';
import { openTab, pressButton, readStored, renderApp, restartApp } from '../support/renderApp';

async function startRound(progress = buildProgressById('一人日')) {
  const services = await renderApp(buildState({ progress }));
  await openTab('Recall');
  await pressButton('Test my recall');
  return services;
}

async function answerQuestion(option: 'correctId' | 'incorrectId' = 'correctId') {
  await pressButton(getRoundOptions()[option]);
  await pressButton(/^(Next|See result)$/);
}

async function answerQuestions(questionCount) {
  for (let questionIndex = 0; questionIndex < questionCount; questionIndex += 1) {
    await answerQuestion();
  }
}

describe('the Recall tab', () => {
  it('asks for more characters while only two are traced', async () => {
    await renderApp(SAMPLE_LEARNERS.twoTraced(TODAY));

    await openTab('Recall');

    expect(screen.getByText('Trace a few characters first')).toBeOnTheScreen();
  });

  it('gives five questions with three distinct options after a third trace', async () => {
    await renderApp(SAMPLE_LEARNERS.twoTraced(TODAY));
    await pressButton('Continue');
    await traceCharacter('日');
    await pressButton('Close');
    await openTab('Recall');
    await pressButton('Test my recall');

    const distinctOptionCounts = [];
    while (!screen.queryByText('Round complete')) {
      distinctOptionCounts.push(new Set(getRoundOptions().optionIds).size);
      await answerQuestion();
    }

    expect(distinctOptionCounts).toEqual([3, 3, 3, 3, 3]);
  });

  it('shows the date of the last round', async () => {
    await startRound();
    await answerQuestions(5);

    await pressButton('Back to Recall');

    expect(screen.getByText('Last round: Tuesday, 10 March')).toBeOnTheScreen();
  });

  it('describes the seven-day chart in words', async () => {
    const progress = {
      ...buildProgressById('一人', { dueDate: '2026-03-01' }),
      ...buildProgressById('日', { dueDate: TOMORROW }),
    };
    await renderApp(buildState({ progress }));

    await openTab('Recall');

    expect(
      screen.getByLabelText(
        'Characters due. Today: 2, Wed: 1, Thu: 0, Fri: 0, Sat: 0, Sun: 0, Mon: 0',
      ),
    ).toBeOnTheScreen();
  });
});

describe('a round', () => {
  it('removes one incorrect option as its hint', async () => {
    await startRound();

    await pressButton('Hint: remove one');

    const { optionIds, correctId } = getRoundOptions();
    expect(optionIds).toHaveLength(2);
    expect(optionIds).toContain(correctId);
  });

  it('names a chosen character that is not a look-alike', async () => {
    const rounds = [buildRound([buildQuestion('日人一')])];
    await renderApp(buildState({ progress: buildProgressById('一人日'), rounds }));
    await openTab('Recall');
    await pressButton('Continue round');

    await pressButton('人');

    expect(screen.getByText('You chose 人 rén · person')).toBeOnTheScreen();
  });

  it('ends on the score with the assisted count', async () => {
    await startRound();
    await pressButton('Hint: remove one');
    await answerQuestion();
    await answerQuestion('incorrectId');

    await answerQuestions(3);

    expect(screen.getByLabelText('4/5, 1 assisted')).toBeOnTheScreen();
  });

  it('counts further correct answers on the same day once', async () => {
    const services = await startRound(buildProgressById('一人日', { unaidedCorrectDays: [TODAY] }));
    await answerQuestions(5);
    await pressButton('Back to Recall');
    await pressButton('Test my recall');

    await answerQuestions(5);

    expect(readProgress(services, '日').unaidedCorrectDays).toEqual([TODAY]);
  });

  it('resumes after a restart on the same question, still assisted', async () => {
    const services = await startRound();
    await answerQuestion();
    await pressButton('Hint: remove one');

    await restartApp(services);
    await openTab('Recall');
    await pressButton('Continue round');
    await pressButton(getRoundOptions().correctId);

    expect(screen.getByText('Question 2 of 5')).toBeOnTheScreen();
    expect(readStored(services, 'attempts')).toMatchObject([
      { assisted: false },
      { assisted: true },
    ]);
  });
});
