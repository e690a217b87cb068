const fileNamesByUri = new Map<string, string>();

/** Returns an object URL and stores `fileName`, which the URL cannot contain. */
export function createTemporaryFile(blob: Blob, fileName: string): string {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export function getTemporaryFileName(uri: string): string {
  const fileName = fileNamesByUri.get(uri);
  if (fileName === undefined) {
    throw new Error(`uri ${uri} is not a temporary file`);
  }
  return fileName;
}

export function deleteTemporaryFiles(): void {
  fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
  fileNamesByUri.clear();
}
