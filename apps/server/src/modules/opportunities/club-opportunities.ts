import {
  calendarDateSchema,
  idSchema,
  type ClubOpportunity,
  type ClubOpportunityQuery,
  type Geo,
  type OpportunityGroup,
  type Page,
  type PageQuery,
} from '@lucarne/contracts';
import { expressionBuilder, sql, type InferResult, type NotNull } from 'kysely';
import { z } from 'zod';

import type { ClubActor } from '../../access/actor';
import { mayKnowOfPlayer } from '../../access/age-rules';
import type { AppContext } from '../../context';
import { applyFilter, combineFilters, type Condition } from '../../database/filters';
import { createPage, mapPage, paginateByKey, paginateByRecency } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import { getCurrentDate, type Clock } from '../../infrastructure/clock';
import { getCity } from '../cities/cities.service';
import { createApplicantCounts, selectApplicantGroups } from './applicant-counts';
import { createOpportunitySummary, selectOpportunitySummaries } from './opportunity-summary';
import { hasDateEnded } from './venue-date';

function selectClubOpportunities(context: AppContext, club: ClubActor, origin: Geo) {
  const applicantId = sql.ref<string>('applications.playerProfileId');
  const isCounted = mayKnowOfPlayer(club, applicantId, getCurrentDate(context.clock));
  return selectOpportunitySummaries(context, club, origin)
    .select(selectApplicantGroups(isCounted).as('applicantGroups'))
    .where('opportunities.clubId', '=', club.clubId);
}

type ClubOpportunitySelection = ReturnType<typeof selectClubOpportunities>;
type ClubOpportunityRow = InferResult<ClubOpportunitySelection>[number];

function createClubOpportunity(
  context: AppContext,
  club: ClubActor,
  { applicantGroups, ...row }: ClubOpportunityRow,
): ClubOpportunity {
  return {
    ...createOpportunitySummary(context, club, row),
    applicantCounts: createApplicantCounts(applicantGroups),
  };
}

const eventDateCursorSchema = z.tuple([calendarDateSchema, idSchema]);

function belongsToGroup(group: OpportunityGroup, clock: Clock): Condition {
  const eb = expressionBuilder<DB, 'opportunities'>();
  if (group === 'draft') return eb('opportunities.status', '=', 'draft');
  const isPast = eb('opportunities.isCancelled', '=', true).or(hasDateEnded(clock, 'eventDate'));
  return eb('opportunities.status', '!=', 'draft').and(group === 'past' ? isPast : eb.not(isPast));
}

async function getPageByRecency(opportunities: ClubOpportunitySelection, query: PageQuery) {
  const rows = await opportunities
    .$call(paginateByRecency('opportunities.createdAt', 'opportunities.id', query))
    .execute();
  return createPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}

async function getPageByEventDate(
  opportunities: ClubOpportunitySelection,
  query: ClubOpportunityQuery,
) {
  const sortOrder = {
    key: sql.ref('opportunities.eventDate'),
    direction: query.group === 'upcoming' ? 'asc' : 'desc',
    cursorSchema: eventDateCursorSchema,
  } as const;
  const rows = await opportunities
    .$call(paginateByKey(sortOrder, 'opportunities.id', query))
    .$narrowType<{ eventDate: NotNull }>()
    .execute();
  return createPage(rows, query.limit, (row) => [row.eventDate, row.id]);
}

/** The upcoming and the past start with the nearest event date. Other lists are newest first. */
export async function listClubOpportunities(
  context: AppContext,
  club: ClubActor,
  query: ClubOpportunityQuery,
): Promise<Page<ClubOpportunity>> {
  const origin = await getCity(context.database, club.cityId);
  const opportunities = selectClubOpportunities(context, club, origin).where((eb) =>
    combineFilters([
      applyFilter(query.status, (statuses) => eb('opportunities.status', 'in', statuses)),
      applyFilter(query.group, (group) => belongsToGroup(group, context.clock)),
    ]),
  );
  const hasEventDates = query.group === 'upcoming' || query.group === 'past';
  const getPage = hasEventDates ? getPageByEventDate : getPageByRecency;
  const page: Page<ClubOpportunityRow> = await getPage(opportunities, query);
  return mapPage(page, (row) => createClubOpportunity(context, club, row));
}

export async function getClubOpportunity(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
): Promise<ClubOpportunity> {
  const origin = await getCity(context.database, club.cityId);
  const row = await selectClubOpportunities(context, club, origin)
    .where('opportunities.id', '=', opportunityId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return createClubOpportunity(context, club, row);
}
