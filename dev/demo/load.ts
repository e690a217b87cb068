import { createApp } from '@lucarne/server/app';
import type { AppContext } from '@lucarne/server/context';
import { hashPassword } from '@lucarne/server/modules/auth/passwords';
import { submitTestApplication, updateTestApplication } from '@lucarne/server/testing/applications';
import {
  connectTestUsers,
  requestTestConnection,
  sendTestMessage,
} from '@lucarne/server/testing/connections';
import { postReport } from '@lucarne/server/testing/reports';
import { addTestShortlistItem, createTestShortlist } from '@lucarne/server/testing/shortlists';
import { requireSuccess } from '@lucarne/server/testing/test-client';
import { createTestUser, setTestVerification, type TestUser } from '@lucarne/server/testing/users';
import { requestTestVerification } from '@lucarne/server/testing/verification';

import { createDevelopmentContext } from '../server/context';
import { CITIES } from './cities';
import { createDemoClip } from './clip';
import { LOGIN_CLUB, OPEN_TRIAL, OTHER_CLUBS } from './clubs';
import { LOGIN_PLAYER, OTHER_PLAYERS } from './players';
import { createDemoClub, createDemoPlayer, publishDemoOpportunity } from './records';

const LOGIN_PASSWORD = 'top-corner-demo';

const SCOUT = {
  account: { role: 'scout', displayName: 'Claire Vasseur', cityId: CITIES.paris },
  isVerified: true,
  profile: {
    organisation: 'Horizon Scouting',
    regions: ['FR', 'SN', 'ML'],
    bio: 'I follow under-19 defenders in France and West Africa.',
  },
} as const;

const AGENT = {
  account: { role: 'agent', displayName: 'Daniel Owusu', cityId: CITIES.london },
  isVerified: true,
  profile: {
    organisation: 'Touchline Partners',
    regions: ['GB', 'GH', 'NG'],
    bio: 'I represent players who are signing a first professional contract.',
  },
} as const;

const UNVERIFIED_SCOUT = {
  account: { role: 'scout', displayName: 'Marc Delorme', cityId: CITIES.marseille },
  isVerified: false,
  profile: {
    organisation: 'Olympique des Calanques',
    regions: ['FR'],
    bio: 'I find trials for young strikers.',
  },
} as const;

async function createProfessional(
  context: AppContext,
  { account, profile, isVerified }: typeof SCOUT | typeof AGENT | typeof UNVERIFIED_SCOUT,
): Promise<TestUser> {
  const user = await createTestUser(context, account);
  await requireSuccess(user.client.put('/profile', profile));
  // A change of organisation ends a verification, so this comes last.
  return isVerified ? setTestVerification(context, user, true) : user;
}

/** Gives the user a test login, as listed in dev/README.md. */
async function assignLogin(context: AppContext, user: TestUser, name: string): Promise<void> {
  await context.database
    .updateTable('identities')
    .set({
      email: `${name}@lucarne.example`,
      passwordHash: await hashPassword(LOGIN_PASSWORD),
    })
    .where('id', '=', user.identityId)
    .execute();
}

async function createDemoRecords(context: AppContext): Promise<void> {
  const clip = await createDemoClip(context.config);
  const player = await createDemoPlayer(context, LOGIN_PLAYER, clip);
  const club = await createDemoClub(context, LOGIN_CLUB);
  const scout = await createProfessional(context, SCOUT);
  const agent = await createProfessional(context, AGENT);
  const unverified = await createProfessional(context, UNVERIFIED_SCOUT);
  for (const [name, user] of Object.entries({ player, club, scout, agent, unverified })) {
    await assignLogin(context, user, name);
  }

  for (const otherClub of OTHER_CLUBS) await createDemoClub(context, otherClub);

  const trial = await publishDemoOpportunity(club, OPEN_TRIAL);
  const shortlist = await createTestShortlist(scout, 'Centre-backs');
  for (const fields of OTHER_PLAYERS) {
    const otherPlayer = await createDemoPlayer(context, fields, clip);
    if (fields.genderCategory === 'men') await submitTestApplication(otherPlayer, trial.id);
    if (fields.positions.includes('CB'))
      await addTestShortlistItem(scout, shortlist.id, otherPlayer);
  }

  const application = await submitTestApplication(
    player,
    trial.id,
    'I live near the ground and can train every evening.',
  );
  await updateTestApplication(club, application.id, {
    status: 'shortlisted',
    note: 'We liked your movement in the box.',
  });

  const connection = await connectTestUsers(scout, player);
  await sendTestMessage(scout, connection.id, 'Hello Ibrahima. When is your next match?');
  await sendTestMessage(player, connection.id, 'Saturday at 3 pm, at home. I wear number 9.');
  await requestTestConnection(agent, scout);

  await requestTestVerification(context, unverified);
  const scamConnection = await connectTestUsers(unverified, player);
  const scam = await sendTestMessage(
    unverified,
    scamConnection.id,
    'I have a trial for you. Send 300 € to book it.',
  );
  await requireSuccess(postReport(player, 'message', scam.id, { reason: 'asked_for_money' }));
}

/** Loads the demo data through a temporary instance of the API, unless the database has users. */
export async function loadDemoData(environment: NodeJS.ProcessEnv): Promise<void> {
  const context = createDevelopmentContext(environment);
  context.logger.level = 'warn';

  const existingUser = await context.database
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser === undefined) {
    const app = await createApp(context);
    context.config.publicUrl = await app.listen({ host: '127.0.0.1', port: 0 });
    await createDemoRecords(context);
    await app.close();
    console.log('Loaded the demo data.');
  }
  await context.database.destroy();
}
