import { randomUUID } from 'node:crypto';

import type {
  Roster,
  RosterItem,
  RosterUpdateResult,
  SentAnnouncement,
  TrialOutcome,
} from '@lucarne/contracts';

import type { AppContext } from '../src/context';
import { getCurrentDate } from '../src/infrastructure/clock';
import { insertTestApplicants } from './applicants';
import { submitTestApplication, updateTestApplication } from './applications';
import { CITY_IDS } from './cities';
import { createTestClub } from './clubs';
import { createTestOpportunity } from './opportunities';
import { createTestPlayer, type TestPlayerOptions } from './players';
import { requireSuccess, type TestClient } from './test-client';

export interface TestTrial {
  club: { client: TestClient };
  opportunity: { id: string };
}

/** A trial that takes place today, in Dakar, whose date is the UTC date. */
export async function createTrialWithRoster(
  context: AppContext,
  playerCount: number,
  existingClub?: TestTrial['club'],
) {
  const club = existingClub ?? (await createTestClub(context));
  const eventDate = getCurrentDate(context.clock);
  const opportunity = await createTestOpportunity(club, {
    eventDate,
    deadline: eventDate,
    cityId: CITY_IDS.dakar,
  });
  const applicationIds = await insertTestApplicants(
    context,
    opportunity.id,
    playerCount,
    'accepted',
  );
  return { club, opportunity, applicationIds };
}

/** A further player, who has applied to `trial` and been accepted. */
export async function addAcceptedPlayer(
  context: AppContext,
  { club, opportunity }: TestTrial,
  options?: TestPlayerOptions,
) {
  const player = await createTestPlayer(context, options);
  const { id } = await submitTestApplication(player, opportunity.id);
  return { player, application: await updateTestApplication(club, id, { status: 'accepted' }) };
}

export async function listTestRoster({ club, opportunity }: TestTrial): Promise<RosterItem[]> {
  const path = `/opportunities/${opportunity.id}/roster`;
  return (await requireSuccess(club.client.get<Roster>(path))).items;
}

export function postAnnouncement(
  { club, opportunity }: TestTrial,
  input: { id?: string; body?: string; applicationIds?: string[] } = {},
) {
  return club.client.post<SentAnnouncement>(`/opportunities/${opportunity.id}/announcements`, {
    id: randomUUID(),
    body: 'Meet at gate B.',
    ...input,
  });
}

export function postArrivalTime(
  { club, opportunity }: TestTrial,
  applicationIds: string[],
  arrivalTime: string | null,
) {
  const path = `/opportunities/${opportunity.id}/arrival-times`;
  return club.client.post<RosterUpdateResult>(path, { applicationIds, arrivalTime });
}

export function postOutcome(
  { club, opportunity }: TestTrial,
  applicationIds: string[],
  outcome: TrialOutcome,
  note?: string,
) {
  const path = `/opportunities/${opportunity.id}/outcomes`;
  return club.client.post<RosterUpdateResult>(path, { applicationIds, outcome, note });
}
