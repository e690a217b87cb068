import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { createNewInstallation, readMediaFiles } from '@lucarne/server/testing/installations';
import { expect, it } from 'vitest';

import { prepareDataDirectory, saveAdminSettings } from './data-directory';

/** A database and a data directory that `npm run dev` has not used yet. */
async function createNewStorage() {
  const { config } = await createNewInstallation();
  return {
    dataDirectory: config.mediaDirectory,
    environment: { DATABASE_URL: config.databaseUrl },
  };
}

async function createUsedStorage() {
  const storage = await createNewStorage();
  await prepareDataDirectory(storage.dataDirectory, storage.environment);
  return storage;
}

it('gives a new database its own media directory, and leaves the previous one unchanged', async () => {
  const { dataDirectory } = await createUsedStorage();
  const filesBefore = await readMediaFiles(path.join(dataDirectory, 'media'));
  const { environment } = await createNewStorage();

  const settings = await prepareDataDirectory(dataDirectory, environment);

  expect(settings.MEDIA_DIRECTORY).toBe(path.join(dataDirectory, 'media-2'));
  expect(await readMediaFiles(path.join(dataDirectory, 'media'))).toEqual(filesBefore);
});

it('pairs a used database with a new data directory', async () => {
  const { environment } = await createUsedStorage();
  const { dataDirectory } = await createNewStorage();

  const settings = await prepareDataDirectory(dataDirectory, environment);

  expect(settings.MEDIA_DIRECTORY).toBe(path.join(dataDirectory, 'media'));
});

it('lets npm run admin use the development data with no setting', async () => {
  const { dataDirectory: checkoutDirectory, environment } = await createNewStorage();
  const dataDirectory = path.join(checkoutDirectory, '.data');
  const settings = await prepareDataDirectory(dataDirectory, environment);
  await saveAdminSettings(dataDirectory, { ...settings, PUBLIC_URL: 'http://127.0.0.1:3000' });
  const scriptPath = fileURLToPath(new URL('../admin.js', import.meta.url));

  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, 'list-reports'], {
    cwd: checkoutDirectory,
    env: {
      ...process.env,
      DATABASE_URL: undefined,
      PUBLIC_URL: undefined,
      MEDIA_DIRECTORY: undefined,
    },
  });

  expect(stdout).toBe('No reports.\n');
});
