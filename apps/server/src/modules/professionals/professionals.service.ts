import type { Page, Professional, ProfessionalQuery, UserSummary } from '@lucarne/contracts';
import { expressionBuilder, sql } from 'kysely';

import type { Actor } from '../../access/actor';
import {
  createUserSummary,
  selectUserSummary,
  selectUsersWithProfiles,
} from '../../access/user-summary';
import { isUserVisible } from '../../access/user-visibility';
import type { AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import { applyFilter, combineFilters, matchesName } from '../../database/filters';
import { createPage, mapPage, paginateByRecency } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import { hasSafetyWarning } from '../safety-warnings/scam-signals';

const eb = expressionBuilder<DB, 'users' | 'cities'>();

function selectProfessionals(context: AppContext, actor: Actor) {
  return selectUsersWithProfiles(context.database)
    .select(selectUserSummary(context, actor).as('summary'))
    .where('users.role', '!=', 'player')
    .where(isUserVisible(actor.userId));
}

export async function listProfessionals(
  context: AppContext,
  actor: Actor,
  query: ProfessionalQuery,
): Promise<Page<UserSummary>> {
  const searchName = sql<string>`coalesce(
    users.club_search_name, users.search_name || ' ' || users.organisation_search_name
  )`;
  const country = eb.fn.coalesce('users.clubCountry', 'users.country');
  const rows = await selectProfessionals(context, actor)
    .select('users.createdAt')
    .where('users.id', '!=', actor.userId)
    .where(
      combineFilters([
        applyFilter(query.displayName, (name) => matchesName(searchName, name)),
        applyFilter(query.role, (roles) => eb('users.role', 'in', roles)),
        applyFilter(query.isVerified, (value) => eb('users.isVerified', '=', value)),
        applyFilter(query.country, (countries) => eb(country, 'in', countries)),
      ]),
    )
    .$call(paginateByRecency('users.createdAt', 'users.id', query))
    .execute();
  const page = createPage(rows, query.limit, (row) => [row.createdAt, row.summary.id]);
  return mapPage(page, (row) => createUserSummary(context, actor, row.summary));
}

export async function getProfessional(
  context: AppContext,
  actor: Actor,
  userId: string,
): Promise<Professional> {
  const row = await selectProfessionals(context, actor)
    .select([
      eb.ref(getCityNameColumn(actor.language)).as('city'),
      'proProfiles.regions',
      'proProfiles.bio',
      'clubs.description',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...createUserSummary(context, actor, row.summary),
    city: row.city,
    hasSafetyWarning: hasSafetyWarning(
      row.summary.displayName,
      row.summary.organisation,
      row.bio,
      row.description,
    ),
    regions: row.regions ?? [],
    bio: row.bio ?? row.description ?? '',
  };
}
