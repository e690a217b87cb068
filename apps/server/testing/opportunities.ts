import type { Opportunity, OpportunityInput } from '@lucarne/contracts';

import { CITY_IDS } from './cities';
import { requireSuccess, type TestClient } from './test-client';

export type OpportunityFields = Partial<OpportunityInput>;

/** A publishable trial for any position and age. */
export const OPPORTUNITY_INPUT: OpportunityFields = {
  title: 'Summer trial',
  type: 'trial',
  description: 'Two sessions and a match.',
  levels: ['amateur'],
  genderCategory: 'mixed',
  eventDate: '2090-07-20',
  deadline: '2090-07-10',
  cityId: CITY_IDS.lyon,
};

export function createTestDraft(
  club: { client: TestClient },
  fields: OpportunityFields = {},
): Promise<Opportunity> {
  const input = { ...OPPORTUNITY_INPUT, ...fields };
  return requireSuccess(club.client.post<Opportunity>('/opportunities', input));
}

/** An open opportunity. */
export async function createTestOpportunity(
  club: { client: TestClient },
  fields: OpportunityFields = {},
): Promise<Opportunity> {
  const draft = await createTestDraft(club, fields);
  return requireSuccess(club.client.post<Opportunity>(`/opportunities/${draft.id}/publish`));
}

export function closeTestOpportunity(
  club: { client: TestClient },
  opportunityId: string,
  cancellationReason?: string,
): Promise<Opportunity> {
  const path = `/opportunities/${opportunityId}/close`;
  return requireSuccess(club.client.post<Opportunity>(path, { cancellationReason }));
}

export function getTestOpportunity(
  user: { client: TestClient },
  opportunityId: string,
): Promise<Opportunity> {
  return requireSuccess(user.client.get<Opportunity>(`/opportunities/${opportunityId}`));
}

export function updateTestOpportunity(
  club: { client: TestClient },
  opportunityId: string,
  changes: OpportunityFields,
): Promise<Opportunity> {
  return requireSuccess(club.client.put<Opportunity>(`/opportunities/${opportunityId}`, changes));
}
