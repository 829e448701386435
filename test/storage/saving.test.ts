import { COLLECTION_NAMES } from '../../src/storage/collections';
import { createFixtureStorage, getStoredData, openStore, waitForWrites } from './storeTestUtils';

const TRACE_ACTION = { type: 'completeTrace', charId: '山' };
const ANSWER_ACTION = { type: 'answerCheck', charId: '人', chosenId: '人' };
const GUIDE_ACTION = { type: 'updateSettings', changes: { guideStyle: 'full' } };

async function openFixtureStore(rawValuesByKey) {
  const storage = createFixtureStorage(rawValuesByKey);
  return { storage, store: await openStore(storage) };
}

/** Holds the next `multiSet` until the returned function is called. */
function deferNextWrite(storage) {
  const { multiSet } = storage;
  let resolveWrite;
  const deferred = new Promise((resolve) => (resolveWrite = resolve));
  jest
    .spyOn(storage, 'multiSet')
    .mockImplementationOnce((pairs) => deferred.then(() => multiSet(pairs)));
  return resolveWrite;
}

describe('dispatch', () => {
  it('returns the next state synchronously', async () => {
    const { store } = await openFixtureStore();

    expect(store.dispatch(GUIDE_ACTION).settings.guideStyle).toBe('full');
  });

  it('notifies a subscriber of changes only', async () => {
    const { store } = await openFixtureStore();
    const listener = jest.fn();
    store.subscribe(listener);

    store.dispatch(GUIDE_ACTION);
    store.dispatch(GUIDE_ACTION);
    await waitForWrites();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not notify an unsubscribed listener', async () => {
    const { store } = await openFixtureStore();
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);

    unsubscribe();
    store.dispatch(GUIDE_ACTION);

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not write in the microtasks in which React renders', async () => {
    const { store, storage } = await openFixtureStore();
    const multiSet = jest.spyOn(storage, 'multiSet');

    store.dispatch(ANSWER_ACTION);
    await new Promise((resolve) => process.nextTick(resolve));

    expect(multiSet).not.toHaveBeenCalled();
  });

  it('writes the changed collections in one call, progress first', async () => {
    const { store, storage } = await openFixtureStore();
    const multiSet = jest.spyOn(storage, 'multiSet');

    store.dispatch(GUIDE_ACTION);
    store.dispatch(ANSWER_ACTION);
    await waitForWrites();

    expect(multiSet.mock.calls.map(([pairs]) => pairs.map(([key]) => key))).toEqual([
      ['inkday.progress', 'inkday.lesson', 'inkday.attempts', 'inkday.settings'],
    ]);
  });

  it('stores the latest state when an earlier write is slow', async () => {
    const { store, storage } = await openFixtureStore();
    const resolveWrite = deferNextWrite(storage);
    store.dispatch(TRACE_ACTION);
    await waitForWrites();

    store.dispatch(ANSWER_ACTION);
    await waitForWrites();
    resolveWrite();
    await waitForWrites();

    expect((await openStore(storage)).getState()).toEqual(store.getState());
  });
});

describe('a failed write', () => {
  async function openWithFailedWrite() {
    const { store, storage } = await openFixtureStore();
    storage.rejectWrites = true;
    store.dispatch(TRACE_ACTION);
    await waitForWrites();
    storage.rejectWrites = false;
    return { store, storage };
  }

  it('is reported', async () => {
    const { store } = await openWithFailedWrite();

    expect(store.getStorageProblem()).toBe('writeFailed');
  });

  it('is retried with the next write of another collection', async () => {
    const { store, storage } = await openWithFailedWrite();

    store.dispatch(GUIDE_ACTION);
    await waitForWrites();

    expect((await openStore(storage)).getState().progress['山'].traced).toBe(true);
  });

  it('notifies subscribers when a retry clears it', async () => {
    const { store } = await openWithFailedWrite();
    const problems = [];
    store.subscribe(() => problems.push(store.getStorageProblem()));

    await store.retryStorage();

    expect(problems).toEqual([null]);
  });

  it('of a .corrupt copy blocks that collection only', async () => {
    const { store, storage } = await openFixtureStore({ 'inkday.progress': '{"dam' });
    storage.rejectWrites = ['inkday.progress.corrupt'];

    store.dispatch(TRACE_ACTION);
    store.dispatch(GUIDE_ACTION);
    await waitForWrites();

    expect(store.getStorageProblem()).toBe('writeFailed');
    expect(storage.values.get('inkday.progress')).toBe('{"dam');
    expect(getStoredData(storage, 'settings').guideStyle).toBe('full');
  });
});

describe('resetProgress', () => {
  const RESET_ACTION = { type: 'resetProgress' };

  it('removes four keys and their .corrupt copies, then stores the new lesson', async () => {
    const copies = Object.fromEntries(
      COLLECTION_NAMES.map((name) => [`inkday.${name}.corrupt`, '{']),
    );
    const { store, storage } = await openFixtureStore({ ...copies, 'other.key': '1' });

    const { lesson } = store.dispatch(RESET_ACTION);
    await waitForWrites();

    expect([...storage.values.keys()].sort()).toEqual([
      'inkday.lesson',
      'inkday.settings',
      'inkday.settings.corrupt',
      'inkday.studySet',
      'inkday.studySet.corrupt',
      'other.key',
    ]);
    expect(getStoredData(storage, 'lesson')).toEqual(lesson);
  });

  it('applies after a write that is in flight', async () => {
    const { store, storage } = await openFixtureStore();
    const resolveWrite = deferNextWrite(storage);
    store.dispatch(ANSWER_ACTION);
    await waitForWrites();

    store.dispatch(RESET_ACTION);
    resolveWrite();
    await waitForWrites();

    expect((await openStore(storage)).getState()).toEqual(store.getState());
  });

  it('keeps later progress when a failed removal is retried', async () => {
    const { store, storage } = await openFixtureStore();
    storage.rejectWrites = true;
    store.dispatch(RESET_ACTION);
    await waitForWrites();
    storage.rejectWrites = false;

    store.dispatch(TRACE_ACTION);
    await waitForWrites();

    expect(getStoredData(storage, 'progress')).toMatchObject([{ charId: '山' }]);
    expect(storage.values.has('inkday.attempts')).toBe(false);
  });
});
