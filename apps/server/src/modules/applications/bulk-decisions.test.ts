import { randomUUID } from 'node:crypto';

import {
  APPLICATION_STATUSES,
  type BulkDecisionResult,
  type ClubOpportunity,
  type DecisionStatus,
} from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { insertTestApplicants } from '../../../testing/applicants';
import { getTestApplication } from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { createTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';

const server = await setUpTestServer();
const club = await createTestClub(server, { isVerified: true });

async function createTrial(applicantCount: number) {
  const { id: opportunityId } = await createTestOpportunity(club);
  return { opportunityId, ids: await insertTestApplicants(server, opportunityId, applicantCount) };
}

function sendDecision(applicationIds: string[], status: DecisionStatus, note?: string) {
  const input = { applicationIds, status, note };
  return requireSuccess(club.client.post<BulkDecisionResult>('/applications/decisions', input));
}

function rejectRemaining(opportunityId: string, note?: string) {
  const path = `/opportunities/${opportunityId}/reject-remaining`;
  return requireSuccess(club.client.post<BulkDecisionResult>(path, { note }));
}

async function getStatusCounts(opportunityId: string) {
  const { body } = await club.client.get<ClubOpportunity>(`/club/opportunities/${opportunityId}`);
  return body.applicantCounts.statusCounts;
}

/** The number of rows in `table` for each application that has any. */
async function listRowCounts(table: 'applicationHistoryEntries' | 'notifications', ids: string[]) {
  const groups = await server.database
    .selectFrom(table)
    .select((eb) => eb.fn.countAll().as('rowCount'))
    .where('applicationId', 'in', ids)
    .groupBy('applicationId')
    .execute();
  return groups.map((group) => group.rowCount);
}

/** The history also has the entry of the submission. */
async function expectChangeCount(ids: string[], changeCount: number) {
  expect(await listRowCounts('notifications', ids)).toEqual(ids.map(() => changeCount));
  expect(await listRowCounts('applicationHistoryEntries', ids)).toEqual(
    ids.map(() => changeCount + 1),
  );
}

async function listLatestNotes(ids: string[]) {
  const applications = await Promise.all(ids.map((id) => getTestApplication(club, id)));
  return applications.map(({ history }) => history.at(-1)?.note);
}

describe('POST /applications/decisions', () => {
  it('adds the note to each history', async () => {
    const { ids } = await createTrial(2);

    await sendDecision(ids, 'accepted', 'Bring boots.');

    expect(await listLatestNotes(ids)).toEqual(['Bring boots.', 'Bring boots.']);
  });

  it.each([
    { shouldSkipAccepted: true, updatedCount: 1 },
    { shouldSkipAccepted: false, updatedCount: 2 },
  ])(
    'rejects $updatedCount of a new and an accepted applicant when shouldSkipAccepted is $shouldSkipAccepted',
    async ({ shouldSkipAccepted, updatedCount }) => {
      const { ids } = await createTrial(2);
      await sendDecision(ids.slice(1), 'accepted');

      const input = { applicationIds: ids, status: 'rejected', shouldSkipAccepted };
      const response = await club.client.post('/applications/decisions', input);

      expect(response.body).toMatchObject({ updatedCount });
    },
  );

  it('skips unknown IDs and forbidden transitions', async () => {
    const { opportunityId, ids } = await createTrial(2);
    const withdrawnIds = await insertTestApplicants(server, opportunityId, 1, 'withdrawn');
    const skippedIds = [randomUUID(), ...withdrawnIds];

    const result = await sendDecision([...ids, ...skippedIds], 'shortlisted');

    expect(result).toEqual({ updatedCount: 2, skippedIds });
  });

  it('changes an application once when its ID is listed twice', async () => {
    const { ids } = await createTrial(1);

    await sendDecision([...ids, ...ids], 'accepted');

    await expectChangeCount(ids, 1);
  });

  it('changes nothing when it is repeated', async () => {
    const { ids } = await createTrial(3);
    await sendDecision(ids, 'accepted');

    const result = await sendDecision(ids, 'accepted');

    expect(result).toEqual({ updatedCount: 0, skippedIds: ids });
    await expectChangeCount(ids, 1);
  });

  it('applies each change once under concurrent requests in opposite orders', async () => {
    const { opportunityId, ids } = await createTrial(400);

    const results = await Promise.all([
      sendDecision(ids, 'rejected'),
      sendDecision(ids.toReversed(), 'rejected'),
      sendDecision(ids.slice(100, 120).toReversed(), 'rejected'),
      rejectRemaining(opportunityId),
    ]);

    expect(results.reduce((sum, result) => sum + result.updatedCount, 0)).toBe(400);
    await expectChangeCount(ids, 1);
  });
});

describe('POST /opportunities/:id/reject-remaining', () => {
  it('rejects only submitted and in-review applications', async () => {
    const { id } = await createTestOpportunity(club);
    for (const status of APPLICATION_STATUSES) await insertTestApplicants(server, id, 1, status);

    await rejectRemaining(id);

    expect(await getStatusCounts(id)).toEqual({
      submitted: 0,
      in_review: 0,
      shortlisted: 1,
      accepted: 1,
      rejected: 3,
      withdrawn: 1,
    });
  });

  it('adds the note to the history', async () => {
    const { opportunityId, ids } = await createTrial(1);

    await rejectRemaining(opportunityId, 'The squad is full.');

    expect(await listLatestNotes(ids)).toEqual(['The squad is full.']);
  });

  it('does not change another opportunity of the club', async () => {
    const otherTrial = await createTrial(2);

    await rejectRemaining((await createTrial(2)).opportunityId);

    expect(await getStatusCounts(otherTrial.opportunityId)).toMatchObject({ submitted: 2 });
  });

  it('is not limited to 1,000 applications', async () => {
    const { opportunityId } = await createTrial(1001);

    expect(await rejectRemaining(opportunityId)).toMatchObject({ updatedCount: 1001 });
  });

  it('rejects the other 380 of 400 applicants, once each, after 20 are accepted', async () => {
    const { opportunityId, ids } = await createTrial(400);

    await sendDecision(ids.slice(0, 20), 'accepted');
    await rejectRemaining(opportunityId);

    expect(await getStatusCounts(opportunityId)).toMatchObject({ accepted: 20, rejected: 380 });
    await expectChangeCount(ids, 1);
  });
});
