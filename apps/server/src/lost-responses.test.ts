import { randomUUID } from 'node:crypto';

import { ACCOUNT_DELETED_DESCRIPTION } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { insertTestApplicants } from '../testing/applicants';
import { getTestApplication } from '../testing/applications';
import { createTestClub } from '../testing/clubs';
import { refreshTokens, signUpThroughForm } from '../testing/oauth';
import { createTestOpportunity } from '../testing/opportunities';
import { createTestPlayer } from '../testing/players';
import { setUpTestServer } from '../testing/set-up-test-server';
import { createTestUser } from '../testing/users';

const server = await setUpTestServer();
const club = await createTestClub(server);
const opportunity = await createTestOpportunity(club);

const createScout = () => createTestUser(server, { role: 'scout' });
const createPlayer = () => createTestPlayer(server);

describe.each([
  ['/shortlists', createScout, { name: 'U18 strikers' }],
  ['/reports', createScout, { targetType: 'user', targetId: club.account.id, reason: 'spam' }],
  ['/connections', createScout, { toUserId: club.account.id }],
  ['/deletion-requests', createScout, { kind: 'export' }],
  ['/applications', createPlayer, { opportunityId: opportunity.id }],
])('POST %s with a client id', (path, createUser, fields) => {
  it('gives each of several attempts the same record', async () => {
    const { client } = await createUser();
    const input = { ...fields, id: randomUUID() };

    const responses = await Promise.all([client.post(path, input), client.post(path, input)]);
    responses.push(await client.post(path, input));

    expect(responses).toMatchObject(Array(3).fill({ status: 201, body: { id: input.id } }));
  });

  it('returns 404 for the id of another user’s record', async () => {
    const input = { ...fields, id: randomUUID() };
    await (await createUser()).client.post(path, input);

    const response = await (await createUser()).client.post(path, input);

    expect(response.status).toBe(404);
  });
});

describe.each(['/applications/decisions', '/opportunities/:id/reject-remaining'])(
  'a retry of POST %s',
  (path) => {
    async function rejectApplicants(applicantCount: number) {
      const { id } = await createTestOpportunity(club);
      const applicationIds = await insertTestApplicants(server, id, applicantCount);
      const input = { id: randomUUID(), applicationIds, status: 'rejected' };
      const sendRequest = () => club.client.post(path.replace(':id', id), input);
      await sendRequest();
      return { applicationIds, sendRequest };
    }

    it('reports the result of the first request', async () => {
      const { sendRequest } = await rejectApplicants(3);

      const response = await sendRequest();

      expect(response.body).toEqual({ updatedCount: 3, skippedIds: [] });
    });

    it('keeps a decision that was made in between', async () => {
      const { applicationIds, sendRequest } = await rejectApplicants(1);
      await club.client.post('/applications/decisions', { applicationIds, status: 'accepted' });

      await sendRequest();

      const application = await getTestApplication(club, String(applicationIds[0]));
      expect(application.status).toBe('accepted');
    });
  },
);

it('tells the holder of a refresh token that its account is deleted', async () => {
  const { client, tokens } = await signUpThroughForm(server);
  await client.delete('/account');

  const { body } = await refreshTokens(server, tokens);

  expect(body).toEqual({ error: 'invalid_grant', error_description: ACCOUNT_DELETED_DESCRIPTION });
});
