import type { View } from 'react-native';

interface SharedFile {
  uri: string;
  mimeType: 'application/pdf' | 'application/zip' | 'image/png' | 'text/csv';
  /** Title of the share sheet on Android. */
  dialogTitle: string;
}

interface SharedLink {
  url: string;
  /** Text sent with the link; it must not repeat `url`. */
  message: string;
}

interface DownloadRequest {
  url: string;
  /** The name that recipients see, with its extension. */
  fileName: string;
  headers?: Record<string, string>;
}

/** Closing the share sheet without choosing a target is not an error. */
export interface ShareAdapter {
  shareFile: (file: SharedFile) => Promise<void>;
  shareLink: (link: SharedLink) => Promise<void>;
  /** Returns the URI of a temporary file, for `shareFile`. Rejects on a non-2xx status. */
  downloadFile: (request: DownloadRequest) => Promise<string>;
  /** Saves a mounted view as a PNG, and returns the URI of the temporary file. */
  captureView: (view: View, fileName: string) => Promise<string>;
}
