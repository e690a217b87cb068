import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { listTestNotifications } from '../../../testing/notifications';
import { closeTestOpportunity, createTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import type { TestUser } from '../../../testing/users';

const server = await setUpTestServer();

async function purgeUser({ client }: TestUser): Promise<void> {
  await requireSuccess(client.delete('/account'));
  await server.runJobs();
}

function findOpportunityRow(id: string) {
  return server.database
    .selectFrom('opportunities')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

describe('the purge of a club', () => {
  it('leaves an applicant the title and date of a cancelled opportunity', async () => {
    const { club, player, application } = await createTestApplication(server, {
      opportunity: { title: 'U19 trial', eventDate: '2030-07-20', deadline: '2030-07-10' },
    });

    await purgeUser(club);

    const { opportunity } = await getTestApplication(player, application.id);
    expect(opportunity).toMatchObject({
      title: 'U19 trial',
      eventDate: '2030-07-20',
      isCancelled: true,
      club: null,
    });
  });

  it('leaves an applicant only a cancellation notification with no sender', async () => {
    const { club, player } = await createTestApplication(server, { status: 'accepted' });

    await purgeUser(club);

    expect(await listTestNotifications(player)).toMatchObject([
      { type: 'opportunity_cancelled', senderName: null },
    ]);
  });

  it.each([
    ['a cancellation on the day of', '2030-07-20T12:00:00Z', 1],
    ['no cancellation on the day after', '2030-07-21T12:00:00Z', 0],
  ])('sends %s a closed trial', async (_description, time, expectedCount) => {
    const { club, player, opportunity } = await createTestApplication(server, {
      status: 'accepted',
      opportunity: { eventDate: '2030-07-20', deadline: '2030-07-10' },
    });
    await closeTestOpportunity(club, opportunity.id);
    server.clock.setTime(time);

    await purgeUser(club);

    expect(await listTestNotifications(player, 'opportunity_cancelled')).toHaveLength(
      expectedCount,
    );
  });

  it('erases the other text that the club wrote', async () => {
    const { club, opportunity, application } = await createTestApplication(server, {
      opportunity: { description: 'ERASED', requirements: 'ERASED', venueAddress: 'ERASED' },
    });
    await updateTestApplication(club, application.id, {
      status: 'rejected',
      note: 'ERASED',
      privateNote: 'ERASED',
    });

    await purgeUser(club);

    const rows = await server.database
      .selectFrom('opportunities')
      .innerJoin('applications', 'applications.opportunityId', 'opportunities.id')
      .innerJoin('applicationHistoryEntries', 'applicationId', 'applications.id')
      .selectAll()
      .where('opportunities.id', '=', opportunity.id)
      .execute();
    expect(rows).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toContain('ERASED');
  });

  it('deletes an opportunity that has no application', async () => {
    const club = await createTestClub(server);
    const opportunity = await createTestOpportunity(club);

    await purgeUser(club);

    expect(await findOpportunityRow(opportunity.id)).toBeUndefined();
  });

  it('does not change the data of another club', async () => {
    const { club, application } = await createTestApplication(server);
    const expected = await updateTestApplication(club, application.id, {
      status: 'accepted',
      note: 'Welcome',
      privateNote: 'Quick',
    });

    await purgeUser((await createTestApplication(server)).club);

    expect(await getTestApplication(club, application.id)).toEqual(expected);
  });
});

describe('the opportunity of a purged club', () => {
  it('is kept while it has an applicant', async () => {
    const { club, opportunity } = await createTestApplication(server);

    await purgeUser(club);

    expect(await findOpportunityRow(opportunity.id)).toBeDefined();
  });

  it('is deleted once the last applicant is purged', async () => {
    const { club, player, opportunity } = await createTestApplication(server);
    await purgeUser(club);

    await purgeUser(player);

    expect(await findOpportunityRow(opportunity.id)).toBeUndefined();
  });
});
