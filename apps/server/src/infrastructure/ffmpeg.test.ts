import { describe, expect, it } from 'vitest';

import { checkFfmpeg } from './ffmpeg';

describe('checkFfmpeg', () => {
  it('names a program that is missing', async () => {
    const check = checkFfmpeg({ ffmpegPath: '/missing/ffmpeg', ffprobePath: 'ffprobe' });

    await expect(check).rejects.toThrow('Cannot run /missing/ffmpeg');
  });

  it('names libx264 when the encoder list lacks it', async () => {
    const check = checkFfmpeg({ ffmpegPath: 'echo', ffprobePath: 'ffprobe' });

    await expect(check).rejects.toThrow('libx264');
  });
});
