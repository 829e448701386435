import { screen } from '@testing-library/react-native';

import type { CharacterProgress, LearnerState } from '../../src/domain/learnerState';
import { buildLesson, buildProgressById, buildState, YESTERDAY } from '../support/builders';
import { traceCharacter } from '../support/drawing';
import { openCharacterDetail, pressSwitch } from '../support/library';
import { createFakeServices, launchApp, pressButton, renderApp } from '../support/renderApp';

const MASKED_TEXT = /rì|sun|birthday/;

function buildTracedState(overrides: Partial<CharacterProgress> = {}) {
  return buildState({ progress: buildProgressById('日', overrides) });
}

function buildPendingCheckState(charId: string) {
  const pendingChecks = [{ charId, options: [charId, '山', '水'], assisted: false }];
  return buildState({
    progress: buildProgressById('日目'),
    lesson: buildLesson(charId, { reviewIds: charId, pendingChecks }),
  });
}

async function openDetail(state: LearnerState) {
  await renderApp(state);
  await openCharacterDetail('日');
}

describe('masking', () => {
  it.each([
    ['is untraced', buildState()],
    ['has a pending check', buildPendingCheckState('日')],
  ])('hides the reading, notes and look-alikes while the character %s', async (_title, state) => {
    await openDetail(state);

    expect(screen.getByRole('img', { name: '日' })).toBeOnTheScreen();
    expect(screen.queryByText(MASKED_TEXT)).toBeNull();
    expect(screen.queryByLabelText(MASKED_TEXT)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Play pronunciation' })).toBeNull();
  });

  it('shows the reading, notes and look-alikes of a traced character', async () => {
    await openDetail(buildTracedState());

    expect(screen.getByText('rì')).toBeOnTheScreen();
    expect(screen.getByText('sun; day')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Example word: 生日/ })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /目 eye/ })).toBeOnTheScreen();
  });

  it('omits a look-alike that has a pending check', async () => {
    await openDetail(buildPendingCheckState('目'));

    expect(screen.getByRole('heading', { name: 'Easy to mix up' })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /目 eye/ })).toBeNull();
  });

  it('ends after the character is traced through Practice now', async () => {
    await openDetail(buildState());

    await pressButton('Practice now');
    await traceCharacter('日');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Practice now' })).toBeOnTheScreen();
    expect(screen.getByText('sun; day')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('shows the unaided days and the review dates', async () => {
    await openDetail(
      buildTracedState({ unaidedCorrectDays: ['2026-03-06', YESTERDAY], dueDate: '2026-03-17' }),
    );

    expect(screen.getByText('2 of 3 days')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Tue, 17 March')).toBeOnTheScreen();
  });

  it('shows an overdue review as due now', async () => {
    await openDetail(buildTracedState({ dueDate: '2026-03-01' }));

    expect(screen.getByText('Due now')).toBeOnTheScreen();
  });

  it('shows the stage as well as "Needs review"', async () => {
    await openDetail(buildTracedState({ lastMissedDate: YESTERDAY }));

    expect(screen.getByText('Needs review')).toBeOnTheScreen();
    expect(screen.getByText('Practicing')).toBeOnTheScreen();
  });
});

describe('excluding', () => {
  it('pauses the next review', async () => {
    await openDetail(buildTracedState());

    await pressSwitch('In my study set');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('shows in the Library row', async () => {
    await openDetail(buildTracedState());

    await pressSwitch('In my study set');
    await pressButton('Back');

    expect(screen.getByRole('switch', { name: 'Include 日' })).not.toBeChecked();
  });
});

describe('stroke order', () => {
  it('labels each frame with its number and direction', async () => {
    await openDetail(buildState());

    const frames = screen.getAllByRole('img', { name: /^Stroke / });

    expect(frames.map((frame) => frame.props['aria-label'])).toEqual([
      'Stroke 1 of 4, top to bottom',
      'Stroke 2 of 4, left to right, then down',
      'Stroke 3 of 4, left to right',
      'Stroke 4 of 4, left to right',
    ]);
  });

  it('plays on request', async () => {
    await openDetail(buildState());

    await pressButton('Play stroke order');

    expect(screen.getByTestId('stroke-animation')).toBeOnTheScreen();
  });

  it('offers only the static frames with reduced motion', async () => {
    const services = createFakeServices(buildState());
    services.accessibility.updateSettings({ isReduceMotionEnabled: true });
    await launchApp(services);

    await openCharacterDetail('日');

    expect(screen.getAllByRole('img', { name: /^Stroke / })).toHaveLength(4);
    expect(screen.queryByRole('button', { name: 'Play stroke order' })).toBeNull();
  });
});
