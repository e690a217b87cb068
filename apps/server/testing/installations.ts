import { mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pino } from 'pino';
import { inject, onTestFinished } from 'vitest';

import { parseConfig } from '../src/config';
import { createContext, type AppContext } from '../src/context';
import { createTemporaryDatabase } from './databases';
import { createTestEnvironment } from './test-environment';

/** A migrated database and an empty directory, on which no process has started. Lasts one test. */
export async function createNewInstallation(): Promise<AppContext> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lucarne-test-'));
  const config = parseConfig(createTestEnvironment(database.url, mediaDirectory));
  const context = createContext(config, pino({ level: 'error' }));
  onTestFinished(async () => {
    await context.database.destroy();
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  });
  return context;
}

/** The content of every file, by relative path. */
export async function readMediaFiles(mediaDirectory: string): Promise<Record<string, Buffer>> {
  const files: Record<string, Buffer> = {};
  for (const entry of await readdir(mediaDirectory, { recursive: true, withFileTypes: true })) {
    const filePath = path.join(entry.parentPath, entry.name);
    if (entry.isFile()) files[path.relative(mediaDirectory, filePath)] = await readFile(filePath);
  }
  return files;
}

/** The media directory is absent during `operation`, as when its volume is not mounted. */
export async function runWhileUnmounted<Result>(
  { config }: AppContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  const volumePath = `${config.mediaDirectory}-unmounted`;
  await rename(config.mediaDirectory, volumePath);
  try {
    return await operation();
  } finally {
    await rm(config.mediaDirectory, { recursive: true, force: true });
    await rename(volumePath, config.mediaDirectory);
  }
}
