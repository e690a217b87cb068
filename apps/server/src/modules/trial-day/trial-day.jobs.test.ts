import { expect, it } from 'vitest';

import { createTestApplication, updateTestApplication } from '../../../testing/applications';
import { listTestNotifications } from '../../../testing/notifications';
import { closeTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import type { TestUser } from '../../../testing/users';
import { sendTrialReminders } from './trial-day.jobs';

const server = await setUpTestServer();

// The venue is Lyon, two hours ahead of UTC.
const EVENT_DATES = { eventDate: '2030-06-20', deadline: '2030-06-18' };
const DAY_BEFORE_EVENT = '2030-06-19T10:00:00Z';

function createAcceptedApplication() {
  return createTestApplication(server, { status: 'accepted', opportunity: EVENT_DATES });
}

async function runJobAt(time: string): Promise<void> {
  server.clock.setTime(time);
  await sendTrialReminders(server);
}

async function countReminders(player: TestUser): Promise<number> {
  return (await listTestNotifications(player, 'trial_reminder')).length;
}

it.each([
  ['2030-06-18T21:45:00Z', 0],
  ['2030-06-19T05:45:00Z', 0],
  ['2030-06-19T06:00:00Z', 1],
  ['2030-06-19T21:45:00Z', 1],
  ['2030-06-20T07:00:00Z', 0],
])('at %s, sends %i reminder', async (time, expectedCount) => {
  const { player } = await createAcceptedApplication();

  await runJobAt(time);

  expect(await countReminders(player)).toBe(expectedCount);
});

it('does not remind again a player who has read the reminder', async () => {
  const { player } = await createAcceptedApplication();
  await runJobAt(DAY_BEFORE_EVENT);
  await requireSuccess(player.client.post('/notifications/read', {}));

  await runJobAt(DAY_BEFORE_EVENT);

  expect(await countReminders(player)).toBe(1);
});

it('reminds again before a new date', async () => {
  const { club, player, opportunity } = await createAcceptedApplication();
  await runJobAt(DAY_BEFORE_EVENT);
  await requireSuccess(player.client.post('/notifications/read', {}));
  await requireSuccess(
    club.client.put(`/opportunities/${opportunity.id}`, { eventDate: '2030-06-22' }),
  );

  await runJobAt('2030-06-21T10:00:00Z');

  expect(await countReminders(player)).toBe(2);
});

it('reminds after applications have closed', async () => {
  const { club, player, opportunity } = await createAcceptedApplication();
  await closeTestOpportunity(club, opportunity.id);

  await runJobAt(DAY_BEFORE_EVENT);

  expect(await countReminders(player)).toBe(1);
});

it('does not remind a shortlisted player', async () => {
  const { player } = await createTestApplication(server, {
    status: 'shortlisted',
    opportunity: EVENT_DATES,
  });

  await runJobAt(DAY_BEFORE_EVENT);

  expect(await countReminders(player)).toBe(0);
});

it('does not remind a player who declined', async () => {
  const { player, application } = await createAcceptedApplication();
  await updateTestApplication(player, application.id, { attendanceStatus: 'declined' });

  await runJobAt(DAY_BEFORE_EVENT);

  expect(await countReminders(player)).toBe(0);
});

it('does not remind of a cancelled event', async () => {
  const { club, player, opportunity } = await createAcceptedApplication();
  await closeTestOpportunity(club, opportunity.id, 'Storm');

  await runJobAt(DAY_BEFORE_EVENT);

  expect(await countReminders(player)).toBe(0);
});
