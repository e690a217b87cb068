import type { ApplicationStatus, Club } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { insertTestApplicants } from '../../../testing/applicants';
import { createTestClub, type TestClub } from '../../../testing/clubs';
import { closeTestOpportunity, createTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { DAY_MS } from '../../infrastructure/clock';

const server = await setUpTestServer();

describe('responseRate', () => {
  async function createTrial(statusCounts: Partial<Record<ApplicationStatus, number>>) {
    const club = await createTestClub(server);
    const { id } = await createTestOpportunity(club);
    for (const [status, count] of Object.entries(statusCounts)) {
      await insertTestApplicants(server, id, count, status as ApplicationStatus);
    }
    return { club, id };
  }

  async function getResponseRate(club: TestClub) {
    return (await club.client.get<Club>('/club')).body.responseRate;
  }

  it('is the share of accepted or rejected applications', async () => {
    const { club, id } = await createTrial({
      accepted: 2,
      rejected: 4,
      shortlisted: 1,
      submitted: 3,
    });
    await closeTestOpportunity(club, id);

    expect(await getResponseRate(club)).toBe(0.6);
  });

  it('excludes withdrawn applications', async () => {
    const { club, id } = await createTrial({ rejected: 10, withdrawn: 5 });
    await closeTestOpportunity(club, id);

    expect(await getResponseRate(club)).toBe(1);
  });

  it('is null below 10 applications', async () => {
    const { club, id } = await createTrial({ rejected: 9 });
    await closeTestOpportunity(club, id);

    expect(await getResponseRate(club)).toBeNull();
  });

  it('excludes an open opportunity', async () => {
    const { club } = await createTrial({ rejected: 10 });

    expect(await getResponseRate(club)).toBeNull();
  });

  it('excludes a cancelled opportunity', async () => {
    const { club, id } = await createTrial({ rejected: 10 });
    await closeTestOpportunity(club, id, 'Flooded pitch');

    expect(await getResponseRate(club)).toBeNull();
  });

  it.each([
    ['includes', 364, 1],
    ['excludes', 366, null],
  ])('%s an opportunity that closed %i days ago', async (_description, dayCount, expected) => {
    const { club, id } = await createTrial({ rejected: 10 });
    await closeTestOpportunity(club, id);

    server.clock.advanceTime(dayCount * DAY_MS);

    expect(await getResponseRate(club)).toBe(expected);
  });
});
