import { describe, expect, it } from 'vitest';

import { checkFfmpeg } from './ffmpeg';

describe('checkFfmpeg', () => {
  it('names a program that is missing', async () => {
    const check = checkFfmpeg({ ffmpegPath: '/missing/ffmpeg', ffprobePath: 'ffprobe' });

    await expect(check).rejects.toThrow('Cannot run /missing/ffmpeg');
  });

  it('names libzimg when the filter list has no zscale', async () => {
    const check = checkFfmpeg({ ffmpegPath: 'echo', ffprobePath: 'ffprobe' });

    await expect(check).rejects.toThrow('libzimg');
  });
});
