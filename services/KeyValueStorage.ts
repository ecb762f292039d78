export interface KeyValueStorage {
  /** Maps a missing key to `null`. Accepts any number of keys. */
  getMany(keys: readonly string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. A value is under 2 MB. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Accepts any number of keys; not atomic. */
  removeMany(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
