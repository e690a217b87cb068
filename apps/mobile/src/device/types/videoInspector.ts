export interface Thumbnail {
  /** A temporary JPEG. */
  uri: string;
  /** After the video's rotation. */
  aspectRatio: number;
}

export interface VideoInspectorAdapter {
  /**
   * The frame at `timeMs`, or on Android the nearest keyframe. Null for a file that only the server
   * may decode.
   */
  createThumbnail: (videoUri: string, timeMs: number) => Promise<Thumbnail | null>;
}
