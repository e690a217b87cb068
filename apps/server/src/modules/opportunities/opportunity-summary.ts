import type { Geo, OpportunitySummary } from '@lucarne/contracts';
import { expressionBuilder, sql, type InferResult, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Actor } from '../../access/actor';
import { isUserVisible } from '../../access/user-visibility';
import type { AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import type { DB } from '../../database/schema.generated';
import { selectDistanceKm } from '../cities/distance-sql';
import { createClubSummary, selectClubSummary } from '../clubs/club-summary';
import { hasDateEnded } from './venue-date';

const eb = expressionBuilder<DB, 'opportunities'>();

/** Rounded to 0.1 km. The rounded value is also the sort key, so a cursor holds it exactly. */
export function selectVenueDistanceKm(origin: Geo): RawBuilder<number | null> {
  return sql`round(${selectDistanceKm('opportunities', origin)} * 10) / 10`;
}

function selectOwnApplication(actor: Actor): RawBuilder<OpportunitySummary['application']> {
  if (actor.role !== 'player') return sql`null`;
  return jsonObjectFrom(
    eb
      .selectFrom('applications')
      .select(['applications.id', 'applications.status'])
      .whereRef('applications.opportunityId', '=', 'opportunities.id')
      .where('applications.playerProfileId', '=', actor.profileId),
  );
}

/** The opportunities of the clubs that `actor` can see. The caller excludes other clubs' drafts. */
export function selectOpportunitySummaries(context: AppContext, actor: Actor, origin: Geo) {
  return context.database
    .selectFrom('opportunities')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .innerJoin('users', 'users.id', 'clubs.ownerUserId')
    .select([
      'opportunities.id',
      'opportunities.title',
      'opportunities.type',
      'opportunities.status',
      'opportunities.isCancelled',
      'opportunities.positions',
      'opportunities.levels',
      'opportunities.genderCategory',
      'opportunities.minAge',
      'opportunities.maxAge',
      'opportunities.minBirthYear',
      'opportunities.maxBirthYear',
      'opportunities.eventDate',
      'opportunities.startTime',
      'opportunities.deadline',
      'opportunities.places',
      'opportunities.country',
      'opportunities.cityId',
      'opportunities.lat',
      'opportunities.lng',
      'opportunities.createdAt',
      'opportunities.publishedAt',
      hasDateEnded(context.clock, 'deadline').as('isDeadlinePassed'),
      hasDateEnded(context.clock, 'eventDate').as('isEventPast'),
      eb
        .selectFrom('cities')
        .select(`${getCityNameColumn(actor.language)} as name`)
        .whereRef('cities.id', '=', 'opportunities.cityId')
        .as('city'),
      selectVenueDistanceKm(origin).as('distanceKm'),
      selectClubSummary().as('club'),
      selectOwnApplication(actor).as('application'),
    ])
    .where(isUserVisible(actor.userId));
}

type OpportunitySummaryRow = InferResult<ReturnType<typeof selectOpportunitySummaries>>[number];

export function createOpportunitySummary(
  context: AppContext,
  actor: Actor,
  { club, lat, lng, ...opportunity }: OpportunitySummaryRow,
): OpportunitySummary {
  return {
    ...opportunity,
    clubId: club.id,
    club: createClubSummary(context, actor, club),
    geo: lat === null || lng === null ? null : { lat, lng },
  };
}
