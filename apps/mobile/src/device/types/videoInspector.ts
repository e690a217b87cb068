export interface VideoInspectorAdapter {
  /** Returns the URI of a temporary JPEG, or null for a file that only the server may decode. */
  createThumbnail: (videoUri: string) => Promise<string | null>;
}
