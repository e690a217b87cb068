import 'dayjs/locale/fr';

import type { Language } from '@lucarne/contracts';
import dayjs from 'dayjs';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';

import { i18n } from '@/i18n';

dayjs.extend(advancedFormat);
dayjs.extend(relativeTime);

const BYTES_PER_MEGABYTE = 1_000_000;

// In French, `Do` is "1er" on the first day of a month and the plain number on the others.
const DATE_PATTERNS = {
  day: { en: 'D', fr: 'D' },
  month: { en: 'MMM', fr: 'MMM' },
  short: { en: 'D MMM', fr: 'Do MMM' },
  medium: { en: 'D MMM YYYY', fr: 'Do MMM YYYY' },
  long: { en: 'D MMMM YYYY', fr: 'Do MMMM YYYY' },
  full: { en: 'dddd D MMMM YYYY', fr: 'dddd Do MMMM YYYY' },
};

type DateStyle = keyof typeof DATE_PATTERNS;

/** Returns the formatting functions for `language`. Components get them from `useFormatters`. */
export function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);

  /** `date` is a calendar date (`YYYY-MM-DD`), shown unshifted, or an instant, shown in local time. */
  function formatDate(date: string, style: DateStyle = 'medium'): string {
    return dayjs(date).locale(language).format(DATE_PATTERNS[style][language]);
  }

  function formatTime(instant: string): string {
    return dayjs(instant).format('HH:mm');
  }

  function formatDateTime(instant: string): string {
    return `${formatDate(instant)}, ${formatTime(instant)}`;
  }

  /** A `pastInstant` that is ahead of a slow phone clock reads "just now". */
  function formatRelativeTime(pastInstant: string): string {
    const isRecent = dayjs().diff(pastInstant, 'minute') < 1;
    return isRecent ? t('common.justNow') : dayjs(pastInstant).locale(language).fromNow();
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return value.toLocaleString(language, { maximumFractionDigits });
  }

  /** A non-empty file never rounds down to zero. */
  function formatMegabytes(byteCount: number): string {
    const megabytes = byteCount === 0 ? 0 : Math.max(byteCount / BYTES_PER_MEGABYTE, 0.1);
    return t('common.units.megabytes', { value: formatNumber(megabytes, megabytes < 10 ? 1 : 0) });
  }

  function formatDistance(distanceKm: number): string {
    const value = distanceKm < 1 ? '<\u00a01' : formatNumber(distanceKm);
    return t('common.units.kilometres', { value });
  }

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatRelativeTime,
    formatNumber,
    formatMegabytes,
    formatDistance,
  };
}

/** Returns `m:ss`, which is the same in both languages. */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.round(durationSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
