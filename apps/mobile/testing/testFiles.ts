import { File, Paths } from 'expo-file-system';

/** Writes a file under the cache directory of the in-memory file system that jest-expo provides. */
export function createCacheFile(path: string, content: string | Uint8Array = 'content'): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}
