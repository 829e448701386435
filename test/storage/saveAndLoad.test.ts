import * as fc from 'fast-check';

import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createSeededRandom } from '../../dev/simulation';
import { parseLocalDate } from '../../src/domain/localDate';
import { actionSequenceArbitrary, runActionSequence } from '../support/actionSequences';
import { openStore } from './storeTestUtils';

/** Dispatches the actions of `sequence` to a store, and writes after every `batchSize` actions. */
async function dispatchSequence(storage, sequence, batchSize) {
  const transitions = runActionSequence(sequence);
  let today;
  const store = await openStore(storage, {
    characters: transitions[0].context.characters,
    getNow: () => parseLocalDate(today),
    random: createSeededRandom(sequence.seed),
  });
  for (const [index, { action, context }] of transitions.entries()) {
    today = context.today;
    store.dispatch(action);
    if (index % batchSize === 0) await store.retryStorage();
  }
  await store.retryStorage();
  return store.getState();
}

it('loads the state of any action sequence unchanged', async () => {
  const batchSizeArbitrary = fc.integer({ min: 1, max: 10 });
  await fc.assert(
    fc.asyncProperty(actionSequenceArbitrary, batchSizeArbitrary, async (sequence, batchSize) => {
      const storage = createFakeStorage();
      const savedState = await dispatchSequence(storage, sequence, batchSize);

      const store = await openStore(storage);

      expect(store.getStorageProblem()).toBeNull();
      expect(store.getState()).toEqual(savedState);
    }),
    { seed: 3, numRuns: 100 },
  );
});
