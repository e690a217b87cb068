import { idSchema, type ApplicationSort, type Geo } from '@lucarne/contracts';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { z } from 'zod';

import { selectVisibleApplicant } from '../../access/application-visibility';
import { recencyCursorSchema, type SortOrder } from '../../database/pagination';
import { selectDistanceKm } from '../cities/distance-sql';
import type { ApplicationActor } from './application-access';

// These put an applicant whom the club cannot see last, so that the order reveals nothing of them.
const LAST_TEXT_KEY = '\u{10FFFF}';
const LAST_NUMBER_KEY = 100_000;

// Keeps the cursor under its maximum length, in any script.
const NAME_KEY_LENGTH = 60;

const textCursorSchema = z.tuple([z.string().regex(/^\P{Cc}*$/u), idSchema]);
const numberCursorSchema = z.tuple([z.coerce.number().pipe(z.int32()), idSchema]);

interface ApplicantScope {
  actor: ApplicationActor;
  currentDate: string;
  origin: Geo;
}

/** `value` can read `playerProfiles` and `cities`. Null when the actor cannot see the player. */
function selectApplicantValue<Value>(
  { actor, currentDate }: ApplicantScope,
  value: Expression<Value>,
): RawBuilder<Value | null> {
  const applicant = selectVisibleApplicant(actor, currentDate)
    .leftJoin('cities', 'cities.id', 'playerProfiles.cityId')
    .select(sql`${value}`.as('value'));
  return sql`${applicant}`;
}

/** In whole kilometres, so that a cursor holds the value exactly. */
export function selectApplicantDistanceKm(scope: ApplicantScope): RawBuilder<number | null> {
  return selectApplicantValue(
    scope,
    sql<number>`round(${selectDistanceKm('cities', scope.origin)})`,
  );
}

function createNumberOrder(value: Expression<number | null>): SortOrder<number> {
  const key = sql<number>`coalesce(${value}, ${LAST_NUMBER_KEY})`;
  return { key, direction: 'asc', cursorSchema: numberCursorSchema };
}

export function createSortOrder(
  sort: ApplicationSort,
  scope: ApplicantScope,
): SortOrder<string | number> {
  switch (sort) {
    case 'newest':
    case 'oldest':
      return {
        key: sql.ref('applications.createdAt'),
        direction: sort === 'newest' ? 'desc' : 'asc',
        cursorSchema: recencyCursorSchema,
      };
    case 'name': {
      const name = sql`left(player_profiles.search_name, ${NAME_KEY_LENGTH})`;
      return {
        key: sql`coalesce(${selectApplicantValue(scope, name)}, ${LAST_TEXT_KEY}) collate "C"`,
        direction: 'asc',
        cursorSchema: textCursorSchema,
      };
    }
    case 'youngest': {
      // The client can read a cursor, so the key is the birth year and never the birth date.
      const negatedYear = sql<number>`-date_part('year', player_profiles.birth_date)`;
      return createNumberOrder(selectApplicantValue(scope, negatedYear));
    }
    case 'distance':
      return createNumberOrder(selectApplicantDistanceKm(scope));
  }
}
