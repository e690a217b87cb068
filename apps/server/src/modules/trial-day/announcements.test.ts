import { randomUUID } from 'node:crypto';

import type { SentAnnouncement } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
  type TestApplication,
} from '../../../testing/applications';
import { blockTestUser } from '../../../testing/connections';
import { listTestNotifications } from '../../../testing/notifications';
import { createTestOpportunity } from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { addAcceptedPlayer, postAnnouncement } from '../../../testing/trial-day';

const server = await setUpTestServer();

const MINOR = { birthDate: '2013-01-10' };

function createTrial(options: Parameters<typeof createTestApplication>[1] = {}) {
  return createTestApplication(server, { status: 'accepted', ...options });
}

async function listBodies({
  player,
  application,
}: Pick<TestApplication, 'player' | 'application'>) {
  const { announcements } = await getTestApplication(player, application.id);
  return announcements.map(({ body }) => body);
}

describe('an announcement to everyone', () => {
  it('comes with the application, oldest first', async () => {
    const trial = await createTrial();

    await postAnnouncement(trial, { body: 'Meet at gate B.' });
    await postAnnouncement(trial, { body: 'Bring water.' });

    expect(await listBodies(trial)).toEqual(['Meet at gate B.', 'Bring water.']);
  });

  it('notifies an accepted player', async () => {
    const trial = await createTrial();

    await postAnnouncement(trial);

    expect(await listTestNotifications(trial.player, 'announcement_received')).toMatchObject([
      { applicationId: trial.application.id },
    ]);
  });

  it.each(['shortlisted', 'rejected'] as const)('does not reach a %s player', async (status) => {
    const trial = await createTrial({ status });

    await postAnnouncement(trial);

    expect(await listBodies(trial)).toEqual([]);
  });

  it('is shown to a player who is accepted later', async () => {
    const trial = await createTrial();
    await postAnnouncement(trial, { body: 'Meet at gate B.' });

    expect(await listBodies(await addAcceptedPlayer(server, trial))).toEqual(['Meet at gate B.']);
  });

  it('stays with a recipient who is rejected later', async () => {
    const trial = await createTrial();
    await postAnnouncement(trial, { body: 'Meet at gate B.' });

    await updateTestApplication(trial.club, trial.application.id, { status: 'rejected' });

    expect(await listBodies(trial)).toEqual(['Meet at gate B.']);
  });

  it('is hidden from a player who has blocked the club', async () => {
    const trial = await createTrial();
    await blockTestUser(trial.player, trial.club);

    await postAnnouncement(trial);

    expect(await listBodies(trial)).toEqual([]);
  });

  it('reaches a minor, even from an unverified club', async () => {
    const trial = await createTrial({ player: MINOR });

    await postAnnouncement(trial, { body: 'Meet at gate B.' });

    expect(await listBodies(trial)).toEqual(['Meet at gate B.']);
  });
});

describe('an announcement to a selection', () => {
  it('reaches only the selected players', async () => {
    const trial = await createTrial();
    const other = await addAcceptedPlayer(server, trial);

    await postAnnouncement(trial, {
      body: 'Bring gloves.',
      applicationIds: [trial.application.id],
    });

    expect([await listBodies(trial), await listBodies(other)]).toEqual([['Bring gloves.'], []]);
  });

  it('reaches a minor from a verified club', async () => {
    const trial = await createTrial({ club: { isVerified: true }, player: MINOR });

    await postAnnouncement(trial, {
      body: 'Bring gloves.',
      applicationIds: [trial.application.id],
    });

    expect(await listBodies(trial)).toEqual(['Bring gloves.']);
  });

  it('is refused whole when an unverified club selects a minor', async () => {
    const trial = await createTrial();
    const minor = await addAcceptedPlayer(server, trial, MINOR);

    const applicationIds = [trial.application.id, minor.application.id];
    const response = await postAnnouncement(trial, { applicationIds });

    expect(response).toMatchObject({ status: 403, body: { code: 'announcement_selects_minor' } });
    expect(await listBodies(trial)).toEqual([]);
  });

  it('returns 409 when it selects only the applicant of another club', async () => {
    const [trial, otherTrial] = await Promise.all([createTrial(), createTrial()]);

    const response = await postAnnouncement(trial, { applicationIds: [otherTrial.application.id] });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'announcement_has_no_recipient' },
    });
  });

  it('returns 400 for an empty selection, instead of writing to everyone', async () => {
    const response = await postAnnouncement(await createTrial(), { applicationIds: [] });

    expect(response.status).toBe(400);
  });
});

describe('an announcement that asks for money', () => {
  const body = 'Send 200 euros for the visa fees.';

  it('has a safety warning, unlike an ordinary one', async () => {
    const trial = await createTrial();
    await postAnnouncement(trial, { body: 'Meet at 14:30 on 20/07/2090.' });
    await postAnnouncement(trial, { body });

    const { announcements } = await getTestApplication(trial.player, trial.application.id);

    expect(announcements).toMatchObject([{ hasSafetyWarning: false }, { hasSafetyWarning: true }]);
  });

  it('files a report when it reaches a minor', async () => {
    const trial = await createTrial({ player: MINOR });

    await postAnnouncement(trial, { body });

    const reports = server.database.selectFrom('reports').select('targetId');
    expect(await reports.execute()).toContainEqual({ targetId: trial.application.id });
  });
});

describe('POST /opportunities/:id/announcements', () => {
  it('creates one announcement from concurrent requests with the same ID', async () => {
    const trial = await createTrial();
    const input = { id: randomUUID(), body: 'Meet at gate B.' };

    const responses = await Promise.all([
      postAnnouncement(trial, input),
      postAnnouncement(trial, input),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect(await listBodies(trial)).toEqual(['Meet at gate B.']);
  });

  it('returns 400 for the ID of an announcement of another opportunity', async () => {
    const trial = await createTrial();
    const { body: announcement } = await postAnnouncement(trial);
    const opportunity = await createTestOpportunity(trial.club);

    const response = await postAnnouncement({ ...trial, opportunity }, { id: announcement.id });

    expect(response.status).toBe(400);
  });

  it.each([
    ['blank', ' \n'],
    ['too long', 'a'.repeat(1001)],
  ])('returns 400 for a body that is %s', async (_defect, body) => {
    expect((await postAnnouncement(await createTrial(), { body })).status).toBe(400);
  });
});

it('lists the sent announcements for the club, newest first', async () => {
  const trial = await createTrial();
  await addAcceptedPlayer(server, trial);
  await postAnnouncement(trial, { body: 'Meet at gate B.' });
  await postAnnouncement(trial, { body: 'Bring gloves.', applicationIds: [trial.application.id] });

  const path = `/opportunities/${trial.opportunity.id}/announcements`;

  expect(await listAllItems<SentAnnouncement>(trial.club.client, path, { limit: 1 })).toMatchObject(
    [
      { body: 'Bring gloves.', isForEveryone: false, recipientCount: 1 },
      { body: 'Meet at gate B.', isForEveryone: true, recipientCount: 2 },
    ],
  );
});
