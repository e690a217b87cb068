import { existsSync } from 'node:fs';
import path from 'node:path';

import { adoptMediaDirectory } from '@lucarne/server/modules/storage/installation';
import { openMediaDirectory } from '@lucarne/server/modules/storage/open-installation';
import { StartupError } from '@lucarne/server/startup';

import { DATA_DIRECTORY } from './environment';
import { createDevelopmentContext } from './server/context';

/** A directory that does not exist yet holds nothing to lose, so any database can adopt it. */
async function openOrCreateDirectory(
  environment: NodeJS.ProcessEnv,
  mediaDirectory: string,
): Promise<string> {
  const context = createDevelopmentContext({ ...environment, MEDIA_DIRECTORY: mediaDirectory });
  try {
    if (!existsSync(mediaDirectory)) await adoptMediaDirectory(context);
    await openMediaDirectory(context);
    return mediaDirectory;
  } finally {
    await context.database.destroy();
  }
}

/** Each database has its own directory: `.data/media`, then `.data/media-2`, and so on. */
export async function selectMediaDirectory(environment: NodeJS.ProcessEnv): Promise<string> {
  if (environment.MEDIA_DIRECTORY) {
    return openOrCreateDirectory(environment, environment.MEDIA_DIRECTORY);
  }
  for (let index = 1; ; index++) {
    const name = index === 1 ? 'media' : `media-${index}`;
    try {
      return await openOrCreateDirectory(environment, path.join(DATA_DIRECTORY, name));
    } catch (error) {
      if (!(error instanceof StartupError)) throw error;
      console.log(`.data/${name} belongs to another database, and is left as it is.`);
    }
  }
}
