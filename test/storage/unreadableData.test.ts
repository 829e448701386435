import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { COLLECTION_NAMES } from '../../src/storage/collections';
import {
  createEnvelope,
  createFixtureStorage,
  getFixtureData,
  getStoredData,
  openStore,
  waitForWrites,
} from './storeTestUtils';

const TRACE_ACTION = { type: 'completeTrace', charId: '山' };

/** Together, these change all six collections. */
const SESSION_ACTIONS = [
  { type: 'openDay' },
  TRACE_ACTION,
  { type: 'completeTrace', charId: '人' },
  { type: 'completeTrace', charId: '人' },
  { type: 'answerCheck', charId: '人', chosenId: '人' },
  { type: 'setIncluded', charId: '大', included: false },
  { type: 'startRound' },
  { type: 'updateSettings', changes: { level: 3 } },
];

/** Opens the store while reads of `rejectedKeys` fail. Later reads succeed. */
async function openWithRejectedReads(rejectedKeys, storage = createFixtureStorage()) {
  storage.rejectReads = rejectedKeys;
  const store = await openStore(storage);
  storage.rejectReads = false;
  return { store, storage };
}

async function dispatchAll(store, actions) {
  actions.forEach(store.dispatch);
  await waitForWrites();
}

describe('a rejected read', () => {
  it('starts that collection empty and is reported', async () => {
    const { store } = await openWithRejectedReads(['inkday.progress']);

    expect(store.getState().progress).toEqual({});
    expect(store.getStorageProblem()).toBe('readFailed');
  });

  it('cannot be dismissed', async () => {
    const { store } = await openWithRejectedReads(['inkday.progress']);

    store.dismissStorageProblem();

    expect(store.getStorageProblem()).toBe('readFailed');
  });

  it.each(COLLECTION_NAMES)('prevents writes of %s', async (name) => {
    const { store, storage } = await openWithRejectedReads([`inkday.${name}`]);

    await dispatchAll(store, SESSION_ACTIONS);

    expect(getStoredData(storage, name)).toEqual(getFixtureData(name));
  });

  it('of progress leaves everything intact for the next launch after a trace', async () => {
    const { store, storage } = await openWithRejectedReads(['inkday.progress']);

    await dispatchAll(store, [{ type: 'openDay' }, TRACE_ACTION]);

    expect(storage.values).toEqual(createFixtureStorage().values);
  });

  it.each(['progress', 'studySet', 'settings'])(
    'of %s prevents writes of the lesson',
    async (name) => {
      const { store, storage } = await openWithRejectedReads([`inkday.${name}`]);

      await dispatchAll(store, SESSION_ACTIONS);

      expect(getStoredData(storage, 'lesson')).toEqual(getFixtureData('lesson'));
    },
  );

  it('of progress prevents writes of every other collection', async () => {
    const { store, storage } = await openWithRejectedReads(['inkday.progress']);

    await dispatchAll(store, SESSION_ACTIONS);

    expect(storage.values).toEqual(createFixtureStorage().values);
  });

  it('of attempts lets progress be saved', async () => {
    const { store, storage } = await openWithRejectedReads(['inkday.attempts']);

    await dispatchAll(store, [TRACE_ACTION]);

    expect((await openStore(storage)).getState().progress['山'].traced).toBe(true);
  });

  it('of settings skips the first run and allows a lesson', async () => {
    const { store } = await openWithRejectedReads(true);

    const { settings, lesson } = store.dispatch({ type: 'openDay' });

    expect(settings.onboarded).toBe(true);
    expect(lesson.items).toHaveLength(5);
  });

  it('is resolved by a reset of that collection', async () => {
    const { store, storage } = await openWithRejectedReads(['inkday.progress']);

    await dispatchAll(store, [{ type: 'resetProgress' }, TRACE_ACTION]);

    expect(store.getStorageProblem()).toBeNull();
    expect(getStoredData(storage, 'progress')).toMatchObject([{ charId: '山' }]);
  });
});

describe('a newer version', () => {
  it('is reported and left unchanged', async () => {
    const rawValue = createEnvelope({ format: 'unknown' }, 2);
    const storage = createFixtureStorage({ 'inkday.progress': rawValue });
    const store = await openStore(storage);

    await dispatchAll(store, SESSION_ACTIONS);
    await store.retryStorage();

    expect(store.getStorageProblem()).toBe('newerVersion');
    expect(storage.values.get('inkday.progress')).toBe(rawValue);
  });
});

describe('retryStorage', () => {
  it.each(COLLECTION_NAMES)('restores the stored state after %s was unreadable', async (name) => {
    const intactState = (await openStore(createFixtureStorage())).getState();
    const { store } = await openWithRejectedReads([`inkday.${name}`]);
    store.dispatch({ type: 'openDay' });

    await store.retryStorage();

    expect(store.getStorageProblem()).toBeNull();
    expect(store.getState()).toEqual(intactState);
  });

  it('stores the earlier progress together with a trace made meanwhile', async () => {
    const { store, storage } = await openWithRejectedReads(true);
    store.dispatch(TRACE_ACTION);

    await store.retryStorage();

    expect(getStoredData(storage, 'progress')).toMatchObject([
      ...getFixtureData('progress').slice(0, 4),
      { charId: '山', stage: 'introduced' },
    ]);
  });

  it('applies a setting changed meanwhile to the stored settings', async () => {
    const { store, storage } = await openWithRejectedReads(['inkday.settings']);
    store.dispatch({ type: 'updateSettings', changes: { level: 3 } });

    await store.retryStorage();

    expect(getStoredData(storage, 'settings')).toEqual({ ...getFixtureData('settings'), level: 3 });
  });

  it('does not apply answers from a temporary round to the stored round', async () => {
    const { store } = await openWithRejectedReads(['inkday.rounds']);
    store.dispatch({ type: 'answerRoundQuestion', roundId: 4, questionIndex: 0, chosenId: '人' });

    await store.retryStorage();

    expect(store.getState().rounds).toEqual(getFixtureData('rounds'));
  });

  it('replays an action once when two retries overlap', async () => {
    const { store } = await openWithRejectedReads(true);
    store.dispatch(TRACE_ACTION);

    await Promise.all([store.retryStorage(), store.retryStorage()]);

    expect(store.getState().progress['山'].stage).toBe('introduced');
  });

  it('does not restore progress that was reset during the read', async () => {
    const { store } = await openWithRejectedReads(['inkday.progress']);

    const retry = store.retryStorage();
    store.dispatch({ type: 'resetProgress' });
    await retry;

    expect(store.getState().progress).toEqual({});
  });

  it('leads to the first run when storage turns out to be empty', async () => {
    const { store } = await openWithRejectedReads(true, createFakeStorage());
    store.dispatch({ type: 'openDay' });

    await store.retryStorage();

    expect(store.getState()).toMatchObject({ lesson: null, settings: { onboarded: false } });
  });

  it('does not accept a missing value for a key that existed at launch', async () => {
    const { store, storage } = await openWithRejectedReads(['inkday.progress']);
    jest.spyOn(storage, 'getItem').mockResolvedValue(null);
    store.dispatch(TRACE_ACTION);

    await store.retryStorage();

    expect(store.getStorageProblem()).toBe('readFailed');
    expect(getStoredData(storage, 'progress')).toEqual(getFixtureData('progress'));
  });
});
