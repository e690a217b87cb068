import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { createTestClub } from '../../../testing/clubs';
import { uploadTestImage } from '../../../testing/images';
import { createTestOpportunity } from '../../../testing/opportunities';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUpload, openChunkRequest } from '../../../testing/videos';
import { runInTransaction } from '../../context';
import { getFileSize } from '../../infrastructure/file-store';
import { ORIGINAL_FILE_NAME } from '../videos/video-files';

const server = await setUpTestServer();
const fileStore = { ...server.fileStore };

const POLL_OPTIONS = { timeout: 30_000 };

async function waitForBlockedQueries(expectedCount: number): Promise<void> {
  const query = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;
  const listBlockedQueries = async () => (await query.execute(server.database)).rows;
  await expect.poll(listBlockedQueries, POLL_OPTIONS).toHaveLength(expectedCount);
}

it('returns 404 to a player who applies while the club deletes its account', async () => {
  const club = await createTestClub(server);
  const { id: opportunityId } = await createTestOpportunity(club);
  const player = await createTestPlayer(server);

  // The lock stops the deletion after it has locked the club's user, and before the opportunity.
  const requests = await server.database.transaction().execute(async (transaction) => {
    await sql`select from opportunities where id = ${opportunityId} for update`.execute(
      transaction,
    );
    const deletion = club.client.delete('/account');
    await waitForBlockedQueries(1);
    const application = player.client.post('/applications', { opportunityId });
    await waitForBlockedQueries(2);
    return [deletion, application];
  });

  expect(await Promise.all(requests)).toMatchObject([{ status: 204 }, { status: 404 }]);
});

it('repeats the transaction that PostgreSQL aborts to end a deadlock', async () => {
  const lockInOrder = (firstKey: number, secondKey: number) =>
    runInTransaction(server, async ({ database }) => {
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(database);
      await sql`select pg_advisory_xact_lock_shared(0)`.execute(database);
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(database);
      return 'committed';
    });

  // Lock 0 stops both transactions until each holds its first lock.
  const transactions = await server.database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(0)`.execute(transaction);
    const pendingTransactions = [lockInOrder(1, 2), lockInOrder(2, 1)];
    await waitForBlockedQueries(2);
    return pendingTransactions;
  });

  expect(await Promise.all(transactions)).toEqual(['committed', 'committed']);
});

it('returns 404 and keeps no file when the account is purged during its photo upload', async () => {
  const { client } = await createTestPlayer(server);
  vi.spyOn(server.fileStore, 'createDirectory').mockImplementationOnce(async (category, id) => {
    await client.delete('/account');
    await server.runJobs();
    await fileStore.createDirectory(category, id);
  });

  await expect(uploadTestImage(client)).rejects.toThrow('status 404');
  expect(await fileStore.listIds('images')).toEqual([]);
});

it('returns 404 to a video chunk whose directory the purge has removed before its row', async () => {
  const { client } = await createTestPlayer(server);
  const upload = await createTestUpload(client, { sizeBytes: 6 });
  const chunk = openChunkRequest(upload, { start: 0, length: 6 });
  chunk.request.write('abc');
  const filePath = fileStore.getPath('videos', upload.id, ORIGINAL_FILE_NAME);
  await expect.poll(() => getFileSize(filePath), POLL_OPTIONS).toBe(3);

  await client.delete('/account');
  await fileStore.removeDirectory('videos', upload.id);
  chunk.request.end('def');

  expect(await chunk.response).toMatchObject({ status: 404 });
});

it('removes a directory that an upload creates again during the purge', async () => {
  await server.runJobs();
  const { client } = await createTestPlayer(server);
  const upload = await createTestUpload(client);
  vi.spyOn(server.fileStore, 'removeDirectory').mockImplementationOnce(fileStore.createDirectory);

  await client.delete('/account');
  await server.runJobs();

  expect(await fileStore.listIds('videos')).not.toContain(upload.id);
});
