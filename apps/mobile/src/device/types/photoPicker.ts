/** Both functions return the URI of a temporary file, or null when the user cancels. */
export interface PhotoPickerAdapter {
  /** A JPEG cropped to a square, whatever the source format. Needs no permission. */
  pickPhoto: () => Promise<string | null>;
  /** An uncropped PNG, which keeps transparency. Needs no permission. */
  pickLogo: () => Promise<string | null>;
}
