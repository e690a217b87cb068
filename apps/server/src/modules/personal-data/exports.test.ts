import type { PersonalDataRequest } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { downloadTestExport, requestTestExport } from '../../../testing/exports';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { type TestUser } from '../../../testing/users';
import { DAY_MS, MINUTE_MS } from '../../infrastructure/clock';
import { deleteExpiredExports } from './exports.service';

const server = await setUpTestServer();

async function createFinishedExport(user: TestUser) {
  const { id } = await requestTestExport(user);
  await server.runJobs();
  return { id, archivePath: `/deletion-requests/${id}/archive` };
}

describe('/deletion-requests', () => {
  it('lists a finished export with its size and expiry', async () => {
    server.clock.setTime('2030-06-15T12:00:00Z');
    const player = await createTestPlayer(server);
    const { id } = await createFinishedExport(player);

    const archive = await downloadTestExport(server, player, id);

    const [request] = await listAllItems<PersonalDataRequest>(player.client, '/deletion-requests');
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

  it('keeps only the newest export of a user', async () => {
    const player = await createTestPlayer(server);
    const older = await createFinishedExport(player);

    const newer = await createFinishedExport(player);

    expect(await listAllItems(player.client, '/deletion-requests')).toMatchObject([
      { id: newer.id },
    ]);
    expect(await server.fileStore.listIds('exports')).not.toContain(older.id);
  });

  it('returns 404 for the archive of another user', async () => {
    const { archivePath } = await createFinishedExport(await createTestPlayer(server));
    const otherPlayer = await createTestPlayer(server);

    expect((await otherPlayer.client.get(archivePath)).status).toBe(404);
  });

  it('returns 401 for an archive requested without an access token', async () => {
    const { archivePath } = await createFinishedExport(await createTestPlayer(server));

    expect((await server.anonymousClient.get(archivePath)).status).toBe(401);
  });

  it('keeps the archive until 7 days have passed', async () => {
    const { id } = await createFinishedExport(await createTestPlayer(server));
    server.clock.advanceTime(7 * DAY_MS - MINUTE_MS);

    await deleteExpiredExports(server);

    expect(await server.fileStore.listIds('exports')).toContain(id);
  });

  it('returns 404 for an archive after 7 days', async () => {
    const player = await createTestPlayer(server);
    const { archivePath } = await createFinishedExport(player);

    server.clock.advanceTime(7 * DAY_MS);

    expect((await player.client.get(archivePath)).status).toBe(404);
  });

  it('removes the archive after 7 days', async () => {
    const { id } = await createFinishedExport(await createTestPlayer(server));
    server.clock.advanceTime(7 * DAY_MS);

    await deleteExpiredExports(server);

    expect(await server.fileStore.listIds('exports')).not.toContain(id);
  });

  it('returns 429 after the daily limit of the account', async () => {
    const { client, account } = await createTestPlayer(server);
    await exhaustRateLimit(server, 'dataExport', account.id);

    expect((await client.post('/deletion-requests', { kind: 'export' })).status).toBe(429);
  });
});
