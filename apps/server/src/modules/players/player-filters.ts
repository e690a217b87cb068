import { getLatestBirthDate, type PlayerFilters } from '@lucarne/contracts';
import { expressionBuilder } from 'kysely';

import { applyFilter, combineFilters, matchesName, type Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';

const eb = expressionBuilder<DB, 'playerProfiles'>();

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

/** A condition on `playerProfiles`. Values of one filter combine with OR, and filters with AND. */
export function matchesPlayerFilters(filters: PlayerFilters, currentDate: string): Condition {
  return combineFilters([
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
    // The slowest comparisons are last, because PostgreSQL keeps this order.
    applyFilter(filters.displayName, (name) =>
      matchesName(eb.ref('playerProfiles.searchName'), name),
    ),
    applyFilter(filters.position, (values) => eb('playerProfiles.positions', '&&', eb.val(values))),
    applyFilter(filters.hasVideo, matchesHasVideo),
  ]);
}
