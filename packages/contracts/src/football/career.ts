import type { CareerEntryInput } from '../schemas/career-entry';

export const CAREER_STATISTICS = ['appearanceCount', 'goalCount', 'assistCount'] as const;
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
  };
}
