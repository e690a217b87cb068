import 'dayjs/locale/fr';

import { type DateStyle, formatLocalizedDate, type Language } from '@lucarne/contracts';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { i18n } from '@/i18n';

dayjs.extend(relativeTime);

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns the formatting functions for `language`. Components get them from `useFormatters`. */
export function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);

  function formatDate(date: string, style?: DateStyle): string {
    return formatLocalizedDate(date, language, style);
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
