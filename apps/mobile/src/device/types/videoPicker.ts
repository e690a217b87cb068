import type { PermissionAdapter } from './permission';

export interface LocalVideo {
  /** A temporary file; `uploadFiles.storeFile` makes it permanent. */
  uri: string;
  sizeBytes: number;
  /** Not rounded. Null when the phone cannot read it; the server measures it in any case. */
  durationSec: number | null;
}

export interface VideoPickerAdapter extends PermissionAdapter {
  /** Returns null when the user cancels. Applies no size or duration limit. */
  pickVideo: () => Promise<LocalVideo | null>;
}
