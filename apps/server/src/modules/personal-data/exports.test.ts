import { ROLES, type DeletionRequest, type DownloadLink } from '@lucarne/contracts';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { describe, expect, it } from 'vitest';

import { requestTestExport } from '../../../testing/exports';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { createPopulatedAccounts } from '../../../testing/populated-accounts';
import { downloadFile } from '../../../testing/processed-videos';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { type TestUser } from '../../../testing/users';
import { DAY_MS, MINUTE_MS } from '../../infrastructure/clock';
import { createExportQueries } from './export-records';
import { deleteExpiredExports, DOWNLOAD_LINK_LIFETIME_MS, EXPORT_LIMIT } from './exports.service';

const server = await setUpTestServer();

const COMMON_TABLES = [
  'users',
  'identities',
  'sessions',
  'images',
  'notifications',
  'connections',
  'connectionDeclines',
  'messages',
  'blocks',
  'reports',
  'deletionRequests',
];
const SHORTLIST_TABLES = ['shortlists', 'shortlistItems'];
const APPLICATION_TABLES = ['applications', 'applicationHistoryEntries'];
const TABLES_BY_ROLE = {
  player: ['playerProfiles', 'careerEntries', 'videos', 'videoRenditions', ...APPLICATION_TABLES],
  club: ['clubs', 'opportunities', ...APPLICATION_TABLES, ...SHORTLIST_TABLES],
  scout: ['proProfiles', ...SHORTLIST_TABLES],
  agent: ['proProfiles', ...SHORTLIST_TABLES],
};

async function createFinishedExport(user: TestUser) {
  const { id } = await requestTestExport(user);
  await server.runJobs();
  const linkPath = `/deletion-requests/${id}/download-link`;
  const { url } = await requireSuccess(user.client.post<DownloadLink>(linkPath));
  return { id, linkPath, url };
}

async function downloadArchive(user: TestUser): Promise<Unzipped> {
  const { url } = await createFinishedExport(user);
  return unzipSync(await downloadFile(url));
}

function readArchiveText(archive: Unzipped): string {
  return Object.values(archive)
    .map((content) => strFromU8(content))
    .join();
}

describe('the content of an export', async () => {
  const accounts = await createPopulatedAccounts(server);
  const archives = {
    player: await downloadArchive(accounts.player),
    scout: await downloadArchive(accounts.scout),
    club: await downloadArchive(accounts.club),
    agent: await downloadArchive(accounts.agent),
  };

  it('has an export rule for every table', async () => {
    const tables = await server.database.introspection.getTables();

    const tableNames = tables
      .filter((table) => table.schema === 'public')
      .map((table) =>
        table.name.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase()),
      );

    const queries = createExportQueries(server.database, accounts.player.account.id);
    expect(Object.keys(queries).sort()).toEqual(tableNames.sort());
  });

  it.each(ROLES)('has records from each table that holds data of a %s', (role) => {
    const fileNames = Object.entries(archives[role])
      .filter(([name, content]) => name.startsWith('records/') && strFromU8(content) !== '[]')
      .map(([name]) => name);

    const expectedTables = [...COMMON_TABLES, ...TABLES_BY_ROLE[role]];
    expect(fileNames.sort()).toEqual(expectedTables.map((table) => `records/${table}.json`).sort());
  });

  it.each(ROLES)('has the email and every text of a %s', (role) => {
    const { email, texts } = accounts[role];

    const archiveText = readArchiveText(archives[role]);

    expect([email, ...texts].filter((text) => !archiveText.includes(text))).toEqual([]);
  });

  it.each(ROLES)('has the image of a %s', async (role) => {
    const { id, url } = accounts[role].image;

    expect(archives[role][`images/${id}/large.webp`]).toEqual(
      new Uint8Array(await downloadFile(url)),
    );
  });

  it('has the media files of a player, and no others', () => {
    const { image, videoId } = accounts.player;

    const fileNames = Object.keys(archives.player).filter((name) => !name.startsWith('records/'));

    expect(fileNames).toEqual([
      `images/${image.id}/small.webp`,
      `images/${image.id}/large.webp`,
      `videos/${videoId}/thumbnail.jpg`,
      `videos/${videoId}/720p.mp4`,
    ]);
  });

  it.each(['Private note', 'Shortlist note', 'passwordHash'])('omits "%s" for a player', (text) => {
    expect(readArchiveText(archives.player)).not.toContain(text);
  });

  it('omits the email and birth date of an applicant for a club', () => {
    const archiveText = readArchiveText(archives.club);

    expect(archiveText).not.toContain(accounts.player.email);
    expect(archiveText).not.toContain(accounts.player.profile.birthDate);
  });

  it('omits the reports and blocks that target the user', async () => {
    const archiveText = readArchiveText(await downloadArchive(accounts.offender));

    expect(archiveText).not.toMatch(/targetId|blockerUserId|isEnded/);
  });
});

describe('access to an export', () => {
  it('lists a finished export with its size and expiry', async () => {
    server.clock.setTime('2030-06-15T12:00:00Z');
    const player = await createTestPlayer(server);

    const archive = await downloadFile((await createFinishedExport(player)).url);

    const [request] = await listAllItems<DeletionRequest>(player.client, '/deletion-requests');
    expect(request).toMatchObject({ status: 'done', sizeBytes: archive.length });
    expect(request?.expiresAt).toContain('2030-06-22T12:00');
  });

  it('returns the pending export for a repeated request', async () => {
    const player = await createTestPlayer(server);

    const [first, second] = await Promise.all([
      requestTestExport(player),
      requestTestExport(player),
    ]);

    expect(second).toEqual(first);
  });

  it('gives no link to another user', async () => {
    const { linkPath } = await createFinishedExport(await createTestPlayer(server));
    const otherPlayer = await createTestPlayer(server);

    expect((await otherPlayer.client.post(linkPath)).status).toBe(404);
  });

  it('refuses an expired link', async () => {
    const { url } = await createFinishedExport(await createTestPlayer(server));

    server.clock.advanceTime(DOWNLOAD_LINK_LIFETIME_MS + MINUTE_MS);

    expect((await server.anonymousClient.get(url)).status).toBe(401);
  });

  it('refuses a link as soon as the account is deleted', async () => {
    const player = await createTestPlayer(server);
    const { url } = await createFinishedExport(player);

    await requireSuccess(player.client.delete('/account'));

    expect((await server.anonymousClient.get(url)).status).toBe(404);
  });

  it('keeps the archive until 7 days have passed', async () => {
    const { id } = await createFinishedExport(await createTestPlayer(server));
    server.clock.advanceTime(7 * DAY_MS - MINUTE_MS);

    await deleteExpiredExports(server);

    expect(await server.fileStore.listIds('exports')).toContain(id);
  });

  it('gives no link after 7 days', async () => {
    const player = await createTestPlayer(server);
    const { linkPath } = await createFinishedExport(player);

    server.clock.advanceTime(7 * DAY_MS);

    expect((await player.client.post(linkPath)).status).toBe(404);
  });

  it('removes the archive after 7 days', async () => {
    const { id } = await createFinishedExport(await createTestPlayer(server));
    server.clock.advanceTime(7 * DAY_MS);

    await deleteExpiredExports(server);

    expect(await server.fileStore.listIds('exports')).not.toContain(id);
  });

  it('returns 429 after the daily limit of the account', async () => {
    const { client, account } = await createTestPlayer(server);
    await exhaustRateLimit(server, EXPORT_LIMIT, account.id);

    expect((await client.post('/deletion-requests', { kind: 'export' })).status).toBe(429);
  });
});
