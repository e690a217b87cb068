import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  flushToDisk,
  ignoreMissingEntry,
  INSTALLATION_FILE_NAME,
  isFilePresent,
  type FileCategory,
} from './file-store';

/** Stored as `quarantine/<category>/<id>_<quarantinedAtMs>`. */
export interface QuarantineEntry {
  category: FileCategory;
  id: string;
  quarantinedAtMs: number;
}

const QUARANTINE_DIRECTORY_NAME = 'quarantine';

/** Returns null when the directory is absent, unmounted, or not yet part of an installation. */
export async function readInstallationId(mediaDirectory: string): Promise<string | null> {
  const filePath = path.join(mediaDirectory, INSTALLATION_FILE_NAME);
  const content = await readFile(filePath, 'utf8').catch(ignoreMissingEntry);
  return content?.trim() ?? null;
}

export async function writeInstallationId(mediaDirectory: string, id: string): Promise<void> {
  const filePath = path.join(mediaDirectory, INSTALLATION_FILE_NAME);
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(mediaDirectory, { recursive: true });
  await writeFile(temporaryPath, `${id}\n`, { flush: true });
  await rename(temporaryPath, filePath);
  await flushToDisk(mediaDirectory);
}

function getEntryPaths(mediaDirectory: string, { category, id, quarantinedAtMs }: QuarantineEntry) {
  const entryName = `${id}_${quarantinedAtMs}`;
  return {
    recordPath: path.join(mediaDirectory, category, id),
    quarantinePath: path.join(mediaDirectory, QUARANTINE_DIRECTORY_NAME, category, entryName),
  };
}

/** Does nothing when another process has already moved or removed `sourcePath`. */
async function moveDirectory(sourcePath: string, targetPath: string): Promise<void> {
  await mkdir(path.dirname(targetPath), { recursive: true });
  await rename(sourcePath, targetPath).catch(ignoreMissingEntry);
}

export function moveToQuarantine(mediaDirectory: string, entry: QuarantineEntry): Promise<void> {
  const { recordPath, quarantinePath } = getEntryPaths(mediaDirectory, entry);
  return moveDirectory(recordPath, quarantinePath);
}

/** Leaves the entry in quarantine when its record already has a directory. */
export async function restoreFromQuarantine(
  mediaDirectory: string,
  entry: QuarantineEntry,
): Promise<void> {
  const { recordPath, quarantinePath } = getEntryPaths(mediaDirectory, entry);
  if (!(await isFilePresent(recordPath))) await moveDirectory(quarantinePath, recordPath);
}

export function removeFromQuarantine(
  mediaDirectory: string,
  entry: QuarantineEntry,
): Promise<void> {
  return rm(getEntryPaths(mediaDirectory, entry).quarantinePath, { recursive: true, force: true });
}

export async function listQuarantineEntries(
  mediaDirectory: string,
  category: FileCategory,
): Promise<QuarantineEntry[]> {
  const categoryDirectory = path.join(mediaDirectory, QUARANTINE_DIRECTORY_NAME, category);
  const entryNames = (await readdir(categoryDirectory).catch(ignoreMissingEntry)) ?? [];
  return entryNames.flatMap((entryName) => {
    const [, id, timeMs] = /^([\da-f-]{36})_(\d+)$/.exec(entryName) ?? [];
    return id === undefined ? [] : [{ category, id, quarantinedAtMs: Number(timeMs) }];
  });
}
