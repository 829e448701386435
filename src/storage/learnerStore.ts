import type { Character } from '../domain/character';
import type { LearnerAction, RandomSource, TransitionContext } from '../domain/learnerAction';
import type { LearnerState } from '../domain/learnerState';
import { toLocalDate } from '../domain/localDate';
import { applyAction } from '../domain/transitions';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { COLLECTION_NAMES, replaceCollections, type CollectionName } from './collections';
import { openLearnerRepository, type StorageProblem } from './learnerRepository';

export type { StorageProblem };

export interface LearnerStore {
  getState(): LearnerState;
  /** Returns the next state. The changed collections are written afterwards. */
  dispatch(action: LearnerAction): LearnerState;
  /** `listener` is called after the state or the storage problem changes. */
  subscribe(listener: () => void): () => void;
  getStorageProblem(): StorageProblem | null;
  /** Repeats failed reads, then resolves when all pending writes have been attempted. */
  retryStorage(): Promise<void>;
  /** Clears 'dataDamaged'. The other problems last until their cause ends. */
  dismissStorageProblem(): void;
}

interface LearnerStoreOptions {
  storage: KeyValueStorage;
  characters: readonly Character[];
  getNow(): Date;
  random: RandomSource;
}

const RESET_NAMES: readonly CollectionName[] = ['progress', 'lesson', 'attempts', 'rounds'];

/** A replay would draw other questions, and apply the answers to those. */
const UNREPLAYABLE_TYPES: readonly LearnerAction['type'][] = [
  'startRound',
  'requestRoundHint',
  'answerRoundQuestion',
];

/** Loads the learner state. Never rejects: failures are reported by `getStorageProblem`. */
export async function openLearnerStore({
  storage,
  characters,
  getNow,
  random,
}: LearnerStoreOptions): Promise<LearnerStore> {
  const repository = await openLearnerRepository(storage, characters, () => publish(state));
  const listeners = new Set<() => void>();
  /** The actions dispatched since launch, recorded while any collection is locked. */
  const actionLog: { action: LearnerAction; context: TransitionContext }[] = [];
  let state = repository.getLoadedState();
  let problem = repository.getProblem();

  function publish(nextState: LearnerState): void {
    const nextProblem = repository.getProblem();
    if (nextState === state && nextProblem === problem) return;
    state = nextState;
    problem = nextProblem;
    for (const listener of listeners) listener();
  }

  function dispatch(action: LearnerAction): LearnerState {
    const now = getNow();
    const context = { characters, random, today: toLocalDate(now), timestamp: now.toISOString() };
    const nextState = applyAction(state, action, context);

    if (repository.getLockedNames().length > 0 && !UNREPLAYABLE_TYPES.includes(action.type)) {
      actionLog.push({ action, context });
    }
    if (action.type === 'resetProgress') {
      repository.remove(RESET_NAMES);
      repository.save(nextState, ['lesson']);
    } else {
      const changedNames = COLLECTION_NAMES.filter((name) => nextState[name] !== state[name]);
      repository.save(nextState, changedNames);
    }
    publish(nextState);
    return nextState;
  }

  /** Rebuilds collections from their stored values and the actions dispatched since launch. */
  function restoreCollections(names: readonly CollectionName[]): void {
    if (names.length === 0) return publish(state);
    const loadedState = repository.getLoadedState();
    const replayedState = actionLog.reduce(
      (previousState, { action, context }) => applyAction(previousState, action, context),
      loadedState,
    );
    const changedNames = names.filter((name) => replayedState[name] !== loadedState[name]);
    repository.save(replayedState, changedNames);
    publish(replaceCollections(state, replayedState, names));
  }

  return {
    getState: () => state,
    dispatch,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getStorageProblem: () => problem,
    async retryStorage() {
      await repository.reload(restoreCollections);
      await repository.flush();
    },
    dismissStorageProblem() {
      repository.dismissDamage();
      publish(state);
    },
  };
}
