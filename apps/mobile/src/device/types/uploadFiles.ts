export interface RangeRequest {
  /** A result of `storeFile`. */
  path: string;
  /** Index of the first byte. */
  offset: number;
  /** At most `maxRangeBytes`, and within the file. */
  lengthBytes: number;
  url: string;
  /** `Authorization` and `Content-Range`. The adapter adds `Content-Type` and `Content-Length`. */
  headers: Record<string, string>;
  /** `sentBytes` counts from `offset`. */
  onProgress: (sentBytes: number) => void;
  signal: AbortSignal;
}

export interface RangeResponse {
  status: number;
  body: string;
}

/** Videos, thumbnails and photos that wait for an upload, kept across restarts. */
export interface UploadFilesAdapter {
  /**
   * Moves a temporary file to permanent storage and returns its relative path. Persist the path,
   * never a URI: the documents directory moves when iOS updates the app.
   */
  storeFile: (temporaryUri: string) => Promise<string>;
  resolveUri: (path: string) => string;
  hasFile: (path: string) => Promise<boolean>;
  /** Does nothing for a missing file. */
  deleteFile: (path: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
  /**
   * Send `Math.min(maxRangeBytes, sizeBytes - offset)` bytes per request. It is 4 MiB, or Infinity
   * on iOS, which continues only the request in flight when the app is in the background.
   */
  maxRangeBytes: number;
  /** Sends a PUT. Resolves for every HTTP status; rejects on a network error or an abort. */
  sendRange: (request: RangeRequest) => Promise<RangeResponse>;
  /** Builds the multipart body of `POST /media`, with the image in the field `file`. */
  createImageFormData: (imageUri: string) => Promise<FormData>;
}
