import type { Clock } from '../src/infrastructure/clock';

export const TEST_START_TIME = '2030-06-15T12:00:00.000Z';

export interface TestClock extends Clock {
  setTime(timestamp: string): void;
  advanceTime(durationMs: number): void;
}

/** Each reading advances it by 1 ms, so that rows created in sequence sort in that sequence. */
export function createTestClock(): TestClock {
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    getTime: () => new Date(timeMs++),
    setTime(timestamp) {
      timeMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
