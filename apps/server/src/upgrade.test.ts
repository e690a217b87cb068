import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { ROLES, type Role, type VideoUpload } from '@lucarne/contracts';
import { escapeIdentifier } from 'pg';
import { describe, expect, it } from 'vitest';

import { readMediaFiles } from '../testing/installations';
import {
  createBearerClient,
  exchangeCode,
  postOAuthForm,
  submitSignInForm,
} from '../testing/oauth';
import { listAllItems } from '../testing/pages';
import { downloadFile, getRenditionUrl } from '../testing/processed-videos';
import manifest from '../testing/release-1.0.0/manifest.json' with { type: 'json' };
import { setUpTestServer } from '../testing/set-up-test-server';
import { requireSuccess } from '../testing/test-client';
import { getTestVideo, sendChunk } from '../testing/videos';
import { runWithConnection } from './database/connect';
import { FILE_CATEGORIES } from './modules/storage/media-records';
import { quarantineOrphanDirectories } from './modules/storage/quarantine';

const FIXTURE_DIRECTORY = fileURLToPath(new URL('../testing/release-1.0.0', import.meta.url));
const FIXTURE_MEDIA_DIRECTORY = path.join(FIXTURE_DIRECTORY, 'media');

type RowsByTable = Record<string, object[]>;

function readFixtureFile(relativePath: string): Promise<Buffer> {
  return readFile(path.join(FIXTURE_DIRECTORY, relativePath));
}

function readAllRows(databaseUrl: string): Promise<RowsByTable> {
  return runWithConnection(databaseUrl, async (client) => {
    const tables = await client.query<{ name: string }>(
      "select tablename as name from pg_tables where schemaname = 'public'",
    );
    const rowsByTable: RowsByTable = {};
    for (const { name } of tables.rows) {
      rowsByTable[name] = (await client.query<object>(`table ${escapeIdentifier(name)}`)).rows;
    }
    return rowsByTable;
  });
}

let rowsBefore: RowsByTable = {};
const server = await setUpTestServer({
  async restoreBackup({ databaseUrl, mediaDirectory }) {
    const dump = await readFixtureFile('database.sql');
    await runWithConnection(databaseUrl, (client) => client.query(dump.toString()));
    await cp(FIXTURE_MEDIA_DIRECTORY, mediaDirectory, { recursive: true });
    rowsBefore = await readAllRows(databaseUrl);
  },
});
for (const category of FILE_CATEGORIES) await quarantineOrphanDirectories(server, category);
const rowsAfter = await readAllRows(server.config.databaseUrl);
const filesAfter = await readMediaFiles(server.config.mediaDirectory);

/** Uses the refresh token that the phone has stored since 1.0.0. */
async function resumeSession(role: Role) {
  const fields = { grant_type: 'refresh_token', refresh_token: manifest.refreshTokens[role] };
  const tokens = await requireSuccess(postOAuthForm(server, '/auth/token', fields));
  return createBearerClient(server, tokens.access_token);
}

describe('an installation of 1.0.0', () => {
  it.each(Object.entries(rowsBefore))('keeps every value of %s', (table, rows) => {
    const expectedRows = rows.map((row): unknown => expect.objectContaining(row));

    expect(rows).not.toEqual([]);
    expect(rowsAfter[table]).toEqual(expect.arrayContaining(expectedRows));
  });

  it('keeps every file through a clean-up', async () => {
    expect(filesAfter).toMatchObject(await readMediaFiles(FIXTURE_MEDIA_DIRECTORY));
  });

  it('accepts a stored password', async () => {
    const credentials = { email: 'scout@lucarne.example', password: manifest.password };

    const response = await exchangeCode(server, await submitSignInForm(server, credentials));

    expect(response.status).toBe(200);
  });

  it.each(ROLES)('keeps a %s signed in', async (role) => {
    const client = await resumeSession(role);

    expect(await client.get('/account')).toMatchObject({ status: 200, body: { role } });
  });

  it.each([
    ['player', '/videos', 3],
    ['player', '/applications', 1],
    ['player', '/connections', 3],
    ['player', '/notifications', 7],
    ['club', '/club/opportunities', 2],
    ['scout', '/shortlists', 1],
    ['agent', '/blocks', 1],
  ] as const)('gives a %s the items of %s', async (role, listPath, expectedCount) => {
    expect(await listAllItems(await resumeSession(role), listPath)).toHaveLength(expectedCount);
  });

  it('shows the history of an application', async () => {
    const client = await resumeSession('player');

    const { body } = await client.get(`/applications/${manifest.applicationId}`);

    expect(body).toMatchObject({ history: [{ status: 'submitted' }, { status: 'shortlisted' }] });
  });

  it('opens a share link', async () => {
    const { body } = await server.anonymousClient.get<string>(`/p/${manifest.shareToken}`);

    expect(body).toContain(manifest.playerName);
  });

  it('serves a ready video', async () => {
    const video = await getTestVideo(await resumeSession('player'), manifest.readyVideoId);

    const content = await downloadFile(getRenditionUrl(video, '720p'));

    expect(content).toEqual(await readFixtureFile(`media/videos/${video.id}/720p.mp4`));
  });

  it('serves a finished export', async () => {
    const client = await resumeSession('player');

    const response = await client.get(`/deletion-requests/${manifest.exportId}/archive`);

    expect(response.status).toBe(200);
  });

  it('encodes a queued video', async () => {
    const client = await resumeSession('player');

    await server.runJobs();

    expect(await getTestVideo(client, manifest.queuedVideoId)).toMatchObject({ status: 'ready' });
  });

  it('purges an account whose deletion was queued', async () => {
    await server.runJobs();

    const deletedUsers = server.database.selectFrom('users').where('deletedAt', 'is not', null);
    expect(await deletedUsers.select('id').execute()).toEqual([]);
  });

  it('completes a half-sent upload with its stored token', async () => {
    const { id, offset, uploadToken } = manifest.partialUpload;
    const client = await resumeSession('player');
    const uploadUrl = `${server.config.publicUrl}/uploads/${id}`;
    const upload: VideoUpload = { ...(await getTestVideo(client, id)), uploadUrl, uploadToken };

    await sendChunk(upload, offset, await readFixtureFile('unsent-bytes'));
    await server.runJobs();

    expect(await getTestVideo(client, id)).toMatchObject({ status: 'ready' });
  });
});
