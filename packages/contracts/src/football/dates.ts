import 'dayjs/locale/fr.js';

import dayjs from 'dayjs';
import advancedFormat from 'dayjs/plugin/advancedFormat.js';

import type { Language } from '../schemas/enums';

dayjs.extend(advancedFormat);

// In French, `Do` is "1er" on the first day of a month and the plain number on the others.
const DATE_PATTERNS = {
  day: { en: 'D', fr: 'D' },
  weekday: { en: 'dddd', fr: 'dddd' },
  month: { en: 'MMM', fr: 'MMM' },
  short: { en: 'D MMM', fr: 'Do MMM' },
  medium: { en: 'D MMM YYYY', fr: 'Do MMM YYYY' },
  long: { en: 'D MMMM YYYY', fr: 'Do MMMM YYYY' },
  full: { en: 'dddd D MMMM YYYY', fr: 'dddd Do MMMM YYYY' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** `date` is a calendar date (`YYYY-MM-DD`), shown unshifted, or an instant, shown in local time. */
export function formatLocalizedDate(
  date: string,
  language: Language,
  style: DateStyle = 'medium',
): string {
  return dayjs(date).locale(language).format(DATE_PATTERNS[style][language]);
}
