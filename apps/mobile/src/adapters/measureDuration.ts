import { createVideoPlayer } from 'expo-video';

import { awaitWithTimeout } from './timers';

const LOAD_TIMEOUT_MS = 5_000;

/** Returns seconds, not rounded, or null for a file that the phone cannot decode. */
export async function measureDuration(videoUri: string): Promise<number | null> {
  const player = createVideoPlayer(videoUri);
  const loadedDuration = new Promise<number | null>((resolve) => {
    player.addListener('sourceLoad', ({ duration }) => {
      // iOS also emits this event, without a duration, for a player that has no item yet.
      if (duration > 0) resolve(duration);
    });
    player.addListener('statusChange', ({ status }) => {
      if (status === 'error') resolve(null);
    });
  });
  const durationSec = await awaitWithTimeout(loadedDuration, LOAD_TIMEOUT_MS);
  player.release();
  return durationSec;
}
