import { getUtcDate } from '@lucarne/contracts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

export function getTimeMs(clock: Clock): number {
  return clock.getTime().getTime();
}

/** The current instant plus `offsetMs`, in the ISO 8601 form that timestamp columns use. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(getTimeMs(clock) + offsetMs).toISOString();
}

/** The current UTC calendar date. */
export function getCurrentDate(clock: Clock): string {
  return getUtcDate(clock.getTime());
}
