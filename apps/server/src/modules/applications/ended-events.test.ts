import { describe, expect, it } from 'vitest';

import { createTestApplication, getTestApplication } from '../../../testing/applications';
import { listTestNotifications } from '../../../testing/notifications';
import { closeTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { closePastOpportunities } from '../opportunities/opportunity-closing';

const server = await setUpTestServer();

describe('a cancelled event', () => {
  async function createCancelledApplication() {
    const trial = await createTestApplication(server);
    await closeTestOpportunity(trial.club, trial.opportunity.id, 'The pitch is flooded.');
    return trial;
  }
  const CANCELLED_PROBLEM = { status: 409, code: 'opportunity_cancelled' };

  it('refuses a decision', async () => {
    const { club, application } = await createCancelledApplication();

    const response = await club.client.patch(`/applications/${application.id}`, {
      status: 'accepted',
    });

    expect(response.body).toMatchObject(CANCELLED_PROBLEM);
  });

  it('refuses a bulk decision', async () => {
    const { club, application } = await createCancelledApplication();

    const response = await club.client.post('/applications/decisions', {
      applicationIds: [application.id],
      status: 'accepted',
    });

    expect(response.body).toMatchObject(CANCELLED_PROBLEM);
  });

  it('refuses to reject the remaining applicants', async () => {
    const { club, opportunity } = await createCancelledApplication();

    const response = await club.client.post(`/opportunities/${opportunity.id}/reject-remaining`);

    expect(response.body).toMatchObject(CANCELLED_PROBLEM);
  });
});

describe('an event in Lyon on 20 June', () => {
  const opportunity = { eventDate: '2030-06-20', deadline: '2030-06-18' };
  const BEFORE_MIDNIGHT = '2030-06-20T21:59:00.000Z';
  const MIDNIGHT = '2030-06-20T22:00:00.000Z';

  it.each([
    { time: BEFORE_MIDNIGHT, expected: false },
    { time: MIDNIGHT, expected: true },
  ])('has isEventPast $expected at $time', async ({ time, expected }) => {
    const { player, application } = await createTestApplication(server, { opportunity });

    server.clock.setTime(time);

    expect((await getTestApplication(player, application.id)).opportunity.isEventPast).toBe(
      expected,
    );
  });

  it('refuses an attendance answer afterwards', async () => {
    const trial = await createTestApplication(server, { opportunity, status: 'accepted' });
    server.clock.setTime(MIDNIGHT);

    const response = await trial.player.client.patch(`/applications/${trial.application.id}`, {
      attendanceStatus: 'confirmed',
    });

    expect(response.body).toMatchObject({ status: 409, code: 'event_over' });
  });

  it.each([
    { time: BEFORE_MIDNIGHT, expected: 'shortlisted' },
    { time: MIDNIGHT, expected: 'rejected' },
  ])(
    'leaves a shortlisted player $expected by "reject the remaining" at $time',
    async ({ time, expected }) => {
      const trial = await createTestApplication(server, { opportunity, status: 'shortlisted' });
      server.clock.setTime(time);

      await trial.club.client.post(`/opportunities/${trial.opportunity.id}/reject-remaining`);

      expect((await getTestApplication(trial.player, trial.application.id)).status).toBe(expected);
    },
  );

  it('prompts the club once for a waiting player, also when it closed early', async () => {
    const trial = await createTestApplication(server, { opportunity, status: 'shortlisted' });
    await closeTestOpportunity(trial.club, trial.opportunity.id);
    server.clock.setTime(MIDNIGHT);

    await closePastOpportunities(server);
    await closePastOpportunities(server);

    expect(await listTestNotifications(trial.club, 'opportunity_ended')).toMatchObject([
      { opportunityId: trial.opportunity.id, eventCount: 1 },
    ]);
  });

  it('does not prompt a club that answered everyone', async () => {
    const { club } = await createTestApplication(server, { opportunity, status: 'rejected' });
    server.clock.setTime(MIDNIGHT);

    await closePastOpportunities(server);

    expect(await listTestNotifications(club, 'opportunity_ended')).toEqual([]);
  });
});
