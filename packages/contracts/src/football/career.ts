import type { CareerEntryInput } from '../schemas/career-entry';

export const CAREER_STATISTICS = [
  'appearanceCount',
  'goalCount',
  'assistCount',
  'cleanSheetCount',
] as const;
export type CareerStatistics = Pick<CareerEntryInput, (typeof CAREER_STATISTICS)[number]>;

type YearRange = Pick<CareerEntryInput, 'fromYear' | 'toYear'>;

export function formatCareerYears({ fromYear, toYear }: YearRange, presentLabel: string): string {
  return fromYear === toYear ? String(fromYear) : `${fromYear} – ${toYear ?? presentLabel}`;
}

/** Returns a copy with the current clubs first, then the most recent ones. */
export function sortCareerEntries<Entry extends YearRange>(entries: readonly Entry[]): Entry[] {
  const getEndYear = (entry: Entry) => entry.toYear ?? Number.MAX_SAFE_INTEGER;
  return [...entries].sort(
    (first, second) => getEndYear(second) - getEndYear(first) || second.fromYear - first.fromYear,
  );
}

/** An entry with an end year is current until the season ends, on 30 June of that year. */
export function findCurrentClubName(
  entries: readonly (YearRange & { clubName: string })[],
  currentDate: string,
): string | null {
  const [latestEntry] = sortCareerEntries(entries);
  if (latestEntry === undefined) return null;
  const isCurrent = latestEntry.toYear === null || currentDate <= `${latestEntry.toYear}-06-30`;
  return isCurrent ? latestEntry.clubName : null;
}

/** A statistic that no entry reports is null, not zero. */
export function sumCareerStatistics(entries: readonly CareerStatistics[]): CareerStatistics {
  function sumStatistic(name: keyof CareerStatistics): number | null {
    const counts = entries.flatMap((entry) => entry[name] ?? []);
    return counts.length === 0 ? null : counts.reduce((total, count) => total + count);
  }
  return {
    appearanceCount: sumStatistic('appearanceCount'),
    goalCount: sumStatistic('goalCount'),
    assistCount: sumStatistic('assistCount'),
    cleanSheetCount: sumStatistic('cleanSheetCount'),
  };
}
