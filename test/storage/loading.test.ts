import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { serializeLearnerState } from '../../dev/serializeLearnerState';
import { INITIAL_LEARNER_STATE } from '../../src/domain/learnerState';
import { COLLECTION_NAMES } from '../../src/storage/collections';
import fixture from '../fixtures/storedDataVersion1.json';
import {
  createEnvelope,
  createFixtureStorage,
  getFixtureData,
  getStoredData,
  openStore,
  waitForWrites,
} from './storeTestUtils';

async function loadCollection(name, data) {
  const storage = createFixtureStorage({ [`inkday.${name}`]: createEnvelope(data) });
  return (await openStore(storage)).getState()[name];
}

describe('valid data', () => {
  it('opens empty storage as the initial state', async () => {
    const store = await openStore(createFakeStorage());

    expect(store.getState()).toEqual(INITIAL_LEARNER_STATE);
  });

  it('opens the version 1 fixture whole', async () => {
    const store = await openStore(createFixtureStorage());

    const [one, person, sun, big, mountain] = getFixtureData('progress');
    expect(store.getStorageProblem()).toBeNull();
    expect(store.getState()).toStrictEqual({
      progress: { 一: one, 人: person, 日: sun, 大: big, 山: mountain },
      studySet: getFixtureData('studySet'),
      lesson: getFixtureData('lesson'),
      attempts: getFixtureData('attempts'),
      rounds: getFixtureData('rounds'),
      settings: getFixtureData('settings'),
    });
  });

  it('serializes to the format of the fixture', async () => {
    const store = await openStore(createFixtureStorage());

    const pairs = serializeLearnerState(store.getState());

    expect(Object.fromEntries(pairs.map(([key, value]) => [key, JSON.parse(value)]))).toEqual(
      fixture,
    );
  });

  it('writes nothing on opening', async () => {
    const storage = createFixtureStorage();
    const multiSet = jest.spyOn(storage, 'multiSet');

    await openStore(storage);
    await waitForWrites();

    expect(multiSet).not.toHaveBeenCalled();
  });
});

describe('damaged data', () => {
  it.each(COLLECTION_NAMES)('starts only %s empty when its JSON is corrupt', async (name) => {
    const intactState = (await openStore(createFixtureStorage())).getState();

    const store = await openStore(createFixtureStorage({ [`inkday.${name}`]: '{"version":1,"da' }));

    expect(store.getState()).toEqual({ ...intactState, [name]: INITIAL_LEARNER_STATE[name] });
  });

  it.each(['{"da', 'null', '[]', '{"data":[]}', '{"version":1}', '{"version":1,"data":{}}'])(
    'copies the raw value %s to the .corrupt key',
    async (rawValue) => {
      const storage = createFixtureStorage({ 'inkday.progress': rawValue });

      await openStore(storage);
      await waitForWrites();

      expect(storage.values.get('inkday.progress.corrupt')).toBe(rawValue);
    },
  );

  it('reports damage at one launch only', async () => {
    const storage = createFixtureStorage({ 'inkday.rounds': '{' });

    const firstStore = await openStore(storage);
    await waitForWrites();
    const secondStore = await openStore(storage);

    expect(firstStore.getStorageProblem()).toBe('dataDamaged');
    expect(secondStore.getStorageProblem()).toBeNull();
  });

  it('clears the damage report when it is dismissed', async () => {
    const store = await openStore(createFixtureStorage({ 'inkday.rounds': '{' }));

    store.dismissStorageProblem();

    expect(store.getStorageProblem()).toBeNull();
  });

  it.each([
    { stage: 'mastered' },
    { dueDate: '2026-02-30' },
    { unaidedCorrectDays: ['yesterday'] },
    { unaidedCorrectDays: [['2026-03-02']] },
    { intervalDays: 1.5 },
    { lapses: -1 },
  ])('keeps the progress records beside one with %j', async (changes) => {
    const [one, person] = getFixtureData('progress');

    expect(await loadCollection('progress', [{ ...one, ...changes }, person])).toEqual({
      人: person,
    });
  });

  it.each(['attempts', 'rounds'])('keeps the valid %s beside an invalid record', async (name) => {
    const [first, second] = getFixtureData(name);

    expect(await loadCollection(name, [first, null, { id: 5 }, second])).toEqual([first, second]);
  });

  it('keeps the valid study set entries beside an invalid one', async () => {
    const studySet = getFixtureData('studySet');
    const entries = [{ charId: '日' }, ...studySet.entries];

    expect(await loadCollection('studySet', { ...studySet, entries })).toEqual(studySet);
  });

  it('resets only the invalid field of the settings', async () => {
    const settings = getFixtureData('settings');

    const loadedSettings = await loadCollection('settings', { ...settings, reminderTime: '25:00' });

    expect(loadedSettings).toEqual({ ...settings, reminderTime: '19:00' });
  });

  it('lowers extraCount when an extra item is invalid', async () => {
    const lesson = getFixtureData('lesson');
    const dailyItems = lesson.items.slice(0, 2);

    const loadedLesson = await loadCollection('lesson', { ...lesson, items: [...dailyItems, 7] });

    expect(loadedLesson).toMatchObject({ items: dailyItems, extraCount: 0 });
  });

  it('discards a lesson without a valid date', async () => {
    expect(await loadCollection('lesson', { ...getFixtureData('lesson'), date: '' })).toBeNull();
  });

  it('discards an unfinished round that has no open question', async () => {
    const [finishedRound] = getFixtureData('rounds');

    expect(await loadCollection('rounds', [{ ...finishedRound, finished: false }])).toEqual([]);
  });
});

describe('unknown character ids', () => {
  const unknownProgress = { ...getFixtureData('progress')[0], charId: '翰' };

  it('leaves their progress out of the state', async () => {
    expect(await loadCollection('progress', [unknownProgress])).toEqual({});
  });

  it('keeps their progress in storage across a write', async () => {
    const storage = createFixtureStorage({ 'inkday.progress': createEnvelope([unknownProgress]) });
    const store = await openStore(storage);

    store.dispatch({ type: 'completeTrace', charId: '山' });
    await waitForWrites();

    expect(getStoredData(storage, 'progress')).toMatchObject([{ charId: '山' }, unknownProgress]);
  });

  it('keeps their study set entries in storage across a write', async () => {
    const entry = { charId: '翰', included: false, userOrder: 3 };
    const rawValue = createEnvelope({ entries: [entry], hasCustomOrder: false });
    const storage = createFixtureStorage({ 'inkday.studySet': rawValue });
    const store = await openStore(storage);

    store.dispatch({ type: 'setIncluded', charId: '山', included: false });
    await waitForWrites();

    expect(getStoredData(storage, 'studySet').entries).toMatchObject([{ charId: '山' }, entry]);
  });

  it('discards their lesson items and pending checks', async () => {
    const lesson = getFixtureData('lesson');

    const loadedLesson = await loadCollection('lesson', {
      ...lesson,
      items: [{ charId: '翰', kind: 'new', done: false }, ...lesson.items],
      pendingChecks: [{ charId: '人', options: ['人', '翰', '大'], assisted: false }],
    });

    expect(loadedLesson).toEqual({ ...lesson, pendingChecks: [] });
  });

  it('discards an unfinished round that uses one, and keeps a finished round', async () => {
    const rounds = JSON.parse(JSON.stringify(getFixtureData('rounds')).replaceAll('日', '翰'));

    expect(await loadCollection('rounds', rounds)).toEqual([rounds[0]]);
  });
});
