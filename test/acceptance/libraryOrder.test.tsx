import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import type { LearnerState } from '../../src/domain/learnerState';
import { buildState, joinIds, TODAY, TOMORROW } from '../support/builders';
import { getListedIds, pressSwitch } from '../support/library';
import {
  advanceTime,
  openTab,
  pressButton,
  readStored,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function openEditOrder(state: LearnerState = buildState()) {
  const services = await renderApp(state);
  await openTab('Library');
  await pressButton('Edit order');
  return services;
}

function getRow(charId: string) {
  return screen.getByRole('button', { name: new RegExp(`^${charId}, `) });
}

async function performAction(charId: string, actionLabel: string) {
  const row = getRow(charId);
  const { name } = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await advanceTime();
}

describe('after an exclusion, two moves and a restart', () => {
  async function curateAndRestart() {
    const services = await renderApp(buildState());
    await openTab('Library');
    await pressSwitch('Include 人');
    await pressButton('Edit order');
    await pressButton('Move to top: 水');
    await performAction('大', 'Move up');
    services.clock.setNow(new Date(`${TOMORROW}T09:00`));
    await restartApp(services);
    return services;
  }

  it('keeps the order', async () => {
    await curateAndRestart();

    await openTab('Library');
    await pressButton('Edit order');

    expect(getListedIds()).toMatch(/^水一大日山二口/);
  });

  it('builds the next lesson in that order, without the excluded character', async () => {
    const services = await curateAndRestart();

    expect(joinIds(readStored(services, 'lesson').items)).toBe('水一大日山');
  });
});

describe('with a screen reader', () => {
  it.each([
    ['Move up', /^一日人大/],
    ['Move down', /^一人大日/],
  ])('%s moves a character by one index', async (actionLabel, expectedOrder) => {
    await openEditOrder();

    await performAction('日', actionLabel);

    expect(getListedIds()).toMatch(expectedOrder);
  });

  it('announces the new position', async () => {
    const services = await openEditOrder();

    await performAction('日', 'Move down');

    expect(services.accessibility.announcements).toEqual(['日 is now 4 of 300']);
  });

  it('offers only Move down on the first row', async () => {
    await openEditOrder();

    expect(getRow('一').props.accessibilityActions).toEqual([
      { name: 'moveDown', label: 'Move down' },
    ]);
  });

  it('labels an untraced row with its position and without its meaning', async () => {
    await openEditOrder();

    expect(getRow('日')).toHaveAccessibleName('日, 4 strokes, Trace to unlock, 3 of 300');
  });
});

it('says what to do when every character is excluded', async () => {
  await openEditOrder(SAMPLE_LEARNERS.allExcluded(TODAY));

  expect(screen.getByRole('heading', { name: 'Your study set is empty' })).toBeOnTheScreen();
});
