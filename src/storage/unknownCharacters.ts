import type { LearnerState } from '../domain/learnerState';

// Progress and study set records of characters outside the catalogue stay in storage, for a
// release that has them, and out of the state, where they would be counted.

type IdPredicate = (charId: string) => boolean;

/** Keeps the progress records and study set entries whose `charId` satisfies `predicate`. */
export function filterRecords(state: LearnerState, predicate: IdPredicate): LearnerState {
  const progressEntries = Object.entries(state.progress).filter(([charId]) => predicate(charId));
  const entries = state.studySet.entries.filter(({ charId }) => predicate(charId));
  return {
    ...state,
    progress: Object.fromEntries(progressEntries),
    studySet: { ...state.studySet, entries },
  };
}

/** Returns `state` with the records of `storedState` whose characters are unknown. */
export function restoreUnknownRecords(
  state: LearnerState,
  storedState: LearnerState,
  isKnownId: IdPredicate,
): LearnerState {
  const { progress, studySet } = filterRecords(storedState, (charId) => !isKnownId(charId));
  return {
    ...state,
    progress: { ...state.progress, ...progress },
    studySet: { ...state.studySet, entries: [...state.studySet.entries, ...studySet.entries] },
  };
}
