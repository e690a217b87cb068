import { randomUUID } from 'node:crypto';

import { PROFESSIONAL_ROLES, type Role } from '@lucarne/contracts';

import type { AppContext } from '../src/context';
import { submitTestApplication, updateTestApplication } from './applications';
import { CLUB_INPUT, createTestClub } from './clubs';
import { blockTestUser, connectTestUsers, sendTestMessage } from './connections';
import { uploadTestImage } from './images';
import { createTestOpportunity } from './opportunities';
import { createTestShareToken, saveTestProfile } from './players';
import { insertReadyVideo } from './ready-videos';
import { postReport } from './reports';
import { addTestShortlistItem, createTestShortlist } from './shortlists';
import { requireSuccess } from './test-client';
import { createTestUser, type TestUser } from './users';
import { requestTestVerification } from './verification';

/** Adds an image and `createText`, which returns a unique text and records it in `texts`. */
async function trackUser<User extends TestUser>(user: User) {
  const texts: string[] = [];
  function createText(label: string): string {
    const text = `${label} ${randomUUID().slice(-12)}`;
    texts.push(text);
    return text;
  }
  const displayName = createText('Name');
  await requireSuccess(user.client.patch('/account', { displayName }));
  return { ...user, displayName, image: await uploadTestImage(user.client), texts, createText };
}

export type PopulatedUser = Awaited<ReturnType<typeof trackUser<TestUser>>>;

async function createPopulatedPlayer(context: AppContext) {
  const user = await trackUser(await createTestUser(context, { role: 'player' }));
  const profile = await saveTestProfile(user.client, {
    photoId: user.image.id,
    objectives: user.createText('Objectives'),
    careerEntries: [{ clubName: user.createText('Career'), fromYear: 2020, positions: ['ST'] }],
  });
  const videoId = await insertReadyVideo(context, profile.id, { title: user.createText('Video') });
  return { ...user, profile, videoId, shareToken: await createTestShareToken(user.client) };
}

async function createPopulatedClub(context: AppContext) {
  const club = await trackUser(await createTestClub(context));
  const fields = {
    name: club.displayName,
    logoId: club.image.id,
    description: club.createText('Description'),
  };
  await requireSuccess(club.client.put('/club', { ...CLUB_INPUT, ...fields }));
  return club;
}

async function createPopulatedScoutAgent(context: AppContext, role: Role) {
  const user = await trackUser(await createTestUser(context, { role }));
  await requireSuccess(user.client.put('/profile', { bio: user.createText('Bio') }));
  return user;
}

async function addSafetyRecords(user: PopulatedUser, offender: TestUser): Promise<void> {
  await connectTestUsers(offender, user, 'declined');
  const details = user.createText('Report');
  await requireSuccess(postReport(user, 'user', offender.account.id, { details }));
  await blockTestUser(user, offender);
}

/** One user of each role, each with rows in every table that can hold data of that role. */
export async function createPopulatedAccounts(context: AppContext) {
  const [player, club, scout, agent, offender] = await Promise.all([
    createPopulatedPlayer(context),
    createPopulatedClub(context),
    createPopulatedScoutAgent(context, 'scout'),
    createPopulatedScoutAgent(context, 'agent'),
    createTestUser(context, { role: 'scout' }),
  ]);
  const users = { player, club, scout, agent };

  const opportunity = await createTestOpportunity(club, { description: club.createText('Trial') });
  const { id } = await submitTestApplication(
    player,
    opportunity.id,
    player.createText('Application'),
  );
  await updateTestApplication(club, id, {
    status: 'shortlisted',
    note: club.createText('Decision'),
  });
  const application = await updateTestApplication(club, id, {
    privateNote: club.createText('Private note'),
  });

  for (const professional of PROFESSIONAL_ROLES.map((role) => users[role])) {
    const shortlist = await createTestShortlist(professional, professional.createText('Shortlist'));
    await addTestShortlistItem(
      professional,
      shortlist.id,
      player,
      professional.createText('Shortlist note'),
    );
    await requestTestVerification(context, professional, {
      confirmationMethod: professional.createText('Evidence'),
    });
    const connection = await connectTestUsers(professional, player);
    await sendTestMessage(professional, connection.id, professional.createText('Message'));
    await sendTestMessage(player, connection.id, player.createText('Message'));
  }
  await Promise.all(Object.values(users).map((user) => addSafetyRecords(user, offender)));
  return { ...users, offender, opportunity, application };
}

export type PopulatedAccounts = Awaited<ReturnType<typeof createPopulatedAccounts>>;
