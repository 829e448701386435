import type { LearnerState } from '../src/domain/learnerState';
import type { KeyValuePair } from '../src/services/keyValueStorage';
import { COLLECTION_NAMES } from '../src/storage/collections';
import { serializeCollection } from '../src/storage/serializeCollection';

/** Returns the stored form of every collection, for seeding a storage. */
export function serializeLearnerState(state: LearnerState): KeyValuePair[] {
  return COLLECTION_NAMES.map((name) => serializeCollection(state, name));
}
