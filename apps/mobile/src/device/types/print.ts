interface PdfRequest {
  /** A complete document. Images and fonts must be `data:` URIs. */
  html: string;
  /** The page margin for iOS. Android reads it from the document's `@page` rule: declare both. */
  marginPt: number;
  /** The name that recipients see, with its extension. Reserved characters are replaced. */
  fileName: string;
}

export interface PrintAdapter {
  /** Renders an A4 PDF and returns the URI of the temporary file, for `share.shareFile`. */
  createPdf: (request: PdfRequest) => Promise<string>;
  /** Returns an image as a JPEG `data:` URI. One already shown under `cacheKey` needs no network. */
  readImageDataUri: (source: { uri: string; cacheKey: string }) => Promise<string>;
}
