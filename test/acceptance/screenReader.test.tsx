import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { TODAY } from '../support/builders';
import { layOutCanvas } from '../support/drawing';
import { getRoundOptions, openTrace } from '../support/learner';
import {
  advanceTime,
  createFakeServices,
  launchApp,
  openTab,
  pressButton,
} from '../support/renderApp';

async function launchWithScreenReader(state?) {
  const services = createFakeServices(state);
  services.accessibility.updateSettings({ isScreenReaderEnabled: true });
  await launchApp(services);
  return services;
}

async function performCompleteStroke() {
  const canvas = screen.getByRole('img', { name: /^Stroke \d+ of/ });
  const action = canvas.props.accessibilityActions.find(({ label }) => label === 'Complete stroke');
  fireEvent(canvas, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime();
}

async function completeCharacter() {
  await layOutCanvas();
  while (screen.queryByRole('img', { name: /^Stroke \d+ of/ })) await performCompleteStroke();
}

function getFocusedLabel(services) {
  return services.accessibility.focusedViews.at(-1).props['aria-label'];
}

it('finishes first run, a lesson and a round by roles, labels and actions', async () => {
  await launchWithScreenReader();
  await pressButton('Start learning');
  await pressButton('Start');
  while (!screen.queryByRole('button', { name: 'Done for today' })) {
    await completeCharacter();
    await pressButton('Next');
  }
  await pressButton('Done for today');
  await openTab('Recall');
  await pressButton('Test my recall');

  while (!screen.queryByRole('heading', { name: 'Round complete' })) {
    await pressButton(getRoundOptions().correctId);
    await pressButton(/^(Next|See result)$/);
  }

  expect(screen.getByRole('img', { name: '5/5, 0 assisted' })).toBeOnTheScreen();
});

it('labels the canvas with the stroke number and direction, in light mode too', async () => {
  await openTrace('十', { guideStyle: 'light' });

  await performCompleteStroke();

  expect(screen.getByRole('img', { name: 'Stroke 2 of 2, top to bottom' })).toBeOnTheScreen();
});

it('never labels anything with the glyph during tracing', async () => {
  await openTrace('日');

  expect(screen.queryByLabelText(/日/)).toBeNull();
});

it('offers Complete stroke as a button too', async () => {
  await launchWithScreenReader(SAMPLE_LEARNERS.onboarded(TODAY));
  await pressButton('Start');

  await pressButton('Complete stroke');

  expect(screen.getByText('yī')).toBeOnTheScreen();
});

it('moves the focus to the header of the next item', async () => {
  const services = await launchWithScreenReader(SAMPLE_LEARNERS.onboarded(TODAY));
  await pressButton('Start');
  await completeCharacter();

  await pressButton('Next');

  expect(getFocusedLabel(services)).toBe('New character, 2 of 5');
});
