import type { ClubOpportunity, ClubOpportunityQuery, Geo, Page } from '@lucarne/contracts';
import type { InferResult } from 'kysely';

import type { ClubActor } from '../../access/actor';
import type { AppContext } from '../../context';
import { applyFilter, combineFilters } from '../../database/filters';
import { createPage, mapPage, paginateByRecency } from '../../database/pagination';
import { createNotFoundError } from '../../errors';
import { getCity } from '../cities/cities.service';
import { createApplicantCounts, selectApplicantGroups } from './applicant-counts';
import { createOpportunitySummary, selectOpportunitySummaries } from './opportunity-summary';

function selectClubOpportunities(context: AppContext, club: ClubActor, origin: Geo) {
  return selectOpportunitySummaries(context, club, origin)
    .select(selectApplicantGroups().as('applicantGroups'))
    .where('opportunities.clubId', '=', club.clubId);
}

type ClubOpportunityRow = InferResult<ReturnType<typeof selectClubOpportunities>>[number];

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

/** Newest first, drafts included. */
export async function listClubOpportunities(
  context: AppContext,
  club: ClubActor,
  query: ClubOpportunityQuery,
): Promise<Page<ClubOpportunity>> {
  const origin = await getCity(context.database, club.cityId);
  const rows = await selectClubOpportunities(context, club, origin)
    .where((eb) =>
      combineFilters([
        applyFilter(query.status, (statuses) => eb('opportunities.status', 'in', statuses)),
      ]),
    )
    .$call(paginateByRecency('opportunities.createdAt', 'opportunities.id', query))
    .execute();

  const page = createPage(rows, query.limit, (row) => [row.createdAt, row.id]);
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
