import type { ClubOpportunity } from '@lucarne/contracts';
import { expect, it } from 'vitest';

import { createTestClub } from '../../../testing/clubs';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
} from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const club = await createTestClub(server);

function publishTrial(title: string, eventDate: string) {
  return createTestOpportunity(club, { title, eventDate, deadline: eventDate });
}

await publishTrial('Yesterday', '2030-06-30');
await publishTrial('Last week', '2030-06-24');
await publishTrial('Today', '2030-07-01');
await publishTrial('Next month', '2030-08-01');
await closeTestOpportunity(club, (await publishTrial('Closed', '2030-07-10')).id);
await closeTestOpportunity(club, (await publishTrial('Cancelled', '2030-07-20')).id, 'No pitch');
await createTestDraft(club, { title: 'Draft' });

it.each([
  { group: 'upcoming', expected: ['Today', 'Closed', 'Next month'] },
  { group: 'draft', expected: ['Draft'] },
  { group: 'past', expected: ['Cancelled', 'Yesterday', 'Last week'] },
])('lists the group $group in order, across pages', async ({ group, expected }) => {
  server.clock.setTime('2030-07-01T12:00:00.000Z');

  const query = { group, limit: 1 };
  const opportunities = await listAllItems<ClubOpportunity>(
    club.client,
    '/club/opportunities',
    query,
  );

  expect(opportunities.map(({ title }) => title)).toEqual(expected);
});
