// Android cannot read back a stored value over about 2 MB, so both histories are bounded.
export const MAX_ATTEMPT_COUNT = 2000;
export const MAX_ROUND_COUNT = 100;

/** Ids ascend, so they stay unique after the oldest records are dropped. */
export function getNextId(records: readonly { id: number }[]): number {
  return (records.at(-1)?.id ?? 0) + 1;
}

/** Appends `record` and keeps the newest `maxCount` records. */
export function appendRecord<T>(records: readonly T[], record: T, maxCount: number): T[] {
  return records.concat([record]).slice(-maxCount);
}
