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

function runUnlessRejected<Result>(
  rejectedKeys: RejectedKeys,
  keys: readonly string[],
  operation: () => Result,
): Promise<Result> {
  const isRejected =
    typeof rejectedKeys === 'boolean'
      ? rejectedKeys
      : keys.some((key) => rejectedKeys.includes(key));
  return isRejected
    ? Promise.reject(new Error(`Fake storage rejected access to keys [${keys.join(', ')}]`))
    : Promise.resolve(operation());
}

export function createFakeStorage(initialValues: Iterable<KeyValuePair> = []): FakeStorage {
  const values = new Map(initialValues);
  const storage: FakeStorage = {
    values,
    rejectReads: false,
    rejectWrites: false,
    getAllKeys: () => runUnlessRejected(storage.rejectReads, [], () => [...values.keys()]),
    getItem: (key) => runUnlessRejected(storage.rejectReads, [key], () => values.get(key) ?? null),
    multiSet(pairs) {
      const keys = pairs.map(([key]) => key);
      return runUnlessRejected(storage.rejectWrites, keys, () =>
        pairs.forEach(([key, value]) => values.set(key, value)),
      );
    },
    multiRemove: (keys) =>
      runUnlessRejected(storage.rejectWrites, keys, () =>
        keys.forEach((key) => values.delete(key)),
      ),
  };
  return storage;
}
