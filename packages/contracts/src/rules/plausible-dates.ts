import { z } from 'zod';

import type { ValidationMessage } from '../validation/messages';
import { calculateAge } from './age';

export const MAXIMUM_AGE = 80;
const MAX_FUTURE_YEAR_COUNT = 6;

interface CareerYears {
  fromYear: number;
  toYear: number | null;
}

interface ProfileDates {
  birthDate: string | null;
  careerEntries: readonly CareerYears[];
}

function createIssue(path: PropertyKey[], input: unknown, params: ValidationMessage) {
  return { code: 'custom' as const, path, input, params };
}

/** `profile` has the birth date to compare with, and the saved entries, whose years are accepted. */
function findCareerYearIssues(entry: CareerYears, profile: ProfileDates, currentDate: string) {
  const minYear = Number(profile.birthDate?.slice(0, 4) ?? 0);
  const maxYear = Number(currentDate.slice(0, 4)) + MAX_FUTURE_YEAR_COUNT;
  return (['fromYear', 'toYear'] as const).flatMap((field) => {
    const year = entry[field];
    if (year === null || profile.careerEntries.some((saved) => saved[field] === year)) return [];
    if (year < minYear) return createIssue([field], year, { key: 'yearBeforeBirth' });
    return year > maxYear ? createIssue([field], year, { key: 'latestYear', max: maxYear }) : [];
  });
}

/** The check of `createPlausibleDatesCheck` for one career entry. */
export function createCareerYearsCheck(profile: ProfileDates, currentDate: string) {
  return z.superRefine<CareerYears>((entry, context) => {
    for (const issue of findCareerYearIssues(entry, profile, currentDate)) context.addIssue(issue);
  });
}

/** Refuses an implausible age or career year, unless `saved` has it: that must not block a save. */
export function createPlausibleDatesCheck(saved: ProfileDates, currentDate: string) {
  return z.superRefine<ProfileDates & { birthDate: string }>((input, context) => {
    const { birthDate } = input;
    if (birthDate !== saved.birthDate && calculateAge(birthDate, currentDate) > MAXIMUM_AGE) {
      const message = { key: 'maximumAge', max: MAXIMUM_AGE } as const;
      context.addIssue(createIssue(['birthDate'], birthDate, message));
    }
    for (const [index, entry] of input.careerEntries.entries()) {
      for (const issue of findCareerYearIssues(entry, { ...saved, birthDate }, currentDate)) {
        context.addIssue({ ...issue, path: ['careerEntries', index, ...issue.path] });
      }
    }
  });
}
