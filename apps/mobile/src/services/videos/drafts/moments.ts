import { randomUUID } from 'expo-crypto';
import clamp from 'lodash/clamp';

import type { Moment } from './videoDraftSlice';

// A player presses the button once they have seen the action, so most of it is already past.
const KEPT_BEFORE_MS = 5000;
const KEPT_AFTER_MS = 3000;
const MIN_MOMENT_DURATION_MS = 1000;

export type MomentEdge = 'startMs' | 'endMs';

export function containsTime({ startMs, endMs }: Moment, timeMs: number): boolean {
  return startMs <= timeMs && timeMs < endMs;
}

/** The seconds around `timeMs`, which is in none of `moments`, without repeating their footage. */
export function createMoment(moments: Moment[], timeMs: number, durationMs: number): Moment {
  const earlierEndsMs = moments.map(({ endMs }) => endMs).filter((endMs) => endMs <= timeMs);
  const laterStartsMs = moments.map(({ startMs }) => startMs).filter((startMs) => startMs > timeMs);
  return {
    id: randomUUID(),
    startMs: Math.max(0, timeMs - KEPT_BEFORE_MS, ...earlierEndsMs),
    endMs: Math.min(durationMs, timeMs + KEPT_AFTER_MS, ...laterStartsMs),
  };
}

/** Moves one edge as near to `timeMs` as it can go. It stops at the marker, which is never lost. */
export function moveEdge(
  moment: Moment,
  edge: MomentEdge,
  timeMs: number,
  durationMs: number,
): Moment {
  const { startMs, endMs, marker } = moment;
  if (edge === 'startMs') {
    const latestMs = Math.min(
      Math.max(startMs, endMs - MIN_MOMENT_DURATION_MS),
      marker?.timeMs ?? endMs,
    );
    return { ...moment, startMs: clamp(Math.round(timeMs), 0, latestMs) };
  }
  const earliestMs = Math.max(
    Math.min(endMs, startMs + MIN_MOMENT_DURATION_MS),
    (marker?.timeMs ?? 0) + 1,
  );
  return { ...moment, endMs: clamp(Math.round(timeMs), earliestMs, durationMs) };
}

/** Puts `moment` at `index` of the playing order, whether or not `moments` has it. */
export function insertMoment(moments: Moment[], moment: Moment, index: number): Moment[] {
  const otherMoments = moments.filter(({ id }) => id !== moment.id);
  return [...otherMoments.slice(0, index), moment, ...otherMoments.slice(index)];
}
