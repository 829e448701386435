/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"customExportConditions": ["require", "react-native"]}
 */
import { screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { buildProgressById, buildState } from '../support/builders';
import { getRoundOptions, readProgress } from '../support/learner';
import {
  createFakeServices,
  launchApp,
  openTab,
  pressButton,
  readStored,
  returnToForeground,
} from '../support/renderApp';

declare function setTimeZone(timeZone: string): void;

async function playRound() {
  await pressButton('Test my recall');
  while (!screen.queryByText('Round complete')) {
    await pressButton(getRoundOptions().correctId);
    await pressButton(/^(Next|See result)$/);
  }
  await pressButton('Back to Recall');
}

it('gives one lesson and one unaided day from 00:30 to 23:30 as daylight saving ends', async () => {
  setTimeZone('Europe/Berlin');
  const services = createFakeServices(buildState({ progress: buildProgressById('一人日') }));
  services.clock.setNow(new Date('2026-10-25T00:30:00+02:00'));
  await launchApp(services);
  await openTab('Recall');
  await playRound();
  const expectedLesson = readStored(services, 'lesson');

  services.clock.setNow(new Date('2026-10-25T23:30:00+01:00'));
  await returnToForeground();
  await playRound();

  expect(readStored(services, 'lesson')).toEqual(expectedLesson);
  expect(readProgress(services, '日').unaidedCorrectDays).toEqual(['2026-10-25']);
});

it('keeps a lesson finished in Tokyo after a move to a zone on the previous date', async () => {
  setTimeZone('Asia/Tokyo');
  const services = createFakeServices(SAMPLE_LEARNERS.lessonDone('2026-03-11'));
  services.clock.setNow(new Date('2026-03-11T08:00:00+09:00'));
  await launchApp(services);

  setTimeZone('Pacific/Honolulu');
  services.clock.setNow(new Date('2026-03-10T21:00:00-10:00'));
  await returnToForeground();

  expect(screen.getByText('Tuesday, 10 March')).toBeOnTheScreen();
  expect(screen.getByText('5/5')).toBeOnTheScreen();
});
