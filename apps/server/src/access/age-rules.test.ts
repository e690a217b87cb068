import { randomUUID } from 'node:crypto';

import type { PlayerDetail, Role } from '@lucarne/contracts';
import { expect, it } from 'vitest';

import {
  getTestApplication,
  submitTestApplication,
  updateTestApplication,
} from '../../testing/applications';
import { createTestClub } from '../../testing/clubs';
import {
  blockTestUser,
  connectTestUsers,
  postConnection,
  requestTestConnection,
  sendTestMessage,
} from '../../testing/connections';
import { readTestExport } from '../../testing/exports';
import { uploadTestImage } from '../../testing/images';
import { createTestOpportunity } from '../../testing/opportunities';
import {
  createTestPlayer,
  createTestShareToken,
  updateTestProfile,
  type TestPlayer,
} from '../../testing/players';
import { insertReadyVideo } from '../../testing/ready-videos';
import { postReport } from '../../testing/reports';
import { setUpTestServer } from '../../testing/set-up-test-server';
import { addTestShortlistItem, createTestShortlist } from '../../testing/shortlists';
import { requireSuccess } from '../../testing/test-client';
import { createTestUser, setTestVerification, type TestUser } from '../../testing/users';
import { revokeVerification } from '../modules/moderation/verification-review';

const server = await setUpTestServer();

type Access = 'contact' | 'see' | 'none';

/** `refused` is a 403 or 409 that gives the reason. `hidden` is a 404, or a response without the data. */
type Outcome = 'allowed' | 'refused' | 'hidden';

// The test clock reads 2030-06-15. Every player has a guardian's consent.
// prettier-ignore
const AGE_TABLE = [
  { age: '18 today',    birthDate: '2012-06-15', unverified: 'contact', club: 'contact', scout: 'contact', agent: 'contact' },
  { age: '18 tomorrow', birthDate: '2012-06-16', unverified: 'see',     club: 'contact', scout: 'contact', agent: 'see' },
  { age: '16 today',    birthDate: '2014-06-15', unverified: 'see',     club: 'contact', scout: 'contact', agent: 'see' },
  { age: '16 tomorrow', birthDate: '2014-06-16', unverified: 'none',    club: 'contact', scout: 'contact', agent: 'none' },
] as const;

// prettier-ignore
const EXPECTED_OUTCOMES = {
  shareLink:             { contact: 'allowed', see: 'allowed', none: 'allowed' },
  see:                   { contact: 'allowed', see: 'allowed', none: 'hidden' },
  apply:                 { contact: 'allowed', see: 'allowed', none: 'refused' },
  existingContact:       { contact: 'allowed', see: 'hidden',  none: 'hidden' },
  contactByProfessional: { contact: 'allowed', see: 'refused', none: 'hidden' },
  contactByPlayer:       { contact: 'allowed', see: 'refused', none: 'refused' },
  selection:             { contact: 'allowed', see: 'refused', none: 'refused' },
} satisfies Record<string, Record<Access, Outcome>>;

function createPlayer(name: string): Promise<TestPlayer> {
  const guardianConsent = { guardianName: 'Aya Diop' };
  return createTestPlayer(server, { displayName: `${name} ${randomUUID()}`, guardianConsent });
}

/** Adults, who can have every relation with a professional. */
async function createFixture(professional: TestUser) {
  const [player, requester, blockedPlayer, stranger, newcomer] = await Promise.all([
    createPlayer('Contact'),
    createPlayer('Requester'),
    createPlayer('Blocked'),
    createPlayer('Stranger'),
    createPlayer('Newcomer'),
  ]);
  const { client } = professional;
  await updateTestProfile(player.client, { photoId: (await uploadTestImage(player.client)).id });
  const videoId = await insertReadyVideo(server, player.profile.id);
  const detail = await requireSuccess(client.get<PlayerDetail>(`/players/${player.profile.id}`));
  const { id: shortlistId } = await createTestShortlist(professional);
  await addTestShortlistItem(professional, shortlistId, player);
  const { id: connectionId } = await connectTestUsers(professional, player);
  await sendTestMessage(professional, connectionId, 'Text by the professional');
  await sendTestMessage(player, connectionId, 'Text by the player');
  await blockTestUser(professional, blockedPlayer);

  return {
    professional,
    client,
    player,
    stranger,
    newcomer,
    videoId,
    connectionId,
    players: [player, requester, blockedPlayer, stranger, newcomer],
    itemsPath: `/shortlists/${shortlistId}/items`,
    photoUrl: detail.photoUrl ?? '',
    thumbnailUrl: detail.videos[0]?.thumbUrl ?? '',
    requestId: (await requestTestConnection(requester, professional)).id,
    shareToken: await createTestShareToken(player.client),
  };
}
type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createClubFixture(fixture: Fixture) {
  const { professional: club, client, player } = fixture;
  const { id: opportunityId } = await createTestOpportunity(club, {
    eventDate: '2030-06-15',
    deadline: '2030-06-15',
  });
  const trialPath = `/opportunities/${opportunityId}`;
  await requireSuccess(
    client.post(`${trialPath}/invitations`, { playerProfileId: player.profile.id }),
  );
  const { id } = await submitTestApplication(player, opportunityId);
  const applicationIds = [id];
  await updateTestApplication(club, id, { status: 'accepted', note: 'Note by the club' });
  await requireSuccess(client.post(`${trialPath}/announcements`, { body: 'To everyone' }));
  await requireSuccess(
    client.post(`${trialPath}/announcements`, { body: 'To one', applicationIds }),
  );
  const otherOpportunity = await createTestOpportunity(club);
  await submitTestApplication(player, otherOpportunity.id);

  return {
    ...fixture,
    opportunityId,
    trialPath,
    applicationIds,
    applicationPath: `/applications/${id}`,
    otherTrialPath: `/opportunities/${otherOpportunity.id}`,
    passUrl: (await getTestApplication(player, id)).trialPassUrl ?? '',
  };
}
type ClubFixture = Awaited<ReturnType<typeof createClubFixture>>;

/** With `expectedText`, a successful response is `allowed` only if its JSON contains that text. */
type Probe<Input> = [
  name: string,
  rule: keyof typeof EXPECTED_OUTCOMES,
  sendRequest: (fixture: Input) => Promise<{ status: number; body: unknown }>,
  expectedText?: string,
];

async function getExport(user: TestUser) {
  return { status: 200, body: await readTestExport(server, user) };
}

// Reads precede writes.
// prettier-ignore
const PROBES: Probe<Fixture>[] = [
  ['GET /players', 'see', (f) => f.client.get('/players', { displayName: f.player.account.displayName }), 'Contact'],
  ['GET /players/:id', 'see', (f) => f.client.get(`/players/${f.player.profile.id}`)],
  ['GET /media/images/:id/:variant.webp', 'see', (f) => server.anonymousClient.get(f.photoUrl)],
  ['GET /media/videos/:id/:fileName', 'see', (f) => server.anonymousClient.get(f.thumbnailUrl)],
  ['GET /shared-profiles/:token', 'shareLink', (f) => f.client.get(`/shared-profiles/${f.shareToken}`)],
  ['GET /p/:token', 'shareLink', (f) => f.client.get(`/p/${f.shareToken}`)],
  ['GET /shortlists/:shortlistId/items', 'see', (f) => f.client.get(f.itemsPath), 'Contact'],
  ['GET /blocks', 'see', (f) => f.client.get('/blocks'), 'Blocked'],
  ['GET /connections/state', 'see', (f) => f.client.get('/connections/state', { userId: f.player.account.id })],
  ['GET /connections', 'existingContact', (f) => f.client.get('/connections'), 'otherUser'],
  ['GET /connections, by the player', 'existingContact', (f) => f.player.client.get('/connections'), 'otherUser'],
  ['GET /connections/:id', 'existingContact', (f) => f.client.get(`/connections/${f.connectionId}`)],
  ['GET /messages', 'existingContact', ({ client, connectionId }) => client.get('/messages', { connectionId })],
  ['GET /messages, by the player', 'existingContact', ({ player, connectionId }) => player.client.get('/messages', { connectionId })],
  ['GET /notifications', 'existingContact', (f) => f.client.get('/notifications'), 'message_received'],
  ['GET /notifications, by the player', 'existingContact', (f) => f.player.client.get('/notifications'), 'message_received'],
  ['GET /deletion-requests/:id/archive', 'existingContact', (f) => getExport(f.professional), 'Text by the player'],
  ['GET /deletion-requests/:id/archive, by the player', 'existingContact', (f) => getExport(f.player), 'Text by the professional'],
  ['POST /messages', 'existingContact', ({ client, connectionId }) => client.post('/messages', { connectionId, body: 'Hello' })],
  ['POST /messages, by the player', 'existingContact', ({ player, connectionId }) => player.client.post('/messages', { connectionId, body: 'Hello' })],
  ['PATCH /connections/:id', 'existingContact', (f) => f.client.patch(`/connections/${f.requestId}`, { status: 'accepted' })],
  ['POST /shortlists', 'see', (f) => f.client.post('/shortlists', { name: 'U16', playerProfileId: f.stranger.profile.id })],
  ['POST /shortlists/:shortlistId/items', 'see', (f) => f.client.post(f.itemsPath, { playerProfileId: f.stranger.profile.id })],
  ['PATCH /shortlists/:shortlistId/items/:itemId', 'see', (f) => f.client.patch(`${f.itemsPath}/${f.player.profile.id}`, { note: 'Fast' }), 'Contact'],
  ['POST /reports', 'see', (f) => postReport(f.professional, 'user', f.stranger.account.id)],
  ['POST /reports, of a video', 'see', (f) => postReport(f.professional, 'video', f.videoId)],
  ['POST /connections', 'contactByProfessional', (f) => postConnection(f.professional, f.stranger)],
  ['POST /connections, by the player', 'contactByPlayer', (f) => postConnection(f.newcomer, f.professional)],
  ['POST /blocks', 'see', (f) => f.client.post('/blocks', { userId: f.stranger.account.id })],
];

// prettier-ignore
const CLUB_PROBES: Probe<ClubFixture>[] = [
  ['GET /applications', 'see', (f) => f.client.get('/applications'), 'playerProfileId'],
  ['GET /applications/:id', 'see', (f) => f.client.get(f.applicationPath)],
  ['GET /applications/states', 'see', ({ client, opportunityId }) => client.get('/applications/states', { opportunityId }), 'accepted'],
  ['GET /applications/count', 'see', ({ client, opportunityId }) => client.get('/applications/count', { opportunityId }), '"count":1'],
  ['GET /club/opportunities', 'see', (f) => f.client.get('/club/opportunities'), '"totalCount":1'],
  ['GET /notifications/unread-count', 'see', (f) => f.client.get('/notifications/unread-count'), '"latestUnreadId":"'],
  ['GET /notifications, an application', 'see', (f) => f.client.get('/notifications'), 'application_submitted'],
  ['GET /notifications, a decision', 'see', (f) => f.player.client.get('/notifications'), 'application_status_changed'],
  ['GET /notifications, an invitation', 'existingContact', (f) => f.player.client.get('/notifications'), 'opportunity_invitation'],
  ['GET /opportunities/:id, an invitation', 'existingContact', (f) => f.player.client.get(f.trialPath), '"isInvited":true'],
  ['GET /applications/:id, a note', 'see', (f) => f.player.client.get(f.applicationPath), 'Note by the club'],
  ['GET /applications/:id, an announcement', 'see', (f) => f.player.client.get(f.applicationPath), 'To everyone'],
  ['GET /applications/:id, a private announcement', 'existingContact', (f) => f.player.client.get(f.applicationPath), 'To one'],
  ['GET /opportunities/:id/roster', 'see', (f) => f.client.get(`${f.trialPath}/roster`), 'Contact'],
  ['GET /opportunities/:id/roster.csv', 'see', (f) => f.client.get(`${f.trialPath}/roster.csv`), 'Contact'],
  ['GET /pass/:token', 'see', (f) => server.anonymousClient.get(f.passUrl), 'FC Confluence'],
  ['GET /deletion-requests/:id/archive, an application', 'see', (f) => getExport(f.professional), 'Note by the club'],
  ['GET /deletion-requests/:id/archive, a note', 'see', (f) => getExport(f.player), 'Note by the club'],
  ['GET /deletion-requests/:id/archive, an announcement', 'see', (f) => getExport(f.player), 'To everyone'],
  ['PATCH /applications/:id', 'see', (f) => f.client.patch(f.applicationPath, { privateNote: 'Fast' })],
  ['POST /opportunities/:id/arrival-times', 'see', ({ client, trialPath, applicationIds }) => client.post(`${trialPath}/arrival-times`, { applicationIds, arrivalTime: '09:00' }), '"updatedCount":1'],
  ['POST /opportunities/:id/announcements', 'selection', ({ client, trialPath, applicationIds }) => client.post(`${trialPath}/announcements`, { applicationIds, body: 'Hello' })],
  ['POST /opportunities/:id/outcomes', 'see', ({ client, trialPath, applicationIds }) => client.post(`${trialPath}/outcomes`, { applicationIds, outcome: 'called_back' }), '"updatedCount":1'],
  ['POST /opportunities/:id/reject-remaining', 'see', (f) => f.client.post(`${f.otherTrialPath}/reject-remaining`), '"updatedCount":1'],
  ['POST /applications/decisions', 'see', ({ client, applicationIds }) => client.post('/applications/decisions', { applicationIds, status: 'rejected' }), '"updatedCount":1'],
  ['GET /players/:id/invitation-options', 'contactByProfessional', (f) => f.client.get(`/players/${f.stranger.profile.id}/invitation-options`)],
  ['POST /opportunities/:id/invitations', 'contactByProfessional', (f) => f.client.post(`${f.trialPath}/invitations`, { playerProfileId: f.stranger.profile.id })],
  ['POST /applications', 'apply', ({ newcomer, opportunityId }) => newcomer.client.post('/applications', { opportunityId })],
];

function getOutcome(
  { status, body }: { status: number; body: unknown },
  expectedText = '',
): Outcome {
  if (status === 404) return 'hidden';
  if (status === 403 || status === 409) return 'refused';
  if (status >= 300) throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  return JSON.stringify(body).includes(expectedText) ? 'allowed' : 'hidden';
}

async function expectAccess<Input>(probes: Probe<Input>[], fixture: Input, access: Access) {
  for (const [name, rule, sendRequest, expectedText] of probes) {
    const outcome = getOutcome(await sendRequest(fixture), expectedText);
    expect.soft(outcome, name).toBe(EXPECTED_OUTCOMES[rule][access]);
  }
}

async function setBirthDates({ players }: Fixture, birthDate: string): Promise<void> {
  const profileIds = players.map((player) => player.profile.id);
  await server.database
    .updateTable('playerProfiles')
    .set({ birthDate })
    .where('id', 'in', profileIds)
    .execute();
}

function createProfessional(role: Role, isVerified: boolean): Promise<TestUser> {
  return role === 'club'
    ? createTestClub(server, { isVerified })
    : createTestUser(server, { role, isVerified });
}

const CELLS = AGE_TABLE.flatMap(({ age, birthDate, ...row }) =>
  (['club', 'scout', 'agent'] as const).flatMap((role) => [
    { age, birthDate, role, isVerified: false, access: row.unverified },
    { age, birthDate, role, isVerified: true, access: row[role] },
  ]),
);

it.each(CELLS)(
  'gives a $role with isVerified $isVerified the access $access to a player who is $age',
  async ({ birthDate, role, isVerified, access }) => {
    const fixture = await createFixture(await createProfessional(role, isVerified));
    const clubFixture = role === 'club' && (await createClubFixture(fixture));

    await setBirthDates(fixture, birthDate);

    if (clubFixture) await expectAccess(CLUB_PROBES, clubFixture, access);
    await expectAccess(PROBES, fixture, access);
  },
);

it('returns every contact and application to a club that is verified again', async () => {
  const club = await createProfessional('club', true);
  const fixture = await createClubFixture(await createFixture(club));
  await setBirthDates(fixture, '2015-01-01');
  await revokeVerification(server, club.email);

  await setTestVerification(server, club, true);

  await expectAccess(CLUB_PROBES, fixture, 'contact');
  await expectAccess(PROBES, fixture, 'contact');
});
