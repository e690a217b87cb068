export interface AssetsAdapter {
  /** Reads a bundled UTF-8 asset, offline too. `moduleId` is the result of its `require()`. */
  readText: (moduleId: number) => Promise<string>;
  /** Reads a bundled TrueType font as a `data:` URI, for a printed document. */
  readFontDataUri: (moduleId: number) => Promise<string>;
}
