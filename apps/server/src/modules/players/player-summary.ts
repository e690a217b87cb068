import {
  calculateAge,
  findCurrentClubName,
  type CareerEntry,
  type Language,
  type PlayerSummary,
} from '@lucarne/contracts';
import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';

import { createImageUrl } from '../../access/image-urls';
import type { Viewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import type { DB } from '../../database/schema.generated';
import { getCurrentDate } from '../../infrastructure/clock';

export type PlayerSummaryRow = Omit<
  PlayerSummary,
  'photoUrl' | 'age' | 'birthYear' | 'currentClubName'
> & {
  photoId: string | null;
  birthDate: string;
  clubs: Pick<CareerEntry, 'clubName' | 'fromYear' | 'toYear'>[];
};

const eb = expressionBuilder<DB, 'playerProfiles' | 'users'>();

/**
 * One JSON column for `createPlayerSummary`. The query must join `playerProfiles` to that player's
 * `users` row and apply `isPlayerVisible`, which excludes the null fields of an unsaved profile.
 */
export function selectPlayerSummary(language: Language): RawBuilder<PlayerSummaryRow> {
  return jsonBuildObject({
    id: eb.ref('playerProfiles.id'),
    userId: eb.ref('playerProfiles.userId'),
    displayName: eb.ref('users.displayName'),
    photoId: eb.ref('playerProfiles.photoId'),
    birthDate: eb.ref('playerProfiles.birthDate').$notNull(),
    nationality: eb.ref('playerProfiles.nationality').$notNull(),
    secondNationality: eb.ref('playerProfiles.secondNationality'),
    genderCategory: eb.ref('playerProfiles.genderCategory'),
    positions: eb.ref('playerProfiles.positions'),
    strongFoot: eb.ref('playerProfiles.strongFoot').$notNull(),
    heightCm: eb.ref('playerProfiles.heightCm'),
    level: eb.ref('playerProfiles.level').$notNull(),
    clubs: jsonArrayFrom(
      eb
        .selectFrom('careerEntries')
        .select(['clubName', 'fromYear', 'toYear'])
        .whereRef('careerEntries.profileId', '=', 'playerProfiles.id')
        .orderBy('careerEntries.sortIndex'),
    ),
    available: eb.ref('playerProfiles.available'),
    // PostgreSQL can plan an EXISTS in a select list as a hash of the whole videos table.
    hasVideo: sql<boolean>`(
      select count(*) > 0 from videos
      where videos.profile_id = player_profiles.id and videos.status = 'ready'
    )`,
    country: eb.ref('playerProfiles.country'),
    city: eb
      .selectFrom('cities')
      .select(`${getCityNameColumn(language)} as name`)
      .whereRef('cities.id', '=', 'playerProfiles.cityId')
      .$asScalar()
      .$notNull(),
    cityId: eb.ref('playerProfiles.cityId'),
  });
}

export function createPlayerSummary(
  context: AppContext,
  viewer: Viewer,
  { photoId, birthDate, clubs, ...player }: PlayerSummaryRow,
): PlayerSummary {
  return {
    ...player,
    photoUrl: createImageUrl(context, viewer, photoId, 'small'),
    currentClubName: findCurrentClubName(clubs, getCurrentDate(context.clock)),
    ...getAgeFields(context, birthDate),
  };
}

/** What other users see in place of the birth date. */
export function getAgeFields(context: AppContext, birthDate: string) {
  return {
    age: calculateAge(birthDate, getCurrentDate(context.clock)),
    birthYear: Number(birthDate.slice(0, 4)),
  };
}
