import { open, readdir, rm } from 'node:fs/promises';

import type { Resolution } from '@lucarne/contracts';

import type { FileStore } from '../../infrastructure/file-store';

export const ORIGINAL_FILE_NAME = 'original';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

/** The other entries of a video's directory are temporary, and are never served. */
export const SERVED_FILE_NAMES = [THUMBNAIL_FILE_NAME, '720p.mp4', '360p.mp4'] as const;
export type ServedFileName = (typeof SERVED_FILE_NAMES)[number];

export function getRenditionFileName(resolution: Resolution): ServedFileName {
  return `${resolution}.mp4`;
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

export async function removeFilesExcept(
  fileStore: FileStore,
  videoId: string,
  keptFileNames: readonly string[],
): Promise<void> {
  for (const fileName of await readdir(fileStore.getPath('videos', videoId, '.'))) {
    if (keptFileNames.includes(fileName)) continue;
    await rm(fileStore.getPath('videos', videoId, fileName), { recursive: true, force: true });
  }
}
