import type { SecureStoreAdapter } from '@/device/types/secureStore';

const KEY_PREFIX = 'secure-store.';

export const secureStore: SecureStoreAdapter = {
  getItem: (key) => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(KEY_PREFIX + key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(KEY_PREFIX + key)),
};
