import { readdir } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  createProcessedVideo,
  downloadFile,
  getRenditionUrl,
  probeRendition,
} from '../../../testing/processed-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';
import {
  addPortraitRotation,
  createVideoFile,
  type VideoFileOptions,
} from '../../../testing/video-files';

const server = await setUpTestServer();

const MPEG4_CODEC = ['-c:v', 'mpeg4'];
const FASTSTART = ['-movflags', '+faststart'];
const NO_DURATION_HEADER = ['-live', '1'];

function createFile(options?: VideoFileOptions): Promise<Buffer> {
  return createVideoFile(server.config, options);
}

async function processFile(file: Buffer, input?: { durationSec: number }) {
  const { client } = await createTestUser(server, { role: 'player' });
  return createProcessedVideo(server, client, file, input);
}

describe('a valid video', () => {
  it('has the measured duration, not the declared one', async () => {
    const video = await processFile(await createFile({ durationSec: 3 }), { durationSec: 60 });

    expect(video).toMatchObject({ status: 'ready', durationSec: 3 });
  });

  it('may last 181 s', async () => {
    const outputArguments = ['-ar', '8000'];
    const file = await createFile({ durationSec: 181, frameRate: 1, outputArguments });

    const video = await processFile(file);

    expect(video).toMatchObject({ status: 'ready', durationSec: 181, renditions: [{}, {}] });
  });

  it('keeps only its renditions and thumbnail', async () => {
    const video = await processFile(await createFile());

    const fileNames = await readdir(server.fileStore.getPath('videos', video.id, '.'));

    expect(fileNames.sort()).toEqual(['360p.mp4', '720p.mp4', 'thumbnail.jpg']);
  });

  it('is scaled from 1080p to 720p and 360p', async () => {
    const video = await processFile(
      await createFile({ width: 1920, height: 1080, durationSec: 0.3 }),
    );

    expect(await probeRendition(server, video, '720p')).toMatchObject([
      { width: 1280, height: 720 },
      {},
    ]);
    expect(await probeRendition(server, video, '360p')).toMatchObject([
      { width: 640, height: 360 },
      {},
    ]);
  });

  it('stays under 0.8 Mbit/s at 360p when the picture is noise', async () => {
    const outputArguments = ['-vf', 'noise=alls=100:allf=t'];
    const file = await createFile({ width: 640, height: 360, durationSec: 2, outputArguments });

    const rendition = await downloadFile(getRenditionUrl(await processFile(file), '360p'));

    expect((rendition.length * 8) / 2).toBeLessThanOrEqual(800_000);
  });

  it('is tone-mapped from 10-bit HLG to 8-bit BT.709', async () => {
    const outputArguments = [
      ['-pix_fmt', 'yuv420p10le', '-colorspace', 'bt2020nc'],
      ['-color_primaries', 'bt2020', '-color_trc', 'arib-std-b67'],
    ].flat();

    const video = await processFile(await createFile({ outputArguments, hasAudio: false }));

    expect(await probeRendition(server, video, '720p')).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p', color_transfer: 'bt709', color_primaries: 'bt709' },
    ]);
  });

  it('is converted from a WebM without a duration to H.264 and AAC', async () => {
    const file = await createFile({ container: 'webm', outputArguments: NO_DURATION_HEADER });

    const streams = await probeRendition(server, await processFile(file), '720p');

    expect(streams).toMatchObject([{ codec_name: 'h264' }, { codec_name: 'aac' }]);
  });

  it('has no audio stream when the original has none', async () => {
    const video = await processFile(await createFile({ hasAudio: false }));

    expect(await probeRendition(server, video, '360p')).toMatchObject([{ codec_type: 'video' }]);
  });

  it('is reduced from 120 to 30 frames per second', async () => {
    const video = await processFile(await createFile({ frameRate: 120, hasAudio: false }));

    expect(await probeRendition(server, video, '720p')).toMatchObject([{ r_frame_rate: '30/1' }]);
  });

  it('has odd dimensions rounded down', async () => {
    const file = await createFile({
      container: 'webm',
      hasAudio: false,
      outputArguments: ['-vf', 'scale=161:91,setsar=1'],
    });

    const streams = await probeRendition(server, await processFile(file), '720p');

    expect(streams).toMatchObject([{ width: 160, height: 90 }]);
  });

  it('has a thumbnail when it is one frame long', async () => {
    const video = await processFile(await createFile({ frameRate: 10, durationSec: 0.1 }));

    expect(await sharp(await downloadFile(video.thumbUrl)).metadata()).toMatchObject({
      format: 'jpeg',
    });
  });
});

describe('a portrait recording', () => {
  it('keeps its H.264 stream and rotation matrix', async () => {
    const file = addPortraitRotation(await createFile({ width: 160, height: 90, hasAudio: false }));

    expect(await probeRendition(server, await processFile(file), '720p')).toMatchObject([
      { profile: 'Constrained Baseline', width: 160, side_data_list: [{ rotation: -90 }] },
    ]);
  });

  it('has its frames rotated when it is encoded', async () => {
    const file = addPortraitRotation(
      await createFile({ width: 160, height: 90, outputArguments: MPEG4_CODEC }),
    );

    const [stream] = await probeRendition(server, await processFile(file), '720p');

    expect(stream).toMatchObject({ width: 90, height: 160 });
    expect(stream).not.toHaveProperty('side_data_list');
  });

  it('has a portrait thumbnail', async () => {
    const video = await processFile(
      addPortraitRotation(await createFile({ width: 160, height: 90 })),
    );

    expect(await sharp(await downloadFile(video.thumbUrl)).metadata()).toMatchObject({
      width: 90,
      height: 160,
    });
  });
});

describe.each([
  ['remuxed', []],
  ['encoded', MPEG4_CODEC],
])('a rendition that is %s', (_description, codecArguments) => {
  it('has no GPS position', async () => {
    const outputArguments = [...codecArguments, '-metadata', 'location=+05.3600-004.0083/'];
    const file = await createFile({ container: 'mov', outputArguments });

    const rendition = await downloadFile(getRenditionUrl(await processFile(file), '720p'));

    expect(file.toString('latin1')).toContain('©xyz');
    expect(rendition.toString('latin1')).not.toMatch(/©xyz|loci|05\.3600/);
  });

  it('has its moov box before its mdat box', async () => {
    const video = await processFile(await createFile({ outputArguments: codecArguments }));

    const rendition = await downloadFile(getRenditionUrl(video, '720p'));

    expect(rendition.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });
});

describe('an invalid file', () => {
  it('fails as format_unsupported when it is text', async () => {
    const video = await processFile(Buffer.from('not a video'));

    expect(video).toMatchObject({ status: 'failed', failureCode: 'format_unsupported' });
  });

  it('fails as format_unsupported when it is a playlist of a stored video', async () => {
    const { id } = await processFile(await createFile());
    const segmentPath = server.fileStore.getPath('videos', id, '720p.mp4');
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${segmentPath}\n#EXT-X-ENDLIST\n`;

    const video = await processFile(Buffer.from(playlist));

    expect(video.failureCode).toBe('format_unsupported');
  });

  it('fails as format_unsupported when it has only audio', async () => {
    const video = await processFile(await createFile({ outputArguments: ['-vn'] }));

    expect(video.failureCode).toBe('format_unsupported');
  });

  it.each([
    ['start', FASTSTART],
    ['end', []],
  ])(
    'fails as file_corrupted when it is a truncated MP4 with the moov box at the %s',
    async (_description, outputArguments) => {
      const file = await createFile({ durationSec: 4, outputArguments });

      const video = await processFile(file.subarray(0, Math.floor(file.length * 0.8)));

      expect(video.failureCode).toBe('file_corrupted');
    },
  );

  it.each<[string, VideoFileOptions]>([
    ['an MP4', {}],
    ['a WebM without a duration', { container: 'webm', outputArguments: NO_DURATION_HEADER }],
  ])(
    'fails as duration_exceeded when %s declared as 60 s lasts 183 s',
    async (_description, options) => {
      const file = await createFile({
        ...options,
        durationSec: 183,
        frameRate: 1,
        width: 32,
        height: 32,
        hasAudio: false,
      });

      const video = await processFile(file, { durationSec: 60 });

      expect(video.failureCode).toBe('duration_exceeded');
    },
  );

  it('is reported to its player in a notification', async () => {
    const { client } = await createTestUser(server, { role: 'player' });

    const video = await createProcessedVideo(server, client, Buffer.from('not a video'));

    expect((await client.get('/notifications')).body).toMatchObject({
      items: [{ type: 'video_failed', videoId: video.id, detail: video.title }],
    });
  });

  it('is removed from storage', async () => {
    const video = await processFile(Buffer.from('not a video'));

    expect(await server.fileStore.listIds('videos')).not.toContain(video.id);
  });
});
