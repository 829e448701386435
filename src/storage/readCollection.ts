import { INITIAL_LEARNER_STATE, type LearnerState } from '../domain/learnerState';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { FORMAT_VERSION, getStorageKey, type CollectionName } from './collections';
import { parseCollection } from './parseCollection';
import { envelopeSchema } from './schemas';

export type ReadProblem = 'readFailed' | 'newerVersion';

interface LoadedCollection {
  value: LearnerState[CollectionName];
  /** The raw stored value, when any part of it is missing from `value`. */
  damagedValue: string | null;
}

export type ReadResult = LoadedCollection | ReadProblem;

interface ReadOptions {
  storage: KeyValueStorage;
  isKnownId(charId: string): boolean;
  /**
   * Keys known to hold a value. After one failed read, AsyncStorage on iOS reports the key as
   * absent until the next launch, although its file is intact.
   */
  expectedKeys: readonly string[];
}

function parseEnvelope(rawValue: string): { version: number; data?: unknown } | null {
  try {
    return envelopeSchema.parse(JSON.parse(rawValue));
  } catch {
    return null;
  }
}

export async function readCollection(
  name: CollectionName,
  { storage, isKnownId, expectedKeys }: ReadOptions,
): Promise<ReadResult> {
  const key = getStorageKey(name);
  const initialValue = INITIAL_LEARNER_STATE[name];

  let rawValue: string | null;
  try {
    rawValue = await storage.getItem(key);
  } catch {
    return 'readFailed';
  }
  if (rawValue === null) {
    return expectedKeys.includes(key) ? 'readFailed' : { value: initialValue, damagedValue: null };
  }

  const envelope = parseEnvelope(rawValue);
  if (!envelope) return { value: initialValue, damagedValue: rawValue };
  if (envelope.version > FORMAT_VERSION) return 'newerVersion';

  let isDamaged = false;
  const reportDamage = (): void => {
    isDamaged = true;
  };
  const value = parseCollection(name, envelope.data, { isKnownId, reportDamage });
  return { value, damagedValue: isDamaged ? rawValue : null };
}
