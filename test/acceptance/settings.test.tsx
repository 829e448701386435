import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import type { LearnerState } from '../../src/domain/learnerState';
import { buildState, TODAY } from '../support/builders';
import { pressRadio } from '../support/library';
import {
  advanceTime,
  openTab,
  pressButton,
  readStored,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function openSettings(state: LearnerState = buildState()) {
  const services = await renderApp(state);
  await openTab('Settings');
  return services;
}

/** A native picker has no children in Jest, so its options are read from its props. */
async function openPicker(label: string) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}, `));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  const optionLabels: string[] = picker.props.children.map(({ props }) => props.label);
  return { picker, optionLabels };
}

async function selectOption(label: string, optionLabel: string) {
  const { picker, optionLabels } = await openPicker(label);
  const optionIndex = optionLabels.indexOf(optionLabel);
  fireEvent(picker, 'valueChange', picker.props.children[optionIndex].props.value, optionIndex);
  await advanceTime();
}

describe('study choices', () => {
  it('says what each level holds', async () => {
    await openSettings();

    expect((await openPicker('Level')).optionLabels).toEqual([
      'Beginner · 1 to 5 strokes',
      'Intermediate · 6 to 8 strokes',
      'Advanced · 9 or more strokes',
    ]);
  });

  it('stores the level', async () => {
    const services = await openSettings();

    await selectOption('Level', 'Advanced · 9 or more strokes');

    expect(readStored(services, 'settings').level).toBe(3);
  });

  it('stores the focus', async () => {
    const services = await openSettings();

    await selectOption('Focus', 'Nature');

    expect(readStored(services, 'settings').focus).toBe('nature');
  });

  it('leaves today’s lesson unchanged', async () => {
    const services = await openSettings();
    const expectedLesson = readStored(services, 'lesson');

    await selectOption('Focus', 'Nature');

    expect(readStored(services, 'lesson')).toEqual(expectedLesson);
  });

  it('keeps the guide style after a restart', async () => {
    const services = await openSettings();
    await pressButton('Guide style, Full guides');
    await pressRadio('Light hints');

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByRole('button', { name: 'Guide style, Light hints' })).toBeOnTheScreen();
  });
});

describe('Reset progress', () => {
  async function openConfirmation() {
    const services = await openSettings(SAMPLE_LEARNERS.inProgress(TODAY));
    const valuesBefore = new Map(services.storage.values);
    await pressButton('Reset progress');
    return { services, valuesBefore };
  }

  it('says what goes and what stays', async () => {
    await openConfirmation();

    expect(screen.getByText(/stage and review dates.*cannot be undone/)).toBeOnTheScreen();
    expect(screen.getByText(/Your settings.*your study set/)).toBeOnTheScreen();
  });

  it('removes the progress, attempts and rounds', async () => {
    const { services } = await openConfirmation();

    await pressButton('Erase my progress');

    expect([...services.storage.values.keys()].sort()).toEqual([
      'inkday.lesson',
      'inkday.settings',
      'inkday.studySet',
    ]);
  });

  it.each(['inkday.settings', 'inkday.studySet'])('keeps %s', async (key) => {
    const { services, valuesBefore } = await openConfirmation();

    await pressButton('Erase my progress');

    expect(services.storage.values.get(key)).toBe(valuesBefore.get(key));
  });

  it('opens Today on a lesson of five new characters', async () => {
    const { services } = await openConfirmation();

    await pressButton('Erase my progress');

    expect(screen.getByText('0/5')).toBeOnTheScreen();
    expect(readStored(services, 'lesson').items.map(({ kind }) => kind)).toEqual(
      Array(5).fill('new'),
    );
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the Android back button', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ])('closes and changes nothing on %s', async (_title, dismiss) => {
    const { services, valuesBefore } = await openConfirmation();

    await dismiss();
    await advanceTime();

    expect(screen.queryByText('Reset progress?')).toBeNull();
    expect(services.storage.values).toEqual(valuesBefore);
  });
});

describe('Credits & licences', () => {
  it('lists the four categories', async () => {
    await openSettings();

    await pressButton('Credits & licences');

    for (const name of ['Stroke data', 'Fonts', 'Icons', 'Libraries']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('opens the licence text of the stroke data', async () => {
    await openSettings();
    await pressButton('Credits & licences');

    await pressButton('Make Me a Hanzi, Arphic Public License');

    expect(screen.getByText(/^Everyone is permitted to copy and distribute/)).toBeOnTheScreen();
  });
});

describe('About', () => {
  it.each([
    ['the version', 'Version 1.2.3'],
    ['the levels', /^1 to 5 strokes/],
    ['the stages', /without a hint on 3 different days/],
    ['where progress is stored', /does not move to a new device/],
  ])('states %s', async (_title, expectedText) => {
    await openSettings();

    await pressButton('About');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
