import { createNewInstallation } from '@lucarne/server/testing/installations';
import { expect, it } from 'vitest';

import { prepareDataDirectory } from '../data-directory';
import { loadDemoData } from './load';

it('verifies the test logins of the club, the scout and the agent', async () => {
  const { config, database } = await createNewInstallation();
  const environment = { ...process.env, DATABASE_URL: config.databaseUrl };

  await loadDemoData(await prepareDataDirectory(config.mediaDirectory, environment));

  const logins = await database
    .selectFrom('users')
    .innerJoin('identities', 'identities.id', 'users.authSubject')
    .select('email')
    .where('isVerified', '=', true)
    .where('email', '~', '^[a-z]+@')
    .orderBy('email')
    .execute();
  expect(logins.map(({ email }) => email)).toEqual([
    'agent@lucarne.example',
    'club@lucarne.example',
    'scout@lucarne.example',
  ]);
});
