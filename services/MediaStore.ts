export interface MediaStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to `null` for a missing key. */
  get(key: string): Promise<Uint8Array | null>;
  remove(key: string): Promise<void>;
}
