import { expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import {
  blockTestUser,
  connectTestUsers,
  createTestPair,
  sendTestMessage,
} from '../../../testing/connections';
import { createTestDraft } from '../../../testing/opportunities';
import { createTestPlayer } from '../../../testing/players';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { insertReadyVideo } from '../../../testing/ready-videos';
import { postReport } from '../../../testing/reports';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { deleteExpiredReports } from './reports.service';

const server = await setUpTestServer();

function findReport(reportId: string) {
  return server.database
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirst();
}

async function createReceivedMessage() {
  const { scout, player } = await createTestPair(server);
  const connection = await connectTestUsers(scout, player);
  return { scout, player, message: await sendTestMessage(scout, connection.id, 'Send 200 €') };
}

it('copies the name and profile text of a reported user', async () => {
  const { scout, player } = await createTestPair(server, {
    displayName: 'Awa',
    objectives: 'Ligue 1',
  });

  const { body } = await postReport(scout, 'user', player.account.id);

  expect(await findReport(body.id)).toMatchObject({ reportedText: 'Awa\nLigue 1' });
});

it('attributes a reported video to its player', async () => {
  const { scout, player } = await createTestPair(server);
  const videoId = await insertReadyVideo(server, player.profile.id, { title: 'Final' });

  const { body } = await postReport(scout, 'video', videoId);

  expect(await findReport(body.id)).toMatchObject({
    reportedUserId: player.account.id,
    reportedText: 'Final',
  });
});

it('attributes a reported opportunity to its club', async () => {
  const { club, player, opportunity } = await createTestApplication(server, {
    opportunity: { title: 'Trial', description: 'Fee: 50 €' },
  });

  const { body } = await postReport(player, 'opportunity', opportunity.id);

  expect(await findReport(body.id)).toMatchObject({
    reportedUserId: club.account.id,
    reportedText: 'Trial\nFee: 50 €',
  });
});

it('accepts a report of a user who has blocked the caller', async () => {
  const { scout, player } = await createReceivedMessage();

  await blockTestUser(scout, player);

  expect((await postReport(player, 'user', scout.account.id)).status).toBe(201);
});

it('accepts a report of a message whose sender has blocked the caller', async () => {
  const { scout, player, message } = await createReceivedMessage();
  await blockTestUser(scout, player);

  expect((await postReport(player, 'message', message.id)).status).toBe(201);
});

it('returns 404 for a hidden player', async () => {
  const { scout, player } = await createTestPair(server, { visibility: 'hidden' });

  expect((await postReport(scout, 'user', player.account.id)).status).toBe(404);
});

it('returns 404 for the video of a hidden player', async () => {
  const { scout, player } = await createTestPair(server, { visibility: 'hidden' });
  const videoId = await insertReadyVideo(server, player.profile.id);

  expect((await postReport(scout, 'video', videoId)).status).toBe(404);
});

it('returns 404 for a draft opportunity', async () => {
  const draft = await createTestDraft(await createTestClub(server));

  expect((await postReport(await createTestPlayer(server), 'opportunity', draft.id)).status).toBe(
    404,
  );
});

it('returns 404 for a message between two other users', async () => {
  const { message } = await createReceivedMessage();

  expect((await postReport(await createTestPlayer(server), 'message', message.id)).status).toBe(
    404,
  );
});

it('keeps a message and the identity of its sender after the sender is purged', async () => {
  const { scout, player, message } = await createReceivedMessage();
  const { body } = await postReport(player, 'message', message.id);

  await scout.client.delete('/account');
  await server.runJobs();

  expect(await findReport(body.id)).toMatchObject({
    reportedUserId: scout.account.id,
    reportedUserName: scout.account.displayName,
    reportedUserEmail: scout.email,
    reportedText: 'Send 200 €',
  });
});

it.each([
  ['keeps a report an hour before', '2031-06-15T11:00:00Z', true],
  ['deletes a report an hour after', '2031-06-15T13:00:00Z', false],
])('%s it is 12 months old', async (_description, time, isKept) => {
  server.clock.setTime('2030-06-15T12:00:00Z');
  const { scout, player } = await createTestPair(server);
  const { id } = await requireSuccess(postReport(player, 'user', scout.account.id));
  server.clock.setTime(time);

  await deleteExpiredReports(server);

  expect((await findReport(id)) !== undefined).toBe(isKept);
});

it('returns 429 after the daily limit of the account', async () => {
  const { scout, player } = await createTestPair(server);
  await exhaustRateLimit(server, 'report', player.account.id);

  expect((await postReport(player, 'user', scout.account.id)).status).toBe(429);
});
