import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { TODAY, TOMORROW } from '../support/builders';
import { traceCharacter } from '../support/drawing';
import { getNextCharId } from '../support/learner';
import {
  advanceTime,
  pressButton,
  readStored,
  renderApp,
  restartApp,
  returnToForeground,
} from '../support/renderApp';

function getTileLabels() {
  return screen
    .getAllByRole('img', { name: /^., (New|Review|Done)$/ })
    .map((tile) => tile.props['aria-label']);
}

async function pickOption(rowLabel, optionIndex) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${rowLabel},`));
  fireEvent(
    screen.getByLabelText(Platform.OS === 'ios' ? rowLabel : new RegExp(`^${rowLabel},`)),
    'valueChange',
    undefined,
    optionIndex,
  );
}

describe('first run', () => {
  it('opens Today at 0/5 with five new items for Beginner, Everything and Full', async () => {
    await renderApp();

    await pressButton('Start learning');

    expect(screen.getByText('0/5')).toBeOnTheScreen();
    expect(getTileLabels()).toEqual(['一, New', '人, New', '日, New', '大, New', '山, New']);
  });

  it('stores the chosen level, focus and guide style', async () => {
    const services = await renderApp();
    await pickOption('Level', 2);
    await pickOption('Focus', 4);
    fireEvent.press(screen.getByRole('radio', { name: 'Light hints' }));

    await pressButton('Start learning');

    expect(readStored(services, 'settings')).toMatchObject({
      level: 3,
      focus: 'nature',
      guideStyle: 'light',
      onboarded: true,
    });
  });

  it('hides the tabs from screen readers until the sheet is answered', async () => {
    await renderApp();

    expect(screen.queryByLabelText('Library')).toBeNull();
  });

  it('shows the sheet again after a restart without an answer', async () => {
    const services = await renderApp();

    await restartApp(services);

    expect(screen.getByText('Welcome to Inkday')).toBeOnTheScreen();
  });
});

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

describe('a new day', () => {
  it('builds the lesson on foreground', async () => {
    const services = await renderApp(SAMPLE_LEARNERS.twoTraced(TODAY));
    services.clock.setNow(new Date(`${TOMORROW}T08:00`));

    await returnToForeground();

    expect(getTileLabels()).toEqual(['一, Review', '人, Review', '日, New', '大, New', '山, New']);
  });

  it('builds the lesson at midnight while Today is open', async () => {
    const services = await renderApp(SAMPLE_LEARNERS.twoTraced(TODAY));
    services.clock.setNow(new Date(`${TODAY}T23:59:30`));
    await returnToForeground();
    services.clock.setNow(new Date(`${TOMORROW}T00:00`));

    await advanceTime(30_000);

    expect(screen.getByText('Wednesday, 11 March')).toBeOnTheScreen();
    expect(screen.getByText('0/5')).toBeOnTheScreen();
  });

  it('dates an item that was open at midnight by the day of its completion', async () => {
    const services = await renderApp(SAMPLE_LEARNERS.onboarded(TODAY));
    await pressButton('Start');
    services.clock.setNow(new Date(`${TOMORROW}T00:01`));
    await returnToForeground();

    await traceCharacter('一');

    expect(readStored(services, 'progress')).toMatchObject([{ dueDate: '2026-03-12' }]);
  });

  it('builds the lesson on Next after an item that was open at midnight', async () => {
    const services = await renderApp(SAMPLE_LEARNERS.onboarded(TODAY));
    await pressButton('Start');
    services.clock.setNow(new Date(`${TOMORROW}T00:01`));
    await returnToForeground();

    await traceCharacter('一');

    await pressButton('Next');

    expect(readStored(services, 'lesson').date).toBe(TOMORROW);
  });
});
