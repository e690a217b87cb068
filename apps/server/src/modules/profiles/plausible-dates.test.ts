import { expect, it } from 'vitest';

import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const currentYear = server.clock.getTime().getUTCFullYear();

function createCareer(fromYear: number, toYear: number | null) {
  return { careerEntries: [{ clubName: 'Casa Sports', fromYear, toYear }] };
}

it.each([
  { field: 'birthDate', changes: { birthDate: '1904-05-01' } },
  { field: 'careerEntries.0.fromYear', changes: createCareer(2004, null) },
  { field: 'careerEntries.0.toYear', changes: createCareer(2020, currentYear + 7) },
])('refuses a new implausible $field', async ({ field, changes }) => {
  const player = await createTestPlayer(server, { birthDate: '2005-03-10' });

  const response = await player.client.put('/profile', changes);

  expect(response.status).toBe(400);
  expect(response.body).toHaveProperty(['fieldErrors', field]);
});

it('keeps a club whose end year is 6 years ahead as the current club', async () => {
  const player = await createTestPlayer(server, createCareer(2020, currentYear + 6));

  expect(player.profile.currentClubName).toBe('Casa Sports');
});

it('accepts implausible values that are already stored', async () => {
  const { client, profile } = await createTestPlayer(server, createCareer(2020, null));
  await server.database
    .updateTable('careerEntries')
    .set({ fromYear: 1960, toYear: 2062 })
    .where('profileId', '=', profile.id)
    .execute();

  const response = await client.put('/profile', { heightCm: 180, ...createCareer(1960, 2062) });

  expect(response.status).toBe(200);
});
