import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { adoptMediaDirectory } from '@lucarne/server/modules/storage/installation';
import { openMediaDirectory } from '@lucarne/server/modules/storage/open-installation';
import { StartupError } from '@lucarne/server/startup';

import { createDevelopmentContext } from './server/context';

export const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

const ADMIN_SETTING_NAMES = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'SECRET_KEY',
  'MEDIA_DIRECTORY',
  'SUPPORT_EMAIL',
];

/** The key persists so that signed media URLs and upload tokens stay valid after a restart. */
async function loadSecretKey(dataDirectory: string): Promise<string> {
  const filePath = path.join(dataDirectory, 'secret-key');
  if (!existsSync(filePath)) {
    await writeFile(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(filePath, 'utf8');
}

/** A directory that does not exist yet holds nothing to lose, so any database can adopt it. */
async function openOrCreateMediaDirectory(settings: NodeJS.ProcessEnv): Promise<NodeJS.ProcessEnv> {
  const context = createDevelopmentContext(settings);
  try {
    if (!existsSync(context.config.mediaDirectory)) await adoptMediaDirectory(context);
    await openMediaDirectory(context);
    return settings;
  } finally {
    await context.database.destroy();
  }
}

/**
 * Returns `environment` with the server settings that it lacks. Each database has its own media
 * directory: `media`, then `media-2`, and so on.
 */
export async function prepareDataDirectory(
  dataDirectory: string,
  environment: NodeJS.ProcessEnv,
): Promise<NodeJS.ProcessEnv> {
  await mkdir(dataDirectory, { recursive: true });
  const settings = {
    ...environment,
    SECRET_KEY: environment.SECRET_KEY || (await loadSecretKey(dataDirectory)),
    SUPPORT_EMAIL: environment.SUPPORT_EMAIL || 'support@lucarne.example',
  };
  if (environment.MEDIA_DIRECTORY) return openOrCreateMediaDirectory(settings);

  for (let index = 1; ; index++) {
    const mediaDirectory = path.join(dataDirectory, index === 1 ? 'media' : `media-${index}`);
    try {
      return await openOrCreateMediaDirectory({ ...settings, MEDIA_DIRECTORY: mediaDirectory });
    } catch (error) {
      if (!(error instanceof StartupError)) throw error;
      console.log(`${mediaDirectory} belongs to another database, and is left as it is.`);
    }
  }
}

/** Read by `npm run admin`. */
export function saveAdminSettings(
  dataDirectory: string,
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  const lines = ADMIN_SETTING_NAMES.map((name) => `${name}='${environment[name]}'\n`);
  return writeFile(path.join(dataDirectory, 'admin.env'), lines, { mode: 0o600 });
}
