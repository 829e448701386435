import type { LearnerState } from '../domain/learnerState';
import type { KeyValuePair } from '../services/keyValueStorage';
import { FORMAT_VERSION, getStorageKey, type CollectionName } from './collections';

export function serializeCollection(state: LearnerState, name: CollectionName): KeyValuePair {
  const data = name === 'progress' ? Object.values(state.progress) : state[name];
  return [getStorageKey(name), JSON.stringify({ version: FORMAT_VERSION, data })];
}
