import { Directory, File, Paths } from 'expo-file-system';

export const CUT_VIDEOS_DIRECTORY = 'cut-videos';
export const SHARED_FILES_DIRECTORY = 'shared-files';
export const UPLOAD_RANGES_DIRECTORY = 'upload-ranges';

// Characters that file systems reserve, and those that java.net.URI rejects in a file URI.
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#^[\]{}`]/g;

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns a location in the cache for a file that the share sheet shows as `fileName`. */
export function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
}
