import { expect, it } from 'vitest';

import {
  createTestApplication,
  submitTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { listTestNotifications } from '../../../testing/notifications';
import { createTestOpportunity } from '../../../testing/opportunities';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

async function createTwoApplications() {
  const { club, opportunity, application } = await createTestApplication(server);
  const latestPlayer = await createTestPlayer(server);
  const { id } = await submitTestApplication(latestPlayer, opportunity.id);
  return { club, opportunity, latestPlayer, firstId: application.id, latestId: id };
}

it('merges the applications to one opportunity', async () => {
  const { club, opportunity } = await createTwoApplications();

  expect(await listTestNotifications(club)).toMatchObject([
    { type: 'application_submitted', opportunityId: opportunity.id, eventCount: 2 },
  ]);
});

it('has one notification for each opportunity', async () => {
  const { club, player } = await createTestApplication(server);

  await submitTestApplication(player, (await createTestOpportunity(club)).id);

  expect(await listTestNotifications(club)).toHaveLength(2);
});

it('replaces a notification that the club has read', async () => {
  const { club, opportunity } = await createTestApplication(server);
  await club.client.post('/notifications/read', {});

  await submitTestApplication(await createTestPlayer(server), opportunity.id);

  expect(await listTestNotifications(club)).toMatchObject([{ isRead: false, eventCount: 1 }]);
});

it('counts down while an application is unanswered', async () => {
  const { club, latestId } = await createTwoApplications();

  await updateTestApplication(club, latestId, { status: 'accepted' });

  expect(await listTestNotifications(club)).toMatchObject([{ isRead: false, eventCount: 1 }]);
});

it('clears when every application is answered', async () => {
  const { club, firstId, latestId } = await createTwoApplications();

  await club.client.post('/applications/decisions', {
    applicationIds: [firstId, latestId],
    status: 'rejected',
  });

  expect(await listTestNotifications(club)).toEqual([]);
});

it('stays when the latest applicant deletes the account', async () => {
  const { club, latestPlayer } = await createTwoApplications();

  await latestPlayer.client.delete('/account');
  await server.runJobs();

  expect(await listTestNotifications(club, 'application_submitted')).toHaveLength(1);
});
