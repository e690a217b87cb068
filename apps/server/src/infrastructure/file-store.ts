import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

export type FileCategory = 'images' | 'videos' | 'exports';

/** Each record owns one directory, `<MEDIA_DIRECTORY>/<category>/<record ID>`. */
export interface FileStore {
  getPath(category: FileCategory, id: string, fileName: string): string;
  createDirectory(category: FileCategory, id: string): Promise<void>;
  removeDirectory(category: FileCategory, id: string): Promise<void>;
  listIds(category: FileCategory): Promise<string[]>;
}

export function createFileStore(mediaDirectory: string): FileStore {
  return {
    getPath: (category, id, fileName) => path.join(mediaDirectory, category, id, fileName),

    async createDirectory(category, id) {
      await mkdir(path.join(mediaDirectory, category, id), { recursive: true });
    },

    async removeDirectory(category, id) {
      // A retry handles ENOTEMPTY, raised when an encoder adds a file during the removal.
      const options = { recursive: true, force: true, maxRetries: 3 };
      await rm(path.join(mediaDirectory, category, id), options);
    },

    async listIds(category) {
      const categoryDirectory = path.join(mediaDirectory, category);
      await mkdir(categoryDirectory, { recursive: true });
      return readdir(categoryDirectory);
    },
  };
}
