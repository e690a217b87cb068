import type { LocalVideo, VideoPickerAdapter } from '@/device/types/videoPicker';

import { chooseFile } from './fileChooser';
import { readDurationSec } from './videoInspector';

export async function createLocalVideo(blob: Blob): Promise<LocalVideo> {
  const uri = URL.createObjectURL(blob);
  return { uri, sizeBytes: blob.size, durationSec: await readDurationSec(uri) };
}

async function pickVideo(): Promise<LocalVideo | null> {
  const file = await chooseFile('video/*');
  return file && createLocalVideo(file);
}

export const videoPicker: VideoPickerAdapter = { pickVideo, pickMatch: pickVideo };
