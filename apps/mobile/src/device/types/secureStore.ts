/** Encrypted storage for short secrets. A key may contain letters, digits, `.`, `-` and `_`. */
export interface SecureStoreAdapter {
  /** Returns null for a missing key. Rejects when the store is locked, which is not a sign-out. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}
