import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import {
  appendFile,
  copyFile,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

export type FileCategory = 'images' | 'videos' | 'exports' | 'evidence';

export interface FileWriter {
  stream: Writable;
  /** Returns the offset before which every byte is on disk. */
  flush(): Promise<number>;
}

/**
 * Each record owns one directory, `<MEDIA_DIRECTORY>/<category>/<record ID>`. Creating or removing
 * one throws while the media directory is not mounted.
 */
export interface FileStore {
  getPath(category: FileCategory, id: string, fileName: string): string;
  getFreeBytes(): Promise<number>;
  listIds(category: FileCategory): Promise<string[]>;
  createDirectory(category: FileCategory, id: string): Promise<void>;
  removeDirectory(category: FileCategory, id: string): Promise<void>;
  removeFile(category: FileCategory, id: string, fileName: string): Promise<void>;
  removeFilesExcept(category: FileCategory, id: string, fileNames: string[]): Promise<void>;
  /**
   * Passes `write` a new temporary directory, then flushes its files and moves them into the
   * record's directory, which must exist. A reader never sees a partial file.
   */
  writeFiles<Result>(
    category: FileCategory,
    id: string,
    write: (outputDirectory: string) => Promise<Result>,
  ): Promise<Result>;
  /** Writes or replaces one file, with the guarantees of `writeFiles`. Returns its size in bytes. */
  writeFile(
    category: FileCategory,
    id: string,
    fileName: string,
    content: Buffer | AsyncIterable<Buffer>,
  ): Promise<number>;
  /** Creates the directory, and copies a file into it with the guarantees of `writeFiles`. */
  copyFile(category: FileCategory, id: string, fileName: string, sourcePath: string): Promise<void>;
  /** Creates the directory and an empty file where they are missing. Returns the file's size. */
  ensureFile(category: FileCategory, id: string, fileName: string): Promise<number>;
  /** Overwrites an existing file in place, from the byte offset `start`. */
  openWriter(category: FileCategory, id: string, fileName: string, start: number): FileWriter;
}

/** The media directory is not the one that belongs to the database. */
export class StorageError extends Error {}

export const INSTALLATION_FILE_NAME = 'installation-id';

const WRITE_BUFFER_BYTES = 1024 * 1024;

const STORAGE_FULL_ERROR_CODES = ['ENOSPC', 'EDQUOT'];
const STORAGE_ERROR_CODES = [
  ...STORAGE_FULL_ERROR_CODES,
  ...['EACCES', 'EIO', 'EMFILE', 'ENOENT', 'ENOTCONN', 'ENOTDIR', 'EPERM', 'EROFS', 'ESTALE'],
];

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

export function isStorageFullError(error: unknown): boolean {
  return hasErrorCode(error, STORAGE_FULL_ERROR_CODES);
}

/** The media directory is the cause, not the content of a file. */
export function isStorageError(error: unknown): error is Error {
  return error instanceof StorageError || hasErrorCode(error, STORAGE_ERROR_CODES);
}

/** A rejection handler that turns ENOENT into null. */
export function ignoreMissingEntry(error: unknown): null {
  if (hasErrorCode(error, ['ENOENT'])) return null;
  throw error;
}

/** Throws ENOENT for a missing file. */
export async function getFileSize(filePath: string): Promise<number> {
  return (await stat(filePath)).size;
}

/** Unlike `existsSync`, it throws when the storage cannot answer. */
export async function isFilePresent(filePath: string): Promise<boolean> {
  return (await stat(filePath).catch(ignoreMissingEntry)) !== null;
}

/** Returns fewer than `maxBytes` when the file is shorter. */
export function readFileStart(filePath: string, maxBytes: number): Promise<Buffer> {
  return buffer(createReadStream(filePath, { end: maxBytes - 1 }));
}

/** Makes the content of a file, or the entries of a directory, survive a power failure. */
export async function flushToDisk(entryPath: string): Promise<void> {
  const handle = await open(entryPath);
  try {
    await handle.datasync();
  } finally {
    await handle.close();
  }
}

export function removeEntry(entryPath: string): Promise<void> {
  // A retry handles ENOTEMPTY, raised when an encoder adds a file during the removal.
  return rm(entryPath, { recursive: true, force: true, maxRetries: 3 });
}

async function moveFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  for (const fileName of await readdir(sourceDirectory)) {
    await flushToDisk(path.join(sourceDirectory, fileName));
    await rename(path.join(sourceDirectory, fileName), path.join(targetDirectory, fileName));
  }
  await flushToDisk(targetDirectory);
}

export function createFileStore(mediaDirectory: string): FileStore {
  const getDirectory = (category: FileCategory, id: string) =>
    path.join(mediaDirectory, category, id);
  const assertMounted = () => stat(path.join(mediaDirectory, INSTALLATION_FILE_NAME));

  const fileStore: FileStore = {
    getPath: (category, id, fileName) => path.join(getDirectory(category, id), fileName),

    async getFreeBytes() {
      const { bavail, bsize } = await statfs(mediaDirectory);
      return bavail * bsize;
    },

    async listIds(category) {
      return (await readdir(path.join(mediaDirectory, category)).catch(ignoreMissingEntry)) ?? [];
    },

    async createDirectory(category, id) {
      await assertMounted();
      await mkdir(getDirectory(category, id), { recursive: true });
    },

    async removeDirectory(category, id) {
      await assertMounted();
      await removeEntry(getDirectory(category, id));
    },

    removeFile: (category, id, fileName) => removeEntry(fileStore.getPath(category, id, fileName)),

    async removeFilesExcept(category, id, fileNames) {
      for (const fileName of await readdir(getDirectory(category, id))) {
        if (!fileNames.includes(fileName)) await fileStore.removeFile(category, id, fileName);
      }
    },

    async writeFiles(category, id, write) {
      // Attempts can overlap: the ffmpeg child of a killed worker keeps writing.
      const outputDirectory = fileStore.getPath(category, id, `attempt-${randomUUID()}`);
      await mkdir(outputDirectory);
      try {
        const result = await write(outputDirectory);
        await moveFiles(outputDirectory, getDirectory(category, id));
        return result;
      } finally {
        await removeEntry(outputDirectory);
      }
    },

    writeFile: (category, id, fileName, content) =>
      fileStore.writeFiles(category, id, async (outputDirectory) => {
        const outputPath = path.join(outputDirectory, fileName);
        await writeFile(outputPath, content);
        return getFileSize(outputPath);
      }),

    async copyFile(category, id, fileName, sourcePath) {
      await fileStore.createDirectory(category, id);
      await fileStore.writeFiles(category, id, (outputDirectory) =>
        copyFile(sourcePath, path.join(outputDirectory, fileName)),
      );
    },

    async ensureFile(category, id, fileName) {
      const filePath = fileStore.getPath(category, id, fileName);
      await fileStore.createDirectory(category, id);
      await appendFile(filePath, '');
      const sizeBytes = await getFileSize(filePath);
      if (sizeBytes === 0) {
        await flushToDisk(getDirectory(category, id));
        await flushToDisk(path.join(mediaDirectory, category));
      }
      return sizeBytes;
    },

    openWriter(category, id, fileName, start) {
      const filePath = fileStore.getPath(category, id, fileName);
      const options = { flags: 'r+', start, highWaterMark: WRITE_BUFFER_BYTES };
      const stream = createWriteStream(filePath, options);
      return {
        stream,
        async flush() {
          const offset = start + stream.bytesWritten;
          await flushToDisk(filePath);
          return offset;
        },
      };
    },
  };
  return fileStore;
}
