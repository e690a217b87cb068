import type { Opportunity } from '@lucarne/contracts';
import { parseCrontab } from 'graphile-worker';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import { listTestNotifications } from '../../../testing/notifications';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
} from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { OPPORTUNITY_CRONTAB } from './opportunities.jobs';

const server = await setUpTestServer();

describe('closing', () => {
  it('leaves an application undecided', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server);

    await club.client.post(`/opportunities/${opportunity.id}/close`);

    expect(await getTestApplication(player, application.id)).toMatchObject({
      status: 'submitted',
      opportunity: { status: 'closed', isCancelled: false },
    });
  });

  it('notifies nobody', async () => {
    const { club, player, opportunity } = await createTestApplication(server);

    await closeTestOpportunity(club, opportunity.id);

    expect(await listTestNotifications(player)).toEqual([]);
  });

  it('still lets the club decide', async () => {
    const { club, opportunity, application } = await createTestApplication(server);
    await closeTestOpportunity(club, opportunity.id);

    const { status } = await updateTestApplication(club, application.id, { status: 'accepted' });

    expect(status).toBe('accepted');
  });

  it('refuses a draft, which closing would make public', async () => {
    const club = await createTestClub(server);
    const draft = await createTestDraft(club);

    const response = await club.client.post(`/opportunities/${draft.id}/close`);

    expect(response.body).toMatchObject({ status: 409, code: 'opportunity_not_published' });
  });
});

describe('cancelling', () => {
  it('is possible after closing', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server);
    await closeTestOpportunity(club, opportunity.id);

    await closeTestOpportunity(club, opportunity.id, 'Flooded pitch');

    expect((await getTestApplication(player, application.id)).opportunity).toMatchObject({
      isCancelled: true,
      cancellationReason: 'Flooded pitch',
    });
  });

  it('notifies an applicant once when the request is repeated', async () => {
    const { club, player, opportunity } = await createTestApplication(server);

    await closeTestOpportunity(club, opportunity.id, 'Flooded pitch');
    await closeTestOpportunity(club, opportunity.id, 'Flooded pitch');

    expect(await listTestNotifications(player)).toMatchObject([{ type: 'opportunity_cancelled' }]);
  });

  it('is refused after the event date', async () => {
    const club = await createTestClub(server);
    const { id } = await createTestOpportunity(club, {
      eventDate: '2030-07-20',
      deadline: '2030-07-10',
    });
    server.clock.setTime('2030-07-22T00:00:00Z');

    const response = await club.client.post(`/opportunities/${id}/close`, {
      cancellationReason: 'Flooded pitch',
    });

    expect(response.body).toMatchObject({ status: 409, code: 'opportunity_closed' });
  });

  it('is not undone by a later close with no reason', async () => {
    const club = await createTestClub(server);
    const { id } = await createTestOpportunity(club);
    await closeTestOpportunity(club, id, 'Flooded pitch');

    const opportunity = await closeTestOpportunity(club, id);

    expect(opportunity.cancellationReason).toBe('Flooded pitch');
  });
});

describe('the scheduled closing', () => {
  async function runScheduledJobs(): Promise<void> {
    for (const { task } of parseCrontab(OPPORTUNITY_CRONTAB.join('\n'))) {
      await sql`select graphile_worker.add_job(${task})`.execute(server.database);
    }
    await server.runJobs();
  }

  it.each([
    ['Paris', 'open', '2030-07-20T21:59:00Z', CITY_IDS.paris],
    ['Paris', 'closed', '2030-07-20T22:00:00Z', CITY_IDS.paris],
    ['Auckland', 'open', '2030-07-20T11:59:00Z', CITY_IDS.auckland],
    ['Auckland', 'closed', '2030-07-20T12:00:00Z', CITY_IDS.auckland],
  ])(
    'leaves a 20 July trial in %s with the status %s at %s',
    async (_description, expected, time, cityId) => {
      const club = await createTestClub(server);
      const { id } = await createTestOpportunity(club, {
        cityId,
        eventDate: '2030-07-20',
        deadline: '2030-07-10',
      });
      server.clock.setTime(time);

      await runScheduledJobs();

      expect((await club.client.get<Opportunity>(`/opportunities/${id}`)).body.status).toBe(
        expected,
      );
    },
  );

  it('can resolve the time zone of every city', async () => {
    const { rows: unknownTimeZones } = await sql`
      select time_zone from cities except select name from pg_timezone_names
    `.execute(server.database);

    expect(unknownTimeZones).toEqual([]);
  });
});
