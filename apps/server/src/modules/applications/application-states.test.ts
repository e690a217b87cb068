import { expect, it } from 'vitest';

import { insertTestApplicants } from '../../../testing/applicants';
import { createTestClub } from '../../../testing/clubs';
import { createTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const club = await createTestClub(server);
const { id: opportunityId } = await createTestOpportunity(club);
await insertTestApplicants(server, opportunityId, 1000);
const [acceptedId] = await insertTestApplicants(server, opportunityId, 1, 'accepted');

it('lists no more applications than one bulk decision takes', async () => {
  const { body } = await club.client.get('/applications/states', { opportunityId });

  expect(body.items).toHaveLength(1000);
});

it('filters by status', async () => {
  const { body } = await club.client.get('/applications/states', { status: 'accepted' });

  expect(body.items).toEqual([{ id: acceptedId, status: 'accepted' }]);
});

it('applies the player filters', async () => {
  const { body } = await club.client.get('/applications/states', { position: 'GK' });

  expect(body.items).toHaveLength(125);
});

it('lists nothing for another club', async () => {
  const otherClub = await createTestClub(server);

  const { body } = await otherClub.client.get('/applications/states', { opportunityId });

  expect(body.items).toEqual([]);
});
