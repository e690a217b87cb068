import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { runWithConnection } from '../../database/connect';

describe.each([
  { timeZone: 'Pacific/Pitcairn', utcOffsetHours: -8 },
  { timeZone: 'Africa/Lagos', utcOffsetHours: 1 },
  { timeZone: 'Pacific/Kiritimati', utcOffsetHours: 14 },
])('a server in the time zone $timeZone', async ({ timeZone, utcOffsetHours }) => {
  const server = await setUpTestServer();

  beforeAll(async () => {
    vi.stubEnv('TZ', timeZone);
    await runWithConnection(server.config.databaseUrl, (client) =>
      client.query(`alter database ${client.database} set timezone = '${timeZone}'`),
    );
    // The pool has opened one session before this setting.
    await sql`select set_config('timezone', ${timeZone}, false)`.execute(server.database);
  });
  afterAll(() => {
    vi.unstubAllEnvs();
  });

  it('has that UTC offset in the process and in the PostgreSQL session', async () => {
    const { rows } = await sql`select extract(timezone_hour from now())::integer as hours`.execute(
      server.database,
    );

    expect(rows).toEqual([{ hours: utcOffsetHours }]);
    expect(-new Date().getTimezoneOffset() / 60).toBe(utcOffsetHours);
  });

  it.each(['2008-01-01', '2008-02-29', '2008-12-31'])(
    'returns birthDate %s unchanged',
    async (birthDate) => {
      const { client } = await createTestPlayer(server, { birthDate });

      const response = await client.get('/profile');

      expect(response.body).toMatchObject({ birthDate, birthYear: 2008 });
    },
  );
});
