export interface CachesAdapter {
  /** Deletes cached images and every temporary file, so that the next account sees none of them. */
  clearAll: () => Promise<void>;
}
