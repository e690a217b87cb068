import { readdir } from 'node:fs/promises';

import { ROLES, type PlayerDetail } from '@lucarne/contracts';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { requestTestExport } from '../../../testing/exports';
import { uploadTestImage } from '../../../testing/images';
import { refreshTokens, signUpThroughForm } from '../../../testing/oauth';
import { createTestPlayer } from '../../../testing/players';
import { createPopulatedAccounts } from '../../../testing/populated-accounts';
import { getRenditionUrl } from '../../../testing/processed-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestIdentity, createTestUser } from '../../../testing/users';
import { recoverPendingRequests, REQUEST_TIMEOUT_MS } from './request-queue';

const server = await setUpTestServer();

/** Searches every column of every table, including those of the job queue. */
async function findTablesContaining(values: string[]): Promise<string[]> {
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { schema = 'public', name } of await server.database.introspection.getTables()) {
    const { rows } = await sql`
      select 1 from ${sql.id(schema, name)} as record where record::text like any(${patterns})
    `.execute(server.database.withoutPlugins());
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

function listFiles(): Promise<string[]> {
  return readdir(server.config.mediaDirectory, { recursive: true });
}

describe.each(ROLES)('the deletion of an account with the role %s', (role) => {
  it('revokes the access token and the refresh token at once', async () => {
    const { client, tokens } = await signUpThroughForm(server);
    const input = { role, displayName: 'Sam', cityId: CITY_IDS.lyon, language: 'en' };
    await requireSuccess(client.post('/account', input));

    await requireSuccess(client.delete('/account'));

    expect((await client.get('/account')).status).toBe(401);
    expect((await refreshTokens(server, tokens)).body.error).toBe('invalid_grant');
  });

  it('invalidates the user’s own media URLs at once', async () => {
    const { client } = await createTestUser(server, { role });
    const image = await uploadTestImage(client);

    await requireSuccess(client.delete('/account'));

    expect((await server.anonymousClient.get(image.url)).status).toBe(404);
  });

  it('leaves no data of the user in any table or file after the purge, except reports', async () => {
    const accounts = await createPopulatedAccounts(server);
    const user = accounts[role];
    const dataExport = await requestTestExport(user);
    await server.runJobs();
    const fileIds = [user.image.id, dataExport.id, ...('videoId' in user ? [user.videoId] : [])];
    const profileIds = 'profile' in user ? [user.profile.id] : [];
    const values = [
      user.account.id,
      user.identityId,
      user.email,
      ...profileIds,
      ...fileIds,
      ...user.texts,
    ];
    const expectedFiles = (await listFiles()).filter(
      (file) => !fileIds.some((id) => file.includes(id)),
    );

    await requireSuccess(user.client.delete('/account'));
    await server.runJobs();

    expect(await findTablesContaining(values)).toEqual(['reports']);
    expect(await listFiles()).toEqual(expectedFiles);
  });

  it('keeps an account that was created with the same email before the purge', async () => {
    const { client, email } = await createTestUser(server, { role });
    await requireSuccess(client.delete('/account'));
    const newUser = await createTestUser(server, { role, email });
    const image = await uploadTestImage(newUser.client);

    await server.runJobs();

    expect((await newUser.client.get('/account')).body).toEqual(newUser.account);
    expect((await server.anonymousClient.get(image.url)).status).toBe(200);
  });
});

it('invalidates the share link of a player, and its media URLs, at once', async () => {
  const { player } = await createPopulatedAccounts(server);
  const profilePath = `/shared-profiles/${player.shareToken}`;
  const { photoUrl, videos } = await requireSuccess(
    server.anonymousClient.get<PlayerDetail>(profilePath),
  );
  const urls = [
    profilePath,
    `/p/${player.shareToken}`,
    String(photoUrl),
    getRenditionUrl(videos[0], '720p'),
  ];
  const getStatuses = () =>
    Promise.all(urls.map(async (url) => (await server.anonymousClient.get(url)).status));
  expect(await getStatuses()).toEqual([200, 200, 200, 200]);

  await requireSuccess(player.client.delete('/account'));

  expect(await getStatuses()).toEqual([404, 404, 404, 404]);
});

it('deletes the account for a request of the kind delete', async () => {
  const { client, account, email } = await createTestPlayer(server);

  await requireSuccess(client.post('/deletion-requests', { kind: 'delete' }));
  await server.runJobs();

  expect(await findTablesContaining([account.id, email])).toEqual([]);
});

it('deletes an identity that has not selected a role', async () => {
  const { client, email } = await createTestIdentity(server);

  await requireSuccess(client.delete('/account'));

  expect(await findTablesContaining([email])).toEqual([]);
});

it('purges a user whose job is locked by a killed worker', async () => {
  const { client, account } = await createTestPlayer(server, { displayName: 'Interrupted purge' });
  await requireSuccess(client.delete('/account'));
  await sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed'`.execute(
    server.database,
  );
  server.clock.advanceTime(REQUEST_TIMEOUT_MS);

  await recoverPendingRequests(server);
  await server.runJobs();

  expect(await findTablesContaining([account.displayName])).toEqual([]);
});
