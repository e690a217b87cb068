import { getLatestBirthDate, type PlayerFilters } from '@lucarne/contracts';
import { expressionBuilder, sql } from 'kysely';

import { applyFilter, combineFilters, matchesName, type Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';

const eb = expressionBuilder<DB, 'playerProfiles'>();

function hasNationality(countries: string[]): Condition {
  return eb.or([
    eb('playerProfiles.nationality', 'in', countries),
    eb('playerProfiles.secondNationality', 'in', countries),
  ]);
}

function isAvailableBy(date: string): Condition {
  const startDate = eb.ref('playerProfiles.availableFromDate');
  return eb.and([
    eb('playerProfiles.available', '=', true),
    eb(startDate, 'is', null).or(startDate, '<=', date),
  ]);
}

function isOutOfContractBy(date: string): Condition {
  return eb.or([
    eb('playerProfiles.contractStatus', '=', 'free_agent'),
    eb.and([
      eb('playerProfiles.contractStatus', 'is not', null),
      eb('playerProfiles.contractEndDate', '<=', date),
    ]),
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

function hasAnySpelling(spellings: string[]): Condition {
  const nameWords = sql<string[]>`string_to_array(player_profiles.search_name, ' ')`;
  return eb.or(spellings.map((spelling) => eb(nameWords, '@>', eb.val(spelling.split(' ')))));
}

/** A name matches a spelling when it has each of its words, whole. */
export interface PlayerConditions extends PlayerFilters {
  spellings?: string[];
  excludedSpellings?: string[];
}

export function hasNameFilter({ displayName, spellings }: PlayerConditions): boolean {
  return Boolean(displayName) || spellings !== undefined;
}

/** A condition on `playerProfiles`. Values of one filter combine with OR, and filters with AND. */
export function matchesPlayerFilters(filters: PlayerConditions, currentDate: string): Condition {
  return combineFilters([
    applyFilter(filters.minAge, (age) =>
      eb('playerProfiles.birthDate', '<=', getLatestBirthDate(age, currentDate)),
    ),
    applyFilter(filters.maxAge, (age) =>
      eb('playerProfiles.birthDate', '>', getLatestBirthDate(age + 1, currentDate)),
    ),
    applyFilter(filters.minBirthYear, (year) =>
      eb('playerProfiles.birthDate', '>=', `${year}-01-01`),
    ),
    applyFilter(filters.maxBirthYear, (year) =>
      eb('playerProfiles.birthDate', '<=', `${year}-12-31`),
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
    applyFilter(filters.contractStatus, (values) =>
      eb('playerProfiles.contractStatus', 'in', values),
    ),
    applyFilter(filters.availableByDate, isAvailableBy),
    applyFilter(filters.contractEndsByDate, isOutOfContractBy),
    // The slowest comparisons are last, because PostgreSQL keeps this order.
    applyFilter(filters.displayName, (name) =>
      matchesName(eb.ref('playerProfiles.searchName'), name),
    ),
    applyFilter(filters.spellings, hasAnySpelling),
    applyFilter(filters.excludedSpellings, (spellings) => eb.not(hasAnySpelling(spellings))),
    applyFilter(filters.position, (values) => eb('playerProfiles.positions', '&&', eb.val(values))),
    applyFilter(filters.relocationCountry, (values) =>
      eb('playerProfiles.relocationCountries', '&&', eb.val(values)),
    ),
    applyFilter(filters.hasVideo, matchesHasVideo),
  ]);
}
