import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';

import { uploadTestImage } from '../../../testing/images';
import {
  createNewInstallation,
  readMediaFiles,
  runWhileUnmounted,
} from '../../../testing/installations';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestEnvironment } from '../../../testing/test-environment';
import type { AppContext } from '../../context';
import { createFileStore, INSTALLATION_FILE_NAME } from '../../infrastructure/file-store';
import { writeInstallationId } from '../../infrastructure/media-directory';
import { removeUnusedImages } from '../media/media.jobs';
import { deleteExpiredExports } from '../personal-data/exports.service';
import { cleanUpVideos } from '../videos/video-maintenance';
import { adoptMediaDirectory, assertMediaDirectory } from './installation';
import { openMediaDirectory } from './open-installation';

const REFUSAL = 'npm run admin -- adopt-media-directory';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });
const { client } = await createTestPlayer(server);
await uploadTestImage(client);

/** The database of `context` with the media directory of `other`. */
function replaceDirectory(context: AppContext, other: AppContext): AppContext {
  const { mediaDirectory } = other.config;
  const config = { ...context.config, mediaDirectory };
  return { ...context, config, fileStore: createFileStore(mediaDirectory) };
}

function runProgram({ config }: AppContext, name: string, ...programArguments: string[]) {
  const entryPoint = fileURLToPath(new URL(`../../${name}.ts`, import.meta.url));
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', entryPoint, ...programArguments],
    {
      timeout: 50_000,
      env: { ...process.env, ...createTestEnvironment(config.databaseUrl, config.mediaDirectory) },
    },
  );
}

/** Gives the test server the state of a 1.0.0 installation that has just been migrated. */
async function removeInstallationId(): Promise<void> {
  await server.database.updateTable('installation').set({ hasMediaDirectory: false }).execute();
  await rm(path.join(server.config.mediaDirectory, INSTALLATION_FILE_NAME));
  onTestFinished(() => adoptMediaDirectory(server));
}

describe('at start', () => {
  it.each(['server', 'worker'])(
    'the %s refuses, in one line, an empty database with the directory of another',
    async (name) => {
      const context = replaceDirectory(await createNewInstallation(), server);

      await expect(runProgram(context, name)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringMatching(new RegExp(`^.*${REFUSAL}.*\n$`)),
      });
    },
  );

  it('refuses an unmounted directory', async () => {
    const start = runWhileUnmounted(server, () => openMediaDirectory(server));

    await expect(start).rejects.toThrow(REFUSAL);
  });

  it('creates the directory of a new installation for processes that start together', async () => {
    const context = await createNewInstallation();
    await rm(context.config.mediaDirectory, { recursive: true });

    await Promise.all(Array.from({ length: 3 }, () => openMediaDirectory(context)));

    await expect(assertMediaDirectory(context)).resolves.toBeUndefined();
  });

  it('completes a first start that was killed after it wrote the ID', async () => {
    const context = await createNewInstallation();
    const id = randomUUID();
    await context.database.insertInto('installation').values({ id }).execute();
    await writeInstallationId(context.config.mediaDirectory, id);

    await openMediaDirectory(context);

    const rows = await context.database.selectFrom('installation').selectAll().execute();
    expect(rows).toEqual([{ id, hasMediaDirectory: true }]);
  });
});

describe('with no installation ID', () => {
  it('adopts a directory in which some media matches', async () => {
    await server.fileStore.createDirectory('videos', randomUUID());
    await removeInstallationId();

    await expect(openMediaDirectory(server)).resolves.toBeUndefined();
  });

  it('refuses a directory with media for an empty database', async () => {
    await removeInstallationId();
    const context = replaceDirectory(await createNewInstallation(), server);

    await expect(openMediaDirectory(context)).rejects.toThrow(REFUSAL);
  });

  it('refuses an empty directory for a database with media', async () => {
    await removeInstallationId();
    const context = replaceDirectory(server, await createNewInstallation());

    await expect(openMediaDirectory(context)).rejects.toThrow(REFUSAL);
  });
});

describe('adopt-media-directory', () => {
  it('moves a directory from its previous database to the configured one', async () => {
    const previous = await createNewInstallation();
    await openMediaDirectory(previous);
    const context = replaceDirectory(await createNewInstallation(), previous);

    await runProgram(context, 'admin', 'adopt-media-directory');

    await expect(openMediaDirectory(context)).resolves.toBeUndefined();
    await expect(openMediaDirectory(previous)).rejects.toThrow(REFUSAL);
  });
});

describe('while running', () => {
  it.each([cleanUpVideos, removeUnusedImages, deleteExpiredExports])(
    '%o changes no file in the directory of another database',
    async (cleanUp) => {
      const filesBefore = await readMediaFiles(server.config.mediaDirectory);
      const context = replaceDirectory(await createNewInstallation(), server);

      await expect(cleanUp(context)).rejects.toThrow(REFUSAL);
      expect(await readMediaFiles(server.config.mediaDirectory)).toEqual(filesBefore);
    },
  );

  it('answers 503 on /health while the directory is unmounted', async () => {
    const response = await runWhileUnmounted(server, () => client.get('/health'));

    expect(response.status).toBe(503);
  });

  it('answers 503 to a photo while the directory is unmounted', async () => {
    const upload = runWhileUnmounted(server, () => uploadTestImage(client));

    await expect(upload).rejects.toThrow('status 503');
  });
});
