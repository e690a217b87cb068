import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  convertFile,
  createNumberedVideo,
  listNumbers,
  readFrameNumbers,
} from '../../../testing/numbered-frames';
import {
  createProcessedVideo,
  downloadFile,
  getRenditionUrl,
  probeRendition,
} from '../../../testing/processed-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';
import { createVideoFile } from '../../../testing/video-files';

const server = await setUpTestServer();
const { config } = server;
const numberedFile = await createNumberedVideo(config, { durationSec: 3 });

async function processFile(file: Buffer) {
  const { client } = await createTestUser(server, { role: 'player' });
  return createProcessedVideo(server, client, file);
}

async function renderFile(file: Buffer): Promise<Buffer> {
  return downloadFile(getRenditionUrl(await processFile(file), '720p'));
}

it('omits the frames that an edit list hides', async () => {
  const file = await convertFile(config, numberedFile, ['-c', 'copy', '-f', 'mp4'], ['-ss', '1.5']);

  const rendition = await renderFile(file);

  const ignoreEditList = ['-ignore_editlist', '1'];
  expect(await readFrameNumbers(config, file, ignoreEditList)).toContain(30);
  expect(await readFrameNumbers(config, rendition, ignoreEditList)).toEqual(listNumbers(45, 90));
});

it.each([
  ['video', 'v'],
  ['audio', 'a'],
])('repairs a file with one damaged %s packet', async (_streamType, streamSpecifier) => {
  const damageArguments = [`-bsf:${streamSpecifier}`, 'noise=amount=eq(n\\,40)'];
  const file = await convertFile(config, numberedFile, [
    '-c',
    'copy',
    ...damageArguments,
    '-f',
    'mp4',
  ]);
  const decodeStrictly = (input: Buffer) => convertFile(config, input, ['-f', 'crc'], ['-xerror']);

  const rendition = await renderFile(file);

  await expect(decodeStrictly(file)).rejects.toThrow();
  await expect(decodeStrictly(rendition)).resolves.toBeDefined();
});

it.each([
  ['m2ts', ['-c:a', 'ac3']],
  ['ts', ['-c:v', 'mpeg2video']],
  ['mpg', ['-c:v', 'mpeg2video']],
  ['avi', ['-c:v', 'mpeg4', '-c:a', 'pcm_s16le']],
])('converts a .%s file with its sound', async (extension, outputArguments) => {
  const file = await createNumberedVideo(config, { durationSec: 2, extension, outputArguments });

  const video = await processFile(file);

  expect(video.durationSec).toBe(2);
  expect(await probeRendition(server, video, '720p')).toMatchObject([
    { codec_name: 'h264' },
    { codec_name: 'aac' },
  ]);
});

it.each([
  ['avi', ['-c:v', 'mpeg4', '-c:a', 'pcm_s16le']],
  ['mkv', ['-c:a', 'pcm_s16le']],
])('fails a truncated .%s file as file_corrupted', async (extension, outputArguments) => {
  const file = await createNumberedVideo(config, { durationSec: 3, extension, outputArguments });

  const video = await processFile(file.subarray(0, Math.floor(file.length / 2)));

  expect(video.failureCode).toBe('file_corrupted');
});

it('removes the combing of interlaced frames', async () => {
  const filters =
    "format=gray,geq=lum='255*between(X,4*N,4*N+20)',format=yuv420p,interlace=lowpass=0";
  const outputArguments = ['-vf', filters, '-flags', '+ildct'];
  const file = await createVideoFile(config, {
    height: 96,
    frameRate: 30,
    hasAudio: false,
    outputArguments,
  });
  const measureCombing = async (input: Buffer) => {
    const rowArguments = ['-vf', 'trim=start_frame=5,format=gray,crop=160:2', '-frames:v', '1'];
    const rows = await convertFile(config, input, [...rowArguments, '-f', 'rawvideo']);
    return Math.max(
      ...listNumbers(0, 160).map((x) => Math.abs(rows.readUInt8(x) - rows.readUInt8(160 + x))),
    );
  };

  const rendition = await renderFile(file);

  expect(await measureCombing(file)).toBeGreaterThan(200);
  expect(await measureCombing(rendition)).toBeLessThan(30);
});

it('measures a fragmented MP4 whose header overstates its duration', async () => {
  const outputArguments = ['-movflags', 'frag_keyframe+empty_moov'];
  const file = await createVideoFile(config, { hasAudio: false, outputArguments });
  for (const boxType of ['mvhd', 'mdhd'])
    file.writeUInt32BE(0x7fffffff, file.indexOf(boxType) + 20);

  expect(await processFile(file)).toMatchObject({ status: 'ready', durationSec: 1 });
});

it('takes the thumbnail after a black title card that fills most of the video', async () => {
  const outputArguments = ['-vf', "drawbox=color=black:thickness=fill:enable='lt(t,3)'"];
  const file = await createVideoFile(config, { durationSec: 5, outputArguments });

  const video = await processFile(file);

  const { channels } = await sharp(await downloadFile(video.thumbUrl)).stats();
  expect(channels[1]?.mean).toBeGreaterThan(80);
});

it.each(['jpeg', 'avif'] as const)('fails a %s photo as format_unsupported', async (format) => {
  const create = { width: 64, height: 64, channels: 3, background: 'green' } as const;

  const video = await processFile(await sharp({ create }).toFormat(format).toBuffer());

  expect(video.failureCode).toBe('format_unsupported');
});

// The expected colours are those of ffmpeg's zscale and tonemap=hable filters.
describe.each([
  ['arib-std-b67', [136, 110, 91]],
  ['smpte2084', [177, 118, 80]],
])('HDR with the transfer %s', (transfer, expectedColor) => {
  it('keeps its colours after tone mapping', async () => {
    const filters = [
      'format=yuv420p10le,geq=lum=480:cb=470:cr=540',
      `setparams=color_primaries=bt2020:colorspace=bt2020nc:color_trc=${transfer}`,
    ];
    const outputArguments = ['-vf', filters.join(',')];
    const rendition = await renderFile(await createVideoFile(config, { outputArguments }));

    const pixelArguments = ['-vf', 'format=rgb24,crop=1:1', '-frames:v', '1', '-f', 'rawvideo'];
    const color = await convertFile(config, rendition, pixelArguments);

    expect([...color]).toEqual(expectedColor.map((level): unknown => expect.closeTo(level, -1)));
  });
});
