import type { LearnerState } from '../domain/learnerState';

export type CollectionName = keyof LearnerState;

/** In write order. Progress is first because the other collections cannot restore it. */
export const COLLECTION_NAMES: readonly CollectionName[] = [
  'progress',
  'studySet',
  'lesson',
  'attempts',
  'rounds',
  'settings',
];

export const FORMAT_VERSION = 1;

export function getStorageKey(name: CollectionName): string {
  return `inkday.${name}`;
}

/** The key that holds the raw copy of a damaged value. */
export function getCorruptKey(name: CollectionName): string {
  return `${getStorageKey(name)}.corrupt`;
}

/** Returns `target` with the collections in `names` taken from `source`. */
export function replaceCollections(
  target: LearnerState,
  source: LearnerState,
  names: readonly CollectionName[],
): LearnerState {
  return names.reduce((state, name) => ({ ...state, [name]: source[name] }), target);
}
