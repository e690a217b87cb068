import { getLatestBirthDate, type PlayerFilters } from '@lucarne/contracts';
import { normalizeSearchText } from '@lucarne/geo';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { DB } from '../../database/schema.generated';

type Condition = Expression<SqlBool>;

const eb = expressionBuilder<DB, 'playerProfiles'>();

/** The name contains every word, in any order. Normalization removes the LIKE wildcards. */
function matchesName(displayName: string): Condition {
  const searchText = normalizeSearchText(displayName);
  if (searchText === '') return eb.lit(displayName === '');
  return eb.and(
    searchText.split(' ').map((word) => eb('playerProfiles.searchName', 'like', `%${word}%`)),
  );
}

function hasNationality(countries: string[]): Condition {
  return eb.or([
    eb('playerProfiles.nationality', 'in', countries),
    eb('playerProfiles.secondNationality', 'in', countries),
  ]);
}

function matchesHasVideo(hasVideo: boolean): Condition {
  const hasReadyVideo = eb.exists(
    eb
      .selectFrom('videos')
      .select('videos.profileId')
      .whereRef('videos.profileId', '=', 'playerProfiles.id')
      .where('videos.status', '=', 'ready'),
  );
  return hasVideo ? hasReadyVideo : eb.not(hasReadyVideo);
}

function applyFilter<Value>(
  value: Value | undefined,
  createCondition: (value: Value) => Condition,
): Condition | undefined {
  return value === undefined ? undefined : createCondition(value);
}

/** A condition on `playerProfiles`. Values of one filter combine with OR, and filters with AND. */
export function matchesPlayerFilters(filters: PlayerFilters, currentDate: string): Condition {
  const conditions = [
    applyFilter(filters.displayName, matchesName),
    applyFilter(filters.position, (values) => eb('playerProfiles.positions', '&&', eb.val(values))),
    applyFilter(filters.minAge, (age) =>
      eb('playerProfiles.birthDate', '<=', getLatestBirthDate(age, currentDate)),
    ),
    applyFilter(filters.maxAge, (age) =>
      eb('playerProfiles.birthDate', '>', getLatestBirthDate(age + 1, currentDate)),
    ),
    applyFilter(filters.minHeightCm, (height) => eb('playerProfiles.heightCm', '>=', height)),
    applyFilter(filters.maxHeightCm, (height) => eb('playerProfiles.heightCm', '<=', height)),
    applyFilter(filters.strongFoot, (values) => eb('playerProfiles.strongFoot', 'in', values)),
    applyFilter(filters.level, (values) => eb('playerProfiles.level', 'in', values)),
    applyFilter(filters.genderCategory, (values) =>
      eb('playerProfiles.genderCategory', 'in', values),
    ),
    applyFilter(filters.nationality, hasNationality),
    applyFilter(filters.country, (values) => eb('playerProfiles.country', 'in', values)),
    applyFilter(filters.cityId, (values) => eb('playerProfiles.cityId', 'in', values)),
    applyFilter(filters.available, (value) => eb('playerProfiles.available', '=', value)),
    applyFilter(filters.hasVideo, matchesHasVideo),
  ];
  return eb.and(conditions.filter((condition) => condition !== undefined));
}
