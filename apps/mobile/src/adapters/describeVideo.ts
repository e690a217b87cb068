import { File } from 'expo-file-system';

import type { LocalVideo } from '@/device/types/videoPicker';

import { measureDuration } from './measureDuration';

/** Measures the duration when `durationMs` is missing or 0. */
export async function describeVideo(uri: string, durationMs?: number | null): Promise<LocalVideo> {
  const durationSec = durationMs ? durationMs / 1000 : await measureDuration(uri);
  return { uri, sizeBytes: new File(uri).size, durationSec };
}
