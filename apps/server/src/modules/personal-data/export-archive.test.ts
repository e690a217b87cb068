import { LANGUAGES, ROLES } from '@lucarne/contracts';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { describe, expect, it } from 'vitest';

import { createTestApplication, updateTestApplication } from '../../../testing/applications';
import { blockTestUser } from '../../../testing/connections';
import { downloadTestExport, readTestExport, requestTestExport } from '../../../testing/exports';
import { createPopulatedAccounts } from '../../../testing/populated-accounts';
import { downloadFile } from '../../../testing/processed-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { type TestUser } from '../../../testing/users';
import { getViewer } from '../../access/viewer';
import { EXPORT_README } from '../../locales/export-readme';
import { createExportQueries } from './export-records';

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
const PROFESSIONAL_TABLES = ['shortlists', 'shortlistItems', 'verifications'];
const APPLICATION_TABLES = ['applications', 'applicationHistoryEntries'];
const TABLES_BY_ROLE = {
  player: ['playerProfiles', 'careerEntries', 'videos', 'videoRenditions', ...APPLICATION_TABLES],
  club: ['clubs', 'opportunities', ...APPLICATION_TABLES, ...PROFESSIONAL_TABLES],
  scout: ['proProfiles', ...PROFESSIONAL_TABLES],
  agent: ['proProfiles', ...PROFESSIONAL_TABLES],
};

async function downloadArchive(user: TestUser): Promise<Unzipped> {
  const { id } = await requestTestExport(user);
  await server.runJobs();
  return unzipSync(await downloadTestExport(server, user, id));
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

    const queries = createExportQueries(
      server,
      await getViewer(server.database, accounts.player.account.id),
    );
    expect(Object.keys(queries).sort()).toEqual(tableNames.sort());
  });

  it.each(ROLES)('has records from each table that holds data of the role %s', (role) => {
    const fileNames = Object.entries(archives[role])
      .filter(([name, content]) => name.startsWith('records/') && strFromU8(content) !== '[]')
      .map(([name]) => name);

    const expectedTables = [...COMMON_TABLES, ...TABLES_BY_ROLE[role]];
    expect(fileNames.sort()).toEqual(expectedTables.map((table) => `records/${table}.json`).sort());
  });

  it.each(ROLES)('has the email and every text of a user with the role %s', (role) => {
    const { email, texts } = accounts[role];

    const archiveText = readArchiveText(archives[role]);

    expect([email, ...texts].filter((text) => !archiveText.includes(text))).toEqual([]);
  });

  it.each(ROLES)('has the image of a user with the role %s', async (role) => {
    const { id, url } = accounts[role].image;

    expect(archives[role][`images/${id}/large.webp`]).toEqual(
      new Uint8Array(await downloadFile(url)),
    );
  });

  it('has the media files of a player, and no others', () => {
    const { image, videoId } = accounts.player;

    const fileNames = Object.keys(archives.player).filter((name) => !name.startsWith('records/'));

    expect(fileNames).toEqual([
      'README.txt',
      `images/${image.id}/small.webp`,
      `images/${image.id}/large.webp`,
      `videos/${videoId}/thumbnail.jpg`,
      `videos/${videoId}/720p.mp4`,
    ]);
  });

  it.each([
    ['users', { cityName: 'Lyon' }],
    ['applications', { clubName: accounts.club.displayName }],
    ['messages', { senderName: accounts.scout.displayName }],
  ])('names what the IDs of %s stand for', (table, expectedFields) => {
    const records: unknown = JSON.parse(
      strFromU8(archives.player[`records/${table}.json`] ?? new Uint8Array()),
    );

    expect(records).toContainEqual(expect.objectContaining(expectedFields));
  });

  it.each(LANGUAGES)('describes every file in the readme of the language %s', (language) => {
    const tables = Object.keys(archives.player).flatMap(
      (name) => /^records\/(\w+)/.exec(name)?.[1] ?? [],
    );

    expect(tables.filter((table) => !EXPORT_README[language].text.includes(table))).toEqual([]);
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

it.each([
  ['player', 'scout'],
  ['player', 'club'],
  ['club', 'player'],
] as const)(
  'removes from the finished export of a %s the texts of a purged %s',
  async (role, purgedRole) => {
    const { [role]: user, [purgedRole]: purgedUser } = await createPopulatedAccounts(server);
    const { id } = await requestTestExport(user);
    await server.runJobs();

    await requireSuccess(purgedUser.client.delete('/account'));
    await server.runJobs();

    const archiveText = readArchiveText(unzipSync(await downloadTestExport(server, user, id)));
    expect(purgedUser.texts.filter((text) => archiveText.includes(text))).toEqual([]);
  },
);

it('omits the note of a club that the player has blocked', async () => {
  const { club, player, application } = await createTestApplication(server);
  await updateTestApplication(club, application.id, { status: 'rejected', note: 'Call me' });
  await blockTestUser(player, club);

  expect(await readTestExport(server, player)).not.toContain('Call me');
});

it('does not name an applicant who has blocked the club', async () => {
  const { club, player } = await createTestApplication(server);
  await blockTestUser(player, club);

  expect(await readTestExport(server, club)).not.toContain(player.account.displayName);
});
