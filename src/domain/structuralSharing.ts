// Storage writes and React renders compare by reference, so an update that changes nothing has to
// return its input.

/** Returns `record` with `changes` applied, or `record` itself when every value is identical. */
export function mergeChanges<T extends object>(record: T, changes: Partial<T>): T {
  const changedEntries = Object.entries(changes).filter(
    ([key, value]) => value !== undefined && value !== record[key as keyof T],
  );
  return changedEntries.length > 0 ? { ...record, ...Object.fromEntries(changedEntries) } : record;
}

/** Returns `previous` when `next` has identical items in the same order, and otherwise `next`. */
export function reuseIfEqual<T>(previous: readonly T[], next: readonly T[]): readonly T[] {
  const isEqual =
    previous.length === next.length && previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}
