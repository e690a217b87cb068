import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { blockTestUser } from '../../../testing/connections';
import { listTestNotifications } from '../../../testing/notifications';
import { updateTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

describe('the history of an application', () => {
  it('records the old and new values of one edit in one entry', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server, {
      opportunity: { eventDate: '2090-07-20', venueAddress: 'Pitch 1' },
    });

    await updateTestOpportunity(club, opportunity.id, {
      eventDate: '2090-07-27',
      venueAddress: null,
    });

    const { history } = await getTestApplication(player, application.id);
    expect(history.map((entry) => entry.changes)).toEqual([
      null,
      [
        { field: 'eventDate', oldValue: '2090-07-20', newValue: '2090-07-27' },
        { field: 'venueAddress', oldValue: 'Pitch 1', newValue: null },
      ],
    ]);
  });

  it('names the old and the new city', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server);

    await updateTestOpportunity(club, opportunity.id, { cityId: CITY_IDS.dakar });

    const { history } = await getTestApplication(player, application.id);
    expect(history.at(-1)?.changes).toEqual([
      { field: 'city', oldValue: 'Lyon', newValue: 'Dakar' },
    ]);
  });

  it('records a repeated edit once', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server);

    await updateTestOpportunity(club, opportunity.id, { startTime: '10:00' });
    await updateTestOpportunity(club, opportunity.id, { startTime: '10:00' });

    expect((await getTestApplication(player, application.id)).history).toHaveLength(2);
  });

  it('records no edit for a rejected player', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server, {
      status: 'rejected',
    });

    await updateTestOpportunity(club, opportunity.id, { startTime: '10:00' });

    expect((await getTestApplication(player, application.id)).history).toEqual(application.history);
  });

  it('leaves out the edits of a blocked club', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server);
    await blockTestUser(player, club);

    await updateTestOpportunity(club, opportunity.id, { requirements: 'Unblock us' });

    expect((await getTestApplication(player, application.id)).history).toHaveLength(1);
  });

  it('loses the edits of a purged club', async () => {
    const { club, opportunity, application } = await createTestApplication(server);
    await updateTestOpportunity(club, opportunity.id, { venueAddress: '3 rue Garibaldi' });

    await club.client.delete('/account');
    await server.runJobs();

    const entries = await server.database
      .selectFrom('applicationHistoryEntries')
      .select('changes')
      .where('applicationId', '=', application.id)
      .execute();
    expect(entries).toEqual([{ changes: null }]);
  });
});

describe('attendance', () => {
  it.each([
    { answer: 'confirmed', changes: { eventDate: '2090-07-27' }, expected: null },
    { answer: 'confirmed', changes: { startTime: '07:00' }, expected: null },
    { answer: 'confirmed', changes: { cityId: CITY_IDS.dakar }, expected: null },
    { answer: 'confirmed', changes: { requirements: 'Shin pads' }, expected: 'confirmed' },
    { answer: 'declined', changes: { eventDate: '2090-07-27' }, expected: 'declined' },
  ] as const)(
    'goes from $answer to $expected after $changes',
    async ({ answer, changes, expected }) => {
      const { club, player, opportunity, application } = await createTestApplication(server, {
        status: 'accepted',
      });
      await updateTestApplication(player, application.id, { attendanceStatus: answer });

      await updateTestOpportunity(club, opportunity.id, changes);

      expect((await getTestApplication(player, application.id)).attendanceStatus).toBe(expected);
    },
  );
});

it('notifies an applicant of changed requirements', async () => {
  const { club, player, opportunity } = await createTestApplication(server);

  await updateTestOpportunity(club, opportunity.id, { requirements: 'Medical certificate' });

  expect(await listTestNotifications(player, 'opportunity_changed')).toHaveLength(1);
});
