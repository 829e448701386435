import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { TODAY, TOMORROW } from '../support/builders';
import { traceCharacter } from '../support/drawing';
import { getNextCharId, getTileLabels } from '../support/learner';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  returnToForeground,
} from '../support/renderApp';

describe('daily five', () => {
  async function finishLastItem() {
    const services = await renderApp(SAMPLE_LEARNERS.lastItem(TODAY));
    await pressButton('Continue');
    await traceCharacter(getNextCharId(services));
    await pressButton('Next');
    return services;
  }

  it('shows the summary after the fifth item', async () => {
    await finishLastItem();

    expect(screen.getByText('Five for today')).toBeOnTheScreen();
  });

  it('offers Keep going on Today after the summary', async () => {
    await finishLastItem();

    await pressButton('Done for today');

    expect(screen.getByText('5/5')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep going' })).toBeOnTheScreen();
  });

  it('offers a round on the summary while characters are due', async () => {
    await finishLastItem();

    await pressButton(/ready for review$/);

    expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
  });

  it('offers a round on Today while characters are due', async () => {
    await renderApp(SAMPLE_LEARNERS.lessonDone(TODAY));

    await pressButton(/ready for review$/);

    expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
  });

  it('returns from the summary to a new lesson on the next day', async () => {
    const services = await finishLastItem();
    services.clock.setNow(new Date(`${TOMORROW}T08:00`));

    await returnToForeground();

    expect(screen.getByText('0/5')).toBeOnTheScreen();
  });

  it('counts an extra item beside 5/5', async () => {
    const services = await renderApp(SAMPLE_LEARNERS.onboarded(TODAY));
    await pressButton('Start');
    for (const charId of '一人日大山') {
      await traceCharacter(charId);
      await pressButton('Next');
    }
    await pressButton('Keep going');
    await traceCharacter(getNextCharId(services));
    await pressButton('Next');

    await pressButton('Done for today');

    expect(screen.getByText('5/5')).toBeOnTheScreen();
    expect(screen.getByText('+1 extra')).toBeOnTheScreen();
  });

  it('resumes at 3/5 after a restart', async () => {
    const services = await renderApp(SAMPLE_LEARNERS.twoTraced(TODAY));
    await pressButton('Continue');
    await traceCharacter('日');

    await restartApp(services);

    expect(getTileLabels()).toEqual(['一, Done', '人, Done', '日, Done', '大, New', '山, New']);
  });

  it('navigates once for two taps on Next, 100 ms apart', async () => {
    await renderApp(SAMPLE_LEARNERS.onboarded(TODAY));
    await pressButton('Start');
    await traceCharacter('一');

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    await advanceTime(100);
    fireEvent.press(screen.getByRole('button', { name: 'Show me' }));
    await advanceTime();

    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
    expect(screen.queryByTestId('stroke-demonstration')).toBeNull();
  });
});

describe('short and empty lessons', () => {
  it('shows the real total of a short lesson', async () => {
    await renderApp(SAMPLE_LEARNERS.shortLesson(TODAY));

    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });

  it('gives the next due date when the lesson is empty', async () => {
    await renderApp(SAMPLE_LEARNERS.emptyLesson(TODAY));

    expect(
      screen.getByText('Your next review is in 2 days, on Thursday, 12 March.'),
    ).toBeOnTheScreen();
  });

  it('says when the level and focus have no new characters left', async () => {
    await renderApp(SAMPLE_LEARNERS.emptyLesson(TODAY));

    expect(
      screen.getByText('Your study set has no more new Beginner characters for Nature.'),
    ).toBeOnTheScreen();
  });

  it('says when the whole study set has been traced', async () => {
    await renderApp(SAMPLE_LEARNERS.allTraced(TODAY));

    expect(screen.getByText('No new characters left')).toBeOnTheScreen();
  });

  it('fills an empty lesson when the wider level is accepted', async () => {
    await renderApp(SAMPLE_LEARNERS.emptyLesson(TODAY));

    await pressButton('Switch to Intermediate');

    expect(screen.getByText('0/5')).toBeOnTheScreen();
  });

  it('leads to the Library when every character is excluded', async () => {
    await renderApp(SAMPLE_LEARNERS.allExcluded(TODAY));

    await pressButton('Open the Library');

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });

  it('offers free practice when nothing is left to add', async () => {
    await renderApp(SAMPLE_LEARNERS.allTraced(TODAY));

    await pressButton('Free practice');

    expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
  });
});
