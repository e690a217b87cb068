import type { ApplicationFilters } from '@lucarne/contracts';
import { expressionBuilder, sql } from 'kysely';

import { selectVisibleApplicant } from '../../access/application-visibility';
import type { AppContext } from '../../context';
import { applyFilter, combineFilters, type Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';
import { getCurrentDate } from '../../infrastructure/clock';
import { resolveOrigin } from '../cities/cities.service';
import { isWithinRadius } from '../cities/distance-sql';
import { matchesPlayerFilters } from '../players/player-filters';
import type { ApplicationActor } from './application-access';

/** A player whom `actor` cannot see matches no filter: a match would reveal their attributes. */
async function createApplicantCondition(
  context: AppContext,
  actor: ApplicationActor,
  { lat, lng, ...filters }: Omit<ApplicationFilters, 'opportunityId' | 'status'>,
): Promise<Condition | undefined> {
  if (Object.keys(filters).length === 0) return undefined;

  const currentDate = getCurrentDate(context.clock);
  let matchingApplicant = selectVisibleApplicant(actor, currentDate)
    .select('playerProfiles.id')
    .where(matchesPlayerFilters(filters, currentDate));
  if (filters.radiusKm !== undefined) {
    const origin = await resolveOrigin(context.database, { lat, lng }, actor.cityId);
    matchingApplicant = matchingApplicant
      .innerJoin('cities', 'cities.id', 'playerProfiles.cityId')
      .where(isWithinRadius('cities', origin, filters.radiusKm));
  }
  // PostgreSQL can plan EXISTS as a search of all players; a scalar subquery reads only applicants.
  return sql`${matchingApplicant} is not null`;
}

export async function createFilterCondition(
  context: AppContext,
  actor: ApplicationActor,
  { opportunityId, status, ...playerFilters }: ApplicationFilters,
): Promise<Condition> {
  const eb = expressionBuilder<DB, 'applications'>();
  return combineFilters([
    applyFilter(opportunityId, (id) => eb('applications.opportunityId', '=', id)),
    applyFilter(status, (statuses) => eb('applications.status', 'in', statuses)),
    await createApplicantCondition(context, actor, playerFilters),
  ]);
}
