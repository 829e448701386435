import * as fc from 'fast-check';

import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { INITIAL_LEARNER_STATE } from '../../src/domain/learnerState';
import { findUnfinishedRound } from '../../src/domain/round';
import { COLLECTION_NAMES, getCorruptKey, getStorageKey } from '../../src/storage/collections';
import { generateSessionActions, playSession, recordTerminations } from './sessionTestUtils';
import { createEnvelope, openStore } from './storeTestUtils';

const UNKNOWN_ID = '翰';
const nameArbitrary = fc.constantFrom(...COLLECTION_NAMES);
const keysArbitrary = fc.subarray(COLLECTION_NAMES.map(getStorageKey), { minLength: 1 });

let terminations;

beforeAll(async () => {
  terminations = (await Promise.all(['onboarded', 'inProgress'].map(recordTerminations))).flat();
});

async function loadState(storage) {
  return (await openStore(storage)).getState();
}

/** Runs `checkFault` on 200 seeded pairs of a terminated session's storage and a fault. */
function assertForFaults(faultArbitrary, checkFault) {
  const property = fc.asyncProperty(
    fc.nat(terminations.length - 1),
    faultArbitrary,
    (index, fault) => checkFault(createFakeStorage(terminations[index].values), fault),
  );
  return fc.assert(property, { seed: 7, numRuns: 200 });
}

describe('termination during any write of a lesson and a round', () => {
  it('leaves each collection as it was before or after that write', async () => {
    expect(terminations.length).toBeGreaterThan(100);
    for (const { values, previousState, nextState } of terminations) {
      const store = await openStore(createFakeStorage(values));

      expect(store.getStorageProblem()).toBeNull();
      for (const name of COLLECTION_NAMES) {
        expect([previousState[name], nextState[name]]).toContainEqual(store.getState()[name]);
      }
    }
  });

  it('leaves a lesson and a round that can be finished', async () => {
    for (const { values } of terminations) {
      const store = await openStore(createFakeStorage(values));

      await playSession(store);

      const { lesson, rounds } = store.getState();
      expect(lesson.items.map(({ done }) => done)).toEqual([true, true, true, true, true]);
      expect(rounds.at(-1).finished).toBe(true);
    }
  });
});

describe('a fault after a termination', () => {
  it('keeps each unreadable value, and its unaided days after a successful retry', () =>
    assertForFaults(keysArbitrary, async (storage, keys) => {
      const { progress } = await loadState(storage);
      const rawValues = keys.map((key) => storage.values.get(key));
      storage.rejectReads = keys;
      const store = await openStore(storage);

      await playSession(store);
      expect(keys.map((key) => storage.values.get(key))).toEqual(rawValues);

      storage.rejectReads = false;
      await store.retryStorage();
      const state = await loadState(storage);
      expect(state).toEqual(store.getState());
      for (const { charId, unaidedCorrectDays } of Object.values(progress)) {
        expect(state.progress[charId].unaidedCorrectDays).toEqual(
          expect.arrayContaining(unaidedCorrectDays),
        );
      }
    }));

  it('stores everything once rejected writes succeed again', () =>
    assertForFaults(fc.infiniteStream(fc.option(keysArbitrary)), async (storage, keysByAction) => {
      const store = await openStore(storage);
      for (const action of generateSessionActions(store)) {
        storage.rejectWrites = keysByAction.next().value ?? false;
        store.dispatch(action);
        await store.retryStorage();
      }

      storage.rejectWrites = false;
      await store.retryStorage();

      expect(await loadState(storage)).toEqual(store.getState());
    }));

  it('loses only a truncated collection, and keeps its raw value', () =>
    assertForFaults(fc.tuple(nameArbitrary, fc.nat()), async (storage, [name, offset]) => {
      const intactState = await loadState(storage);
      const rawValue = storage.values.get(getStorageKey(name));
      const truncatedValue = rawValue.slice(0, offset % rawValue.length);
      storage.values.set(getStorageKey(name), truncatedValue);

      const store = await openStore(storage);
      expect(store.getState()).toEqual({ ...intactState, [name]: INITIAL_LEARNER_STATE[name] });

      await playSession(store);
      expect(storage.values.get(getCorruptKey(name))).toBe(truncatedValue);
    }));

  it('keeps an unknown character id in storage and out of what the screens show', () =>
    assertForFaults(fc.tuple(nameArbitrary, fc.nat()), async (storage, [name, offset]) => {
      const rawValue = storage.values.get(getStorageKey(name));
      const ids = rawValue.match(/\p{Script=Han}/gu);
      fc.pre(ids !== null);
      storage.values.set(
        getStorageKey(name),
        rawValue.replaceAll(ids[offset % ids.length], UNKNOWN_ID),
      );

      const store = await openStore(storage);
      const { progress, studySet, lesson, rounds } = store.getState();
      const shownRecords = [progress, studySet, lesson, findUnfinishedRound(rounds)];
      expect(JSON.stringify(shownRecords)).not.toContain(UNKNOWN_ID);

      await playSession(store);
      expect([...storage.values.values()].join()).toContain(UNKNOWN_ID);
    }));

  it('keeps a value with a newer version', () =>
    assertForFaults(fc.tuple(nameArbitrary, fc.jsonValue()), async (storage, [name, data]) => {
      const rawValue = createEnvelope(data, 2);
      storage.values.set(getStorageKey(name), rawValue);

      await playSession(await openStore(storage));

      expect(storage.values.get(getStorageKey(name))).toBe(rawValue);
    }));
});
