import type { ClubOpportunity } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { insertTestApplicants } from '../../../testing/applicants';
import { createTestApplication, updateTestApplication } from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { createTestDraft, createTestOpportunity } from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

describe('GET /club/opportunities', () => {
  it('pages drafts and published opportunities, newest first', async () => {
    const club = await createTestClub(server);
    await createTestOpportunity(club, { title: 'First' });
    await createTestDraft(club, { title: 'Second' });

    const items = await listAllItems(club.client, '/club/opportunities', { limit: 1 });

    expect(items).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
  });

  it('filters by status', async () => {
    const club = await createTestClub(server);
    await createTestOpportunity(club);
    const draft = await createTestDraft(club);

    const items = await listAllItems(club.client, '/club/opportunities', { status: 'draft' });

    expect(items).toMatchObject([{ id: draft.id }]);
  });

  it('counts the applicants of each opportunity by status', async () => {
    const club = await createTestClub(server);
    const { id } = await createTestOpportunity(club);
    await insertTestApplicants(server, id, 3, 'in_review');
    await insertTestApplicants(server, id, 2, 'accepted');
    await createTestOpportunity(club);

    const items = await listAllItems<ClubOpportunity>(club.client, '/club/opportunities');

    expect(items.map((item) => item.applicantCounts)).toMatchObject([
      { totalCount: 0 },
      {
        totalCount: 5,
        filledPlaceCount: 2,
        statusCounts: { in_review: 3, accepted: 2, rejected: 0 },
      },
    ]);
  });
});

describe('GET /club/opportunities/:id', () => {
  it.each([
    [1, 'confirmed'],
    [0, 'declined'],
  ] as const)(
    'has filledPlaceCount %i when the only accepted player has %s',
    async (expectedCount, attendanceStatus) => {
      const { club, player, opportunity, application } = await createTestApplication(server, {
        status: 'accepted',
      });
      await updateTestApplication(player, application.id, { attendanceStatus });

      const { body } = await club.client.get<ClubOpportunity>(
        `/club/opportunities/${opportunity.id}`,
      );

      expect(body.applicantCounts.filledPlaceCount).toBe(expectedCount);
    },
  );
});
