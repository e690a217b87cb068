import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestApplication, type TestApplication } from '../testing/applications';
import { createTestClub } from '../testing/clubs';
import { refreshTokens, signUpThroughForm } from '../testing/oauth';
import {
  createTestDraft,
  createTestOpportunity,
  OPPORTUNITY_INPUT,
} from '../testing/opportunities';
import { exhaustRateLimit } from '../testing/rate-limits';
import { setUpTestServer } from '../testing/set-up-test-server';
import { requireSuccess, type TestResponse } from '../testing/test-client';
import { postAnnouncement, postArrivalTime } from '../testing/trial-day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './infrastructure/clock';
import type { RateLimitName } from './infrastructure/rate-limits';
import { findIdentity } from './modules/auth/credentials.service';

const server = await setUpTestServer();

interface LimitedWrite {
  route: string;
  limitName: RateLimitName;
  subject: 'club' | 'player' | 'opportunity' | 'application';
  sendRequest: (trial: TestApplication) => Promise<TestResponse<unknown>>;
}

const LIMITED_WRITES: LimitedWrite[] = [
  {
    route: 'POST /videos',
    limitName: 'videoCreation',
    subject: 'player',
    sendRequest: ({ player }) =>
      player.client.post('/videos', { id: randomUUID(), title: 'Goals', sizeBytes: 1000 }),
  },
  {
    route: 'POST /players/:id/views',
    limitName: 'profileView',
    subject: 'club',
    sendRequest: ({ club, player }) => club.client.post(`/players/${player.profile.id}/views`),
  },
  {
    route: 'POST /opportunities',
    limitName: 'opportunityCreation',
    subject: 'club',
    sendRequest: ({ club }) => club.client.post('/opportunities', OPPORTUNITY_INPUT),
  },
  {
    route: 'POST /opportunities/:id/publish',
    limitName: 'publication',
    subject: 'club',
    sendRequest: async ({ club }) =>
      club.client.post(`/opportunities/${(await createTestDraft(club)).id}/publish`),
  },
  {
    route: 'PUT /opportunities/:id',
    limitName: 'editPerPublishedOpportunity',
    subject: 'opportunity',
    sendRequest: ({ club, opportunity }) =>
      club.client.put(`/opportunities/${opportunity.id}`, { startTime: '09:15' }),
  },
  {
    route: 'POST /applications',
    limitName: 'application',
    subject: 'player',
    sendRequest: async ({ club, player }) =>
      player.client.post('/applications', {
        opportunityId: (await createTestOpportunity(club)).id,
      }),
  },
  {
    route: 'PATCH /applications/:id',
    limitName: 'decisionPerApplication',
    subject: 'application',
    sendRequest: ({ club, application }) =>
      club.client.patch(`/applications/${application.id}`, { status: 'rejected' }),
  },
  {
    route: 'POST /applications/decisions',
    limitName: 'decisionPerApplication',
    subject: 'application',
    sendRequest: ({ club, application }) =>
      club.client.post('/applications/decisions', {
        applicationIds: [application.id],
        status: 'rejected',
      }),
  },
  {
    route: 'PATCH /applications/:id',
    limitName: 'attendancePerApplication',
    subject: 'application',
    sendRequest: ({ player, application }) =>
      player.client.patch(`/applications/${application.id}`, { attendanceStatus: 'confirmed' }),
  },
  {
    route: 'POST /opportunities/:id/announcements',
    limitName: 'announcementPerOpportunity',
    subject: 'opportunity',
    sendRequest: (trial) => postAnnouncement(trial),
  },
  {
    route: 'POST /opportunities/:id/arrival-times',
    limitName: 'rosterUpdatePerApplication',
    subject: 'application',
    sendRequest: (trial) => postArrivalTime(trial, [trial.application.id], '09:15'),
  },
  {
    route: 'POST /shortlists',
    limitName: 'shortlistCreation',
    subject: 'club',
    sendRequest: ({ club }) => club.client.post('/shortlists', { name: 'Strikers' }),
  },
  {
    route: 'POST /shortlists/:id/items',
    limitName: 'shortlistItem',
    subject: 'club',
    sendRequest: async ({ club, player }) => {
      const { body } = await club.client.post<{ id: string }>('/shortlists', { name: 'Strikers' });
      return club.client.post(`/shortlists/${body.id}/items`, {
        playerProfileId: player.profile.id,
      });
    },
  },
  {
    route: 'POST /blocks',
    limitName: 'block',
    subject: 'player',
    sendRequest: ({ club, player }) => player.client.post('/blocks', { userId: club.account.id }),
  },
];

it.each(LIMITED_WRITES)(
  'returns 429 for $route after the limit $limitName',
  async ({ limitName, subject, sendRequest }) => {
    const trial = await createTestApplication(server, { status: 'accepted' });
    const record = trial[subject];
    await exhaustRateLimit(server, limitName, 'account' in record ? record.account.id : record.id);

    expect((await sendRequest(trial)).status).toBe(429);
  },
);

it('returns 429, which does not end the session, after the limit of token refreshes', async () => {
  const { credentials, tokens } = await signUpThroughForm(server);
  const identity = await findIdentity(server, credentials.email);
  await exhaustRateLimit(server, 'tokenRefresh', identity?.identityId ?? '');

  expect((await refreshTokens(server, tokens)).status).toBe(429);
});

it.each([
  ['en', 2.5 * HOUR_MS, 'Too many attempts. Try again in 3 h.'],
  ['fr', 4.5 * MINUTE_MS, 'Trop de tentatives. Réessayez dans 5 min.'],
])('states the wait in %s', async (language, remainingMs, expectedDetail) => {
  const club = await createTestClub(server);
  await exhaustRateLimit(server, 'shortlistCreation', club.account.id);
  server.clock.advanceTime(DAY_MS - remainingMs);

  const { body } = await club.client
    .withHeaders({ 'accept-language': language })
    .post('/shortlists', { name: 'Strikers' });

  expect(body.detail).toBe(expectedDetail);
});

describe('open opportunities', () => {
  async function publishConcurrently(club: TestApplication['club'], count: number) {
    const drafts = await Promise.all(Array.from({ length: count }, () => createTestDraft(club)));
    return Promise.all(drafts.map(({ id }) => club.client.post(`/opportunities/${id}/publish`)));
  }

  it('refuses 2 of 12 concurrent publications by an unverified club', async () => {
    const responses = await publishConcurrently(await createTestClub(server), 12);

    expect(responses.filter(({ body }) => body.code === 'opportunity_limit_reached')).toHaveLength(
      2,
    );
  });

  it('does not count a closed opportunity', async () => {
    const club = await createTestClub(server);
    const { id } = await createTestOpportunity(club);
    await requireSuccess(club.client.post(`/opportunities/${id}/close`));

    const responses = await publishConcurrently(club, 10);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(10);
  });
});

it('lets a verified club have 100 open opportunities', async () => {
  const club = await createTestClub(server, { isVerified: true });
  for (let openCount = 0; openCount < 100; openCount++) await createTestOpportunity(club);

  await expect(createTestOpportunity(club)).rejects.toThrow('opportunity_limit_reached');
});
