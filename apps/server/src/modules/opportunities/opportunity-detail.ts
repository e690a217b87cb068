import {
  calculateAge,
  findIneligibilityReason,
  type IneligibilityReason,
  type Opportunity,
  type OpportunitySummary,
} from '@lucarne/contracts';
import { sql, type RawBuilder } from 'kysely';

import type { Actor } from '../../access/actor';
import { meetsPairAgeRule } from '../../access/age-rules';
import { selectApplicationRefusal } from '../../access/application-visibility';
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
  const currentDate = getCurrentDate(context.clock);
  const { birthDate, accessRefusal } = await context.database
    .selectFrom(['playerProfiles', 'clubs'])
    .innerJoin('users', 'users.id', 'clubs.ownerUserId')
    .select(['birthDate', selectApplicationRefusal(actor, currentDate).as('accessRefusal')])
    .where('playerProfiles.id', '=', actor.profileId)
    .where('clubs.id', '=', opportunity.club.id)
    .executeTakeFirstOrThrow(createNotFoundError);
  const reason = findIneligibilityReason(opportunity, {
    age: birthDate === null ? null : calculateAge(birthDate, currentDate),
    birthYear: birthDate === null ? null : Number(birthDate.slice(0, 4)),
  });
  return reason ?? accessRefusal;
}

export function getOpportunityPageUrl({ config }: AppContext, opportunityId: string): string {
  return `${config.publicUrl}/o/${opportunityId}`;
}

function hasInvitation(actor: Actor, currentDate: string): RawBuilder<boolean> {
  if (actor.role !== 'player') return sql.lit(false);
  return sql`${meetsPairAgeRule(actor, 'contact', currentDate)} and exists (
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
      hasInvitation(actor, getCurrentDate(context.clock)).as('isInvited'),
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
