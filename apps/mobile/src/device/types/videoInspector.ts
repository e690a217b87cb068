/** Both functions return null for a file that the phone cannot decode; the server may accept it. */
export interface VideoInspectorAdapter {
  /** Returns the URI of a temporary JPEG. */
  createThumbnail: (videoUri: string) => Promise<string | null>;
  /** Returns seconds, not rounded. */
  measureDuration: (videoUri: string) => Promise<number | null>;
}
