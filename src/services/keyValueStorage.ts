export type KeyValuePair = readonly [key: string, value: string];

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Used in place of `multiGet`, which rejects for all keys when one value is unreadable. */
  getItem(key: string): Promise<string | null>;
  /** One transaction on Android. On iOS, a failure or termination can apply any subset. */
  multiSet(pairs: readonly KeyValuePair[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
