import {
  calculateAge,
  findIneligibilityReason,
  type IneligibilityReason,
  type Opportunity,
  type OpportunitySummary,
} from '@lucarne/contracts';
import { sql, type RawBuilder } from 'kysely';

import type { Actor } from '../../access/actor';
import { selectVisibleContact } from '../../access/opportunity-contact';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getCurrentDate } from '../../infrastructure/clock';
import { getCity } from '../cities/cities.service';
import { hasSafetyWarning } from '../safety-warnings/scam-signals';
import { createOpportunitySummary, selectOpportunitySummaries } from './opportunity-summary';
import { joinOpportunityTexts } from './opportunity-texts';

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
    birthYear: birthDate === null ? null : Number(birthDate.slice(0, 4)),
    hasGuardianConsent: guardianConsentedAt !== null,
  });
}

export function getOpportunityPageUrl({ config }: AppContext, opportunityId: string): string {
  return `${config.publicUrl}/o/${opportunityId}`;
}

function hasInvitation(actor: Actor): RawBuilder<boolean> {
  if (actor.role !== 'player') return sql.lit(false);
  return sql`exists (
    select from invitations
    where opportunity_id = opportunities.id and player_profile_id = ${actor.profileId}
  )`;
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
      'opportunities.coveredCosts',
      'opportunities.requiresWorkPermit',
      hasMapPin.as('hasMapPin'),
      hasInvitation(actor).as('isInvited'),
      ...selectVisibleContact(actor, getCurrentDate(context.clock)),
    ])
    .where('opportunities.id', '=', opportunityId)
    .where((eb) => eb('opportunities.status', '!=', 'draft').or('users.id', '=', actor.userId))
    .executeTakeFirstOrThrow(createNotFoundError);

  const summary = createOpportunitySummary(context, actor, row);
  const ineligibilityReason = await getIneligibilityReason(context, actor, summary);
  const shareUrl = row.status === 'open' ? getOpportunityPageUrl(context, row.id) : null;
  return {
    ...row,
    ...summary,
    ineligibilityReason,
    shareUrl,
    hasSafetyWarning: hasSafetyWarning(joinOpportunityTexts(row)),
  };
}
