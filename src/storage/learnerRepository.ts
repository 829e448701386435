import type { Character } from '../domain/character';
import { INITIAL_LEARNER_STATE, type LearnerState } from '../domain/learnerState';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { COLLECTION_NAMES, replaceCollections, type CollectionName } from './collections';
import { readCollection, type ReadProblem, type ReadResult } from './readCollection';
import { serializeCollection } from './serializeCollection';
import { filterRecords, restoreUnknownRecords } from './unknownCharacters';
import { createWriteQueue } from './writeQueue';

export type StorageProblem = ReadProblem | 'writeFailed' | 'dataDamaged';

export interface LearnerRepository {
  /** The state as it was read, with defaults for the collections that are unreadable. */
  getLoadedState(): LearnerState;
  /** Collections that `save` skips, because their values in memory stand in for stored ones. */
  getLockedNames(): CollectionName[];
  /** Reads the unreadable collections again. `onLoad` runs in the same tick as the unlocking. */
  reload(onLoad: (unlockedNames: CollectionName[]) => void): Promise<void>;
  save(state: LearnerState, names: readonly CollectionName[]): void;
  /** Also applies to unreadable collections, which are empty and writable afterwards. */
  remove(names: readonly CollectionName[]): void;
  flush(): Promise<void>;
  /** The most severe current problem. */
  getProblem(): StorageProblem | null;
  dismissDamage(): void;
}

interface CollectionRead {
  name: CollectionName;
  result: ReadResult;
}

/** A lesson or round that is built or repaired from defaults must not replace the stored one. */
const SOURCE_NAMES: Partial<Record<CollectionName, readonly CollectionName[]>> = {
  lesson: ['progress', 'studySet', 'settings'],
  rounds: ['progress', 'studySet'],
};

/** While settings are unreadable, the learner practises with defaults and skips the first run. */
const UNREAD_STATE: LearnerState = {
  ...INITIAL_LEARNER_STATE,
  settings: { ...INITIAL_LEARNER_STATE.settings, onboarded: true },
};

export async function openLearnerRepository(
  storage: KeyValueStorage,
  characters: readonly Character[],
  onBatchEnd: () => void,
): Promise<LearnerRepository> {
  const knownIds = new Set(characters.map(({ id }) => id));
  const isKnownId = (charId: string): boolean => knownIds.has(charId);
  const readProblems = new Map<CollectionName, ReadProblem>(
    COLLECTION_NAMES.map((name) => [name, 'readFailed']),
  );
  let storedState = UNREAD_STATE;
  let hasWriteFailed = false;
  let hasDamage = false;

  const queue = createWriteQueue(storage, (hasFailed) => {
    hasWriteFailed = hasFailed;
    onBatchEnd();
  });

  function getLockedNames(): CollectionName[] {
    // On iOS, a write of any key would persist the removal of a key whose file failed to read.
    if (readProblems.get('progress') === 'readFailed') return [...COLLECTION_NAMES];

    const isUnreadable = (name: CollectionName): boolean => readProblems.has(name);
    return COLLECTION_NAMES.filter(
      (name) => isUnreadable(name) || SOURCE_NAMES[name]?.some(isUnreadable),
    );
  }

  function readUnloaded(expectedKeys: readonly string[]): Promise<CollectionRead[]> {
    return Promise.all(
      [...readProblems.keys()].map(async (name) => ({
        name,
        result: await readCollection(name, { storage, isKnownId, expectedKeys }),
      })),
    );
  }

  function applyReads(reads: readonly CollectionRead[]): void {
    // A removal or a concurrent reload may have resolved a collection during the read.
    for (const { name, result } of reads.filter((read) => readProblems.has(read.name))) {
      if (typeof result === 'string') {
        readProblems.set(name, result);
        continue;
      }
      readProblems.delete(name);
      storedState = { ...storedState, [name]: result.value };
      if (result.damagedValue !== null) {
        const salvagedState = storedState;
        hasDamage = true;
        queue.backUp(name, result.damagedValue);
        queue.write(name, () => serializeCollection(salvagedState, name));
      }
    }
  }

  const [keysAtLaunch, reads] = await Promise.all([
    storage.getAllKeys().catch(() => []),
    readUnloaded([]),
  ]);
  applyReads(reads);

  return {
    getLoadedState: () => filterRecords(storedState, isKnownId),
    getLockedNames,
    async reload(onLoad) {
      const newReads = await readUnloaded(keysAtLaunch);
      const lockedNames = getLockedNames();
      applyReads(newReads);
      onLoad(lockedNames.filter((name) => !getLockedNames().includes(name)));
    },
    save(state, names) {
      const lockedNames = getLockedNames();
      for (const name of names.filter((candidate) => !lockedNames.includes(candidate))) {
        queue.write(name, () =>
          serializeCollection(restoreUnknownRecords(state, storedState, isKnownId), name),
        );
      }
    },
    remove(names) {
      for (const name of names) readProblems.delete(name);
      storedState = replaceCollections(storedState, INITIAL_LEARNER_STATE, names);
      queue.remove(names);
    },
    flush: queue.flush,
    getProblem() {
      const problems = [...readProblems.values()];
      if (problems.includes('readFailed')) return 'readFailed';
      if (problems.includes('newerVersion')) return 'newerVersion';
      if (hasWriteFailed) return 'writeFailed';
      return hasDamage ? 'dataDamaged' : null;
    },
    dismissDamage() {
      hasDamage = false;
    },
  };
}
