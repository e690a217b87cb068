import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram, type FfmpegConfig } from '../src/infrastructure/ffmpeg';
import { runInTemporaryDirectory } from './video-files';

const BIT_COUNT = 10;
const SAMPLE_RATE = 8000;
const BEEP_AMPLITUDE_THRESHOLD = 4000;
const MIN_BEEP_INTERVAL_SEC = 0.05;

interface NumberedVideoOptions {
  durationSec?: number;
  frameRate?: number | string;
  extension?: string;
  /** Override H.264 with B-frames and a keyframe every 30 frames. */
  outputArguments?: string[];
}

/** Each frame shows its index as binary stripes, and each whole second starts with a beep. */
export function createNumberedVideo(
  config: FfmpegConfig,
  {
    durationSec = 6,
    frameRate = 30,
    extension = 'mp4',
    outputArguments = [],
  }: NumberedVideoOptions = {},
): Promise<Buffer> {
  const videoFilters = [
    `color=size=${BIT_COUNT}x2:rate=${frameRate},format=gray`,
    "geq=lum='255*mod(floor(N/pow(2,X)),2)'",
    'scale=160:90:flags=neighbor,setsar=1,format=yuv420p',
  ];
  return runInTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, `video.${extension}`);
    const ffmpegArguments = [
      ['-f', 'lavfi', '-i', videoFilters.join(',')],
      ['-f', 'lavfi', '-i', "aevalsrc='0.8*sin(2*PI*1000*t)*lt(mod(t,1),0.02)':s=44100"],
      ['-t', String(durationSec), '-c:v', 'libx264', '-preset', 'veryfast'],
      ['-g', '30', '-sc_threshold', '0', '-b_strategy', '0', ...outputArguments, outputPath],
    ];
    await runProgram(config.ffmpegPath, ffmpegArguments.flat());
    return readFile(outputPath);
  });
}

/** ffmpeg's output for `file`, which `outputArguments` must give a format. */
export function convertFile(
  config: FfmpegConfig,
  file: Buffer,
  outputArguments: string[],
  inputArguments: string[] = [],
): Promise<Buffer> {
  return runInTemporaryDirectory(async (directory) => {
    const inputPath = path.join(directory, 'input');
    const outputPath = path.join(directory, 'output');
    await writeFile(inputPath, file);
    await runProgram(config.ffmpegPath, [
      ...inputArguments,
      ...['-i', inputPath, ...outputArguments, outputPath],
    ]);
    return readFile(outputPath);
  });
}

/** The index that each frame of a `createNumberedVideo` shows, read along its top edge. */
export async function readFrameNumbers(
  config: FfmpegConfig,
  file: Buffer,
  inputArguments?: string[],
): Promise<number[]> {
  const filters = `crop=iw:4:0:0,format=gray,scale=${BIT_COUNT}:1:flags=area`;
  const outputArguments = ['-vf', filters, '-fps_mode', 'passthrough', '-f', 'rawvideo'];
  const levels = await convertFile(config, file, outputArguments, inputArguments);
  // The threshold is under the level of white in a spotlight's surround.
  return Array.from({ length: levels.length / BIT_COUNT }, (_, frameIndex) =>
    levels
      .subarray(frameIndex * BIT_COUNT, (frameIndex + 1) * BIT_COUNT)
      .reduce((number, level, bitIndex) => number + (level > 60 ? 2 ** bitIndex : 0), 0),
  );
}

export async function readBeepTimesSec(config: FfmpegConfig, file: Buffer): Promise<number[]> {
  const filter = `aresample=${SAMPLE_RATE}:async=1:first_pts=0`;
  const samples = await convertFile(config, file, ['-af', filter, '-ac', '1', '-f', 's16le']);
  const timesSec: number[] = [];
  for (let index = 0; index < samples.length / 2; index++) {
    const timeSec = index / SAMPLE_RATE;
    const isLoud = Math.abs(samples.readInt16LE(2 * index)) > BEEP_AMPLITUDE_THRESHOLD;
    if (isLoud && timeSec - (timesSec.at(-1) ?? -1) > MIN_BEEP_INTERVAL_SEC) timesSec.push(timeSec);
  }
  return timesSec;
}

/** `start` up to, but not including, `end`. */
export function listNumbers(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}
