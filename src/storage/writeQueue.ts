import type { KeyValuePair, KeyValueStorage } from '../services/keyValueStorage';
import { COLLECTION_NAMES, getCorruptKey, getStorageKey, type CollectionName } from './collections';

type Serializer = () => KeyValuePair;

export interface WriteQueue {
  /** Replaces any pending write of the collection. `serialize` runs when the write starts. */
  write(name: CollectionName, serialize: Serializer): void;
  /** Copies `rawValue` to the `.corrupt` key. The collection is not written until that succeeds. */
  backUp(name: CollectionName, rawValue: string): void;
  /** Removes the collections and their `.corrupt` keys, and cancels their pending writes. */
  remove(names: readonly CollectionName[]): void;
  /** Applies the pending operations without waiting for the timer. Never rejects. */
  flush(): Promise<void>;
}

/** Runs one batch at a time. An operation that fails stays pending for the next batch. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onBatchEnd: (hasFailed: boolean) => void,
): WriteQueue {
  const pendingWrites = new Map<CollectionName, Serializer>();
  const pendingBackups = new Map<CollectionName, string>();
  let pendingRemovals: readonly CollectionName[] = [];
  let lastBatch = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function applyRemovals(): Promise<void> {
    const names = pendingRemovals;
    if (names.length === 0) return;
    await storage.multiRemove(names.flatMap((name) => [getStorageKey(name), getCorruptKey(name)]));
    if (pendingRemovals === names) pendingRemovals = [];
  }

  async function applyBackup(name: CollectionName, rawValue: string): Promise<void> {
    await storage.multiSet([[getCorruptKey(name), rawValue]]);
    pendingBackups.delete(name);
  }

  async function applyWrites(writes: ReadonlyMap<CollectionName, Serializer>): Promise<void> {
    const names = COLLECTION_NAMES.filter((name) => writes.has(name) && !pendingBackups.has(name));
    if (names.length === 0) return;
    await storage.multiSet(names.map((name) => writes.get(name)!()));
    for (const name of names) {
      if (pendingWrites.get(name) === writes.get(name)) pendingWrites.delete(name);
    }
  }

  /** Returns whether every operation succeeded. */
  async function applyBatch(): Promise<boolean> {
    // Copied before the first await: a write queued during this batch may follow a newer removal.
    const writes = new Map(pendingWrites);
    const backups = [...pendingBackups];
    try {
      await applyRemovals();
      const results = await Promise.allSettled(backups.map((backup) => applyBackup(...backup)));
      await applyWrites(writes);
      return results.every(({ status }) => status === 'fulfilled');
    } catch {
      return false;
    }
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    lastBatch = lastBatch.then(applyBatch).then((hasSucceeded) => onBatchEnd(!hasSucceeded));
    return lastBatch;
  }

  /** A timer, unlike a microtask, runs after React has rendered the change. */
  function scheduleFlush(): void {
    timer ??= setTimeout(() => void flush(), 0);
  }

  return {
    write(name, serialize) {
      pendingWrites.set(name, serialize);
      scheduleFlush();
    },
    backUp(name, rawValue) {
      pendingBackups.set(name, rawValue);
      scheduleFlush();
    },
    remove(names) {
      for (const name of names) {
        pendingWrites.delete(name);
        pendingBackups.delete(name);
      }
      pendingRemovals = [...new Set([...pendingRemovals, ...names])];
      scheduleFlush();
    },
    flush,
  };
}
