export interface LocalVideo {
  /** A temporary file, which `uploadFiles.storeFile` makes permanent, unless `isDocument`. */
  uri: string;
  sizeBytes: number;
  /** Not rounded. Null when the phone cannot read it; the server measures it in any case. */
  durationSec: number | null;
  /** `uri` is the user's own file. It stays readable after a restart, and is never moved or deleted. */
  isDocument?: boolean;
}

/** Both functions return null when the user cancels, and apply no size or duration limit. */
export interface VideoPickerAdapter {
  /** For a video that will probably be sent whole. */
  pickVideo: () => Promise<LocalVideo | null>;
  /** For a video of several gigabytes. It is never converted, and on Android not copied. */
  pickMatch: () => Promise<LocalVideo | null>;
}
