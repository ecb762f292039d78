export interface SecureStorage {
  /** Resolves to `null` for a missing item and rejects for a locked one. */
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}
