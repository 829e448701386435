import { screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { TODAY, TOMORROW } from '../support/builders';
import { traceCharacter } from '../support/drawing';
import { getTileLabels } from '../support/learner';
import {
  advanceTime,
  pressButton,
  readStored,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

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
