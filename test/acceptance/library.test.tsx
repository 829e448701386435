import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import * as toggleModule from '../../src/components/ui/Toggle';
import type { LearnerState } from '../../src/domain/learnerState';
import {
  buildLesson,
  buildProgressById,
  buildState,
  joinIds,
  YESTERDAY,
} from '../support/builders';
import { getListedIds, pressRadio, pressSwitch, typeQuery } from '../support/library';
import {
  advanceTime,
  createFakeServices,
  launchApp,
  openTab,
  pressButton,
  readStored,
  renderApp,
} from '../support/renderApp';

async function openLibrary(state: LearnerState = buildState()) {
  const services = await renderApp(state);
  await openTab('Library');
  return services;
}

describe('a row', () => {
  it('shows the pinyin, meaning and stage of a traced character', async () => {
    await openLibrary(buildState({ progress: buildProgressById('日') }));

    expect(screen.getByRole('button', { name: '日, rì, sun; day, Practicing' })).toHaveTextContent(
      'rìsun; dayPracticing',
    );
  });

  it('masks an untraced character in its text and its label', async () => {
    await openLibrary();

    expect(
      screen.getByRole('button', { name: '日, 4 strokes, Trace to unlock, New' }),
    ).toHaveTextContent('4 strokesTrace to unlockNew');
  });

  it('masks a character with a pending check', async () => {
    const pendingChecks = [{ charId: '日', options: ['日', '山', '水'], assisted: false }];
    const lesson = buildLesson('日', { reviewIds: '日', pendingChecks });

    await openLibrary(buildState({ progress: buildProgressById('日'), lesson }));

    expect(
      screen.getByRole('button', { name: '日, 4 strokes, Answer to unlock, Practicing' }),
    ).toHaveTextContent('4 strokesAnswer to unlockPracticing');
  });

  it('shows "Needs review" after an incorrect answer', async () => {
    const progress = buildProgressById('日', { lastMissedDate: YESTERDAY });

    await openLibrary(buildState({ progress }));

    expect(
      screen.getByRole('button', { name: '日, rì, sun; day, Needs review' }),
    ).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each(['ri', 'rì', ' RI ', 'ri4', '日', 'sun'])('lists 日 first for "%s"', async (query) => {
    await openLibrary();

    await typeQuery(query);

    expect(getListedIds()[0]).toBe('日');
  });

  it('keeps an untraced result masked', async () => {
    await openLibrary();

    await typeQuery('sun');

    expect(screen.queryByText('sun; day')).toBeNull();
  });

  it('says when no character matches', async () => {
    await openLibrary();

    await typeQuery('qqqqqq');

    expect(screen.getByRole('heading', { name: 'No characters match' })).toBeOnTheScreen();
  });

  it('announces the result count once after consecutive keystrokes', async () => {
    const services = await openLibrary();

    fireEvent.changeText(screen.getByLabelText('Search characters'), '生');
    await advanceTime(100);
    await typeQuery('生日');

    expect(services.accessibility.announcements).toEqual(['2 characters']);
  });

  it('restores the full list on Clear search', async () => {
    await openLibrary();
    await typeQuery('山');

    await pressButton('Clear search');

    expect(getListedIds()).toMatch(/^一人日大山/);
  });

  it('limits the query to 100 characters', async () => {
    await openLibrary();

    expect(screen.getByLabelText('Search characters')).toHaveProp('maxLength', 100);
  });

  it('hides the chips while the keyboard is open and the text is large', async () => {
    const services = createFakeServices(buildState());
    services.accessibility.updateSettings({ fontScale: 2 });
    await launchApp(services);
    await openTab('Library');

    await act(async () => {
      const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
    });

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.getByLabelText('Search characters')).toBeOnTheScreen();
  });
});

describe('the chips', () => {
  const progress = {
    ...buildProgressById('人', { stage: 'introduced' }),
    ...buildProgressById('大山'),
    ...buildProgressById('水', { lastMissedDate: YESTERDAY }),
  };

  it.each([
    ['Introduced', '人'],
    ['Practicing', '大山水'],
    ['Needs review', '水'],
  ])('filter by the stage %s', async (chipName, expectedIds) => {
    await openLibrary(buildState({ progress }));

    await pressRadio(chipName);

    expect(getListedIds()).toBe(expectedIds);
  });

  it('combine a stage with a focus', async () => {
    await openLibrary(buildState({ progress }));

    await pressRadio('Practicing');
    await pressRadio('Nature');

    expect(getListedIds()).toBe('山水');
  });

  it('are reset by Clear filters, which keeps the query', async () => {
    await openLibrary();
    await pressRadio('Remembered');
    await typeQuery('山');

    await pressButton('Clear filters');

    expect(getListedIds()).toBe('山');
  });
});

describe('the include switch', () => {
  it('updates the size of the study set', async () => {
    await openLibrary();

    await pressSwitch('Include 人');

    expect(screen.getByText('299 of 300 in your study set')).toBeOnTheScreen();
  });

  it('replaces the character in today’s unfinished lesson', async () => {
    const services = await openLibrary();

    await pressSwitch('Include 人');

    expect(joinIds(readStored(services, 'lesson').items)).toBe('一二日大山');
  });

  it('includes an excluded character again', async () => {
    await openLibrary(buildState({ excludedIds: '人' }));

    await pressSwitch('Include 人');

    expect(screen.getByRole('switch', { name: 'Include 人' })).toBeChecked();
  });

  it('renders only its own row', async () => {
    const renderSpy = jest.spyOn(toggleModule, 'Toggle');
    await openLibrary();
    renderSpy.mockClear();

    await pressSwitch('Include 人');

    expect(renderSpy.mock.calls.map(([{ label }]) => label)).toEqual(['Include 人']);
  });
});
