import type { AppContext } from '@lucarne/server/context';
import { getCurrentDate } from '@lucarne/server/infrastructure/clock';
import { insertTestApplicants } from '@lucarne/server/testing/applicants';
import {
  getTestApplication,
  submitTestApplication,
  updateTestApplication,
} from '@lucarne/server/testing/applications';
import { CITY_IDS } from '@lucarne/server/testing/cities';
import { connectTestUsers, sendTestMessage } from '@lucarne/server/testing/connections';
import { closeTestOpportunity, createTestOpportunity } from '@lucarne/server/testing/opportunities';
import { createTestShareToken, type TestPlayer } from '@lucarne/server/testing/players';
import { restrictTestUser } from '@lucarne/server/testing/restrictions';
import { addTestShortlistItem, createTestShortlist } from '@lucarne/server/testing/shortlists';
import { createTestIdentity, createTestUser } from '@lucarne/server/testing/users';
import { expect } from '@playwright/test';

import { createDemoClip } from '../../dev/demo/clip';
import { LOGIN_CLUB, OPEN_TRIAL } from '../../dev/demo/clubs';
import { LOGIN_PLAYER } from '../../dev/demo/players';
import { createDemoClub, createDemoPlayer, publishDemoOpportunity } from '../../dev/demo/records';

export const LONG_NAMES = {
  player: 'Mouhamadou Abdoulaye Ndiaye-Diatta',
  club: 'Association Sportive Saint-Genis-Laval Métropole',
  scout: 'Marie-Charlotte de La Rochefoucauld',
  agent: 'Oluwaseun Chukwuemeka Adeyemi-Johnson',
  trial: 'Essai ouvert pour l’équipe première et la réserve régionale',
  currentTrial: 'Détection des gardiens et des défenseurs',
  shortlist: 'Attaquants gauchers à revoir au printemps',
};

async function createPlayerWithVideo(server: AppContext): Promise<TestPlayer> {
  const fields = { ...LOGIN_PLAYER, displayName: LONG_NAMES.player, objectives: '' };
  const player = await createDemoPlayer(server, fields, await createDemoClip(server.config));
  await expect
    .poll(() => server.database.selectFrom('videos').select('status').execute())
    .toMatchObject([{ status: 'ready' }]);
  return player;
}

/** Creates a user of each role, with at least one row in each of their lists. */
export async function createTourRecords(server: AppContext) {
  const player = await createPlayerWithVideo(server);
  const club = await createDemoClub(server, { ...LOGIN_CLUB, name: LONG_NAMES.club });
  const scout = await createTestUser(server, { role: 'scout', displayName: LONG_NAMES.scout });
  const agent = await createTestUser(server, { role: 'agent', displayName: LONG_NAMES.agent });

  const trial = await publishDemoOpportunity(club, {
    ...OPEN_TRIAL,
    title: LONG_NAMES.trial,
    geo: { lat: 45.73, lng: 4.83 },
  });
  const application = await submitTestApplication(player, trial.id, 'I can train every evening.');
  await updateTestApplication(club, application.id, {
    status: 'shortlisted',
    note: 'Well played.',
  });

  const eventDate = getCurrentDate(server.clock);
  const currentTrial = await createTestOpportunity(club, {
    ...OPEN_TRIAL,
    title: LONG_NAMES.currentTrial,
    // Its date is the UTC date.
    cityId: CITY_IDS.dakar,
    eventDate,
    deadline: eventDate,
  });
  const { id: acceptedId } = await submitTestApplication(player, currentTrial.id);
  await updateTestApplication(club, acceptedId, { status: 'accepted' });
  await insertTestApplicants(server, currentTrial.id, 1);
  await closeTestOpportunity(club, currentTrial.id);

  const shortlist = await createTestShortlist(scout, LONG_NAMES.shortlist);
  await addTestShortlistItem(scout, shortlist.id, player, 'Quick over the first ten metres.');
  const connection = await connectTestUsers(scout, player);
  await sendTestMessage(scout, connection.id, 'When is your next match?');
  await sendTestMessage(player, connection.id, 'Saturday at 3 pm, at home. I wear number 9.');
  await restrictTestUser(server, agent, 'blocked', player);

  return {
    users: { player, club, scout, newUser: await createTestIdentity(server), guest: undefined },
    shareToken: await createTestShareToken(player.client),
    trial,
    acceptedApplication: await getTestApplication(player, acceptedId),
  };
}
