export interface TemporaryFileWriter {
  /** Can overwrite earlier bytes. */
  writeBytes: (offset: number, bytes: Uint8Array) => Promise<void>;
  /** Returns the URI of the file. */
  close: () => Promise<string>;
}

/** Access to parts of a video, which can be far larger than the phone's memory. */
export interface VideoFilesAdapter {
  /** Returns fewer bytes when the file ends before `endOffset`. */
  readBytes: (uri: string, startOffset: number, endOffset: number) => Promise<Uint8Array>;
  createTemporaryFile: () => TemporaryFileWriter;
  deleteTemporaryFile: (uri: string) => void;
}
