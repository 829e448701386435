import type { KeyValuePair, KeyValueStorage } from '../../src/services/keyValueStorage';

/** `true` rejects every key, `false` none, and an array the listed keys. */
type RejectedKeys = boolean | readonly string[];

export interface FakeStorage extends KeyValueStorage {
  /** The stored values, which are accessible regardless of the switches. */
  readonly values: Map<string, string>;
  rejectReads: RejectedKeys;
  /** Applies to removals too. A rejected call changes nothing, as on Android. */
  rejectWrites: RejectedKeys;
}

function throwIfRejected(rejectedKeys: RejectedKeys, keys: readonly string[]): void {
  const isRejected =
    typeof rejectedKeys === 'boolean'
      ? rejectedKeys
      : keys.some((key) => rejectedKeys.includes(key));
  if (isRejected) throw new Error(`Fake storage rejected access to keys [${keys.join(', ')}]`);
}

export function createFakeStorage(initialValues: Iterable<KeyValuePair> = []): FakeStorage {
  const values = new Map(initialValues);
  const storage: FakeStorage = {
    values,
    rejectReads: false,
    rejectWrites: false,
    async getAllKeys() {
      throwIfRejected(storage.rejectReads, []);
      return [...values.keys()];
    },
    async getItem(key) {
      throwIfRejected(storage.rejectReads, [key]);
      return values.get(key) ?? null;
    },
    async multiSet(pairs) {
      const keys = pairs.map(([key]) => key);
      throwIfRejected(storage.rejectWrites, keys);
      for (const [key, value] of pairs) values.set(key, value);
    },
    async multiRemove(keys) {
      throwIfRejected(storage.rejectWrites, keys);
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
