import dayjs from 'dayjs';

export const MINIMUM_AGE = 13;
export const CONSENT_AGE = 16;
export const ADULT_AGE = 18;

/** The UTC calendar date of an instant, which is the date that ages are computed on. */
export function getUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** Whole years between two calendar dates. A 29 February birthday counts from 1 March. */
export function calculateAge(birthDate: string, currentDate: string): number {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = currentDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

/** A season starts on 1 July. In 2026–27, the U17 `ageGroup` is born in 2010 or later. */
export function getEarliestBirthYear(ageGroup: number, currentDate: string): number {
  const seasonEndYear = Number(currentDate.slice(0, 4)) + (currentDate.slice(5) >= '07' ? 1 : 0);
  return seasonEndYear - ageGroup;
}

/** The latest birth date of a person who is at least `age` years old on `currentDate`. */
export function getLatestBirthDate(age: number, currentDate: string): string {
  return dayjs(currentDate).subtract(age, 'year').format('YYYY-MM-DD');
}

/** Only the operator makes a minor older, because each protection ends on a birthday. */
export function isBirthDateChangeAllowed(
  oldBirthDate: string,
  newBirthDate: string,
  currentDate: string,
): boolean {
  return newBirthDate >= oldBirthDate || calculateAge(oldBirthDate, currentDate) >= ADULT_AGE;
}
