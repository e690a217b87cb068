import { expect, it } from 'vitest';

import { createEncodeArguments } from './ffmpeg-arguments';
import type { VideoFile } from './video-probe';

function createInput(height: number, megabitsPerSec: number): VideoFile {
  return {
    path: 'original',
    container: 'mp4',
    startTimeSec: 0,
    sizeBytes: (megabitsPerSec * 1e6 * 10) / 8,
    durationSec: 10,
    audio: undefined,
    video: {
      index: 0,
      width: (height * 16) / 9,
      height,
      avg_frame_rate: 30,
      r_frame_rate: 30,
      sample_aspect_ratio: 1,
      side_data_list: [{ rotation: 0 }],
    } as VideoFile['video'],
  };
}

it('skips deblocking for a 1080p video at the bit rate of a camera', () => {
  expect(createEncodeArguments(createInput(1080, 17), '720p')).toContain('-skip_loop_filter');
});

it.each([
  ['is heavily compressed', createInput(1080, 3)],
  ['is not downscaled', createInput(720, 17)],
  ['has no known duration', { ...createInput(1080, 17), durationSec: null }],
])('deblocks a video that %s', (_description, input) => {
  expect(createEncodeArguments(input, '720p')).not.toContain('-skip_loop_filter');
});
