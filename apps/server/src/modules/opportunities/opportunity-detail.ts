import {
  calculateAge,
  findIneligibilityReason,
  type IneligibilityReason,
  type Opportunity,
  type OpportunitySummary,
} from '@lucarne/contracts';
import { sql } from 'kysely';

import type { Actor } from '../../access/actor';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getCurrentDate } from '../../infrastructure/clock';
import { getCity } from '../cities/cities.service';
import { createOpportunitySummary, selectOpportunitySummaries } from './opportunity-summary';

async function getIneligibilityReason(
  context: AppContext,
  actor: Actor,
  opportunity: OpportunitySummary,
): Promise<IneligibilityReason | null> {
  if (actor.role !== 'player') return null;
  const { birthDate, guardianConsentedAt } = await context.database
    .selectFrom('playerProfiles')
    .select(['birthDate', 'guardianConsentedAt'])
    .where('id', '=', actor.profileId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return findIneligibilityReason(opportunity, {
    age: birthDate === null ? null : calculateAge(birthDate, getCurrentDate(context.clock)),
    hasGuardianConsent: guardianConsentedAt !== null,
  });
}

/** `distanceKm` is measured from the city of `actor`. */
export async function getOpportunity(
  context: AppContext,
  actor: Actor,
  opportunityId: string,
): Promise<Opportunity> {
  const origin = await getCity(context.database, actor.cityId);
  const hasMapPin = sql<boolean>`
    (opportunities.lat, opportunities.lng) is distinct from (cities.lat, cities.lng)`;
  const row = await selectOpportunitySummaries(context, actor, origin)
    .leftJoin('cities', 'cities.id', 'opportunities.cityId')
    .select([
      'opportunities.description',
      'opportunities.requirements',
      'opportunities.venueAddress',
      'opportunities.cancellationReason',
      hasMapPin.as('hasMapPin'),
    ])
    .where('opportunities.id', '=', opportunityId)
    .where((eb) => eb('opportunities.status', '!=', 'draft').or('users.id', '=', actor.userId))
    .executeTakeFirstOrThrow(createNotFoundError);

  const summary = createOpportunitySummary(context, actor, row);
  const ineligibilityReason = await getIneligibilityReason(context, actor, summary);
  return { ...row, ...summary, ineligibilityReason };
}
