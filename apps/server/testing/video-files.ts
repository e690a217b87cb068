import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runProgram, type FfmpegConfig } from '../src/infrastructure/ffmpeg';

export interface VideoFileOptions {
  durationSec?: number;
  width?: number;
  height?: number;
  frameRate?: number;
  hasAudio?: boolean;
  container?: 'mp4' | 'mov' | 'webm';
  /** ffmpeg output options. The default is H.264 with AAC, or VP8 with Opus for WebM. */
  outputArguments?: string[];
}

export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'lucarne-video-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** A test pattern with a tone. */
export function createVideoFile(
  config: FfmpegConfig,
  {
    durationSec = 1,
    width = 160,
    height = 90,
    frameRate = 10,
    hasAudio = true,
    container = 'mp4',
    outputArguments = [],
  }: VideoFileOptions = {},
): Promise<Buffer> {
  return runInTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, `video.${container}`);
    const ffmpegArguments = [
      ['-f', 'lavfi', '-i', `testsrc2=size=${width}x${height}:rate=${frameRate}`],
      hasAudio ? ['-f', 'lavfi', '-i', 'sine=sample_rate=48000'] : [],
      container === 'webm' ? ['-c:v', 'libvpx'] : ['-c:v', 'libx264', '-preset', 'ultrafast'],
      ['-t', String(durationSec), ...outputArguments, outputPath],
    ];
    await runProgram(config.ffmpegPath, ffmpegArguments.flat());
    return readFile(outputPath);
  });
}

/** Repeats a short file without encoding, which makes a long one in little time. */
export async function writeLoopedVideo(
  config: FfmpegConfig,
  inputPath: string,
  outputPath: string,
  durationSec: number,
): Promise<void> {
  const outputArguments = ['-c', 'copy', '-t', String(durationSec), outputPath];
  await runProgram(config.ffmpegPath, ['-stream_loop', '-1', '-i', inputPath, ...outputArguments]);
}

const FIXED_POINT_ONE = 0x10000;
const TRACK_MATRIX_OFFSET = 44;

/**
 * Sets the matrix of the first track header (ISO/IEC 14496-12) to 90° clockwise, as a phone held
 * upright does. No ffmpeg option does this in every supported version.
 */
export function addPortraitRotation(mp4File: Buffer): Buffer {
  const rotatedFile = Buffer.from(mp4File);
  const movieIndex = rotatedFile.lastIndexOf('moov');
  const headerIndex = rotatedFile.indexOf('tkhd', movieIndex);
  [0, 1, 0, -1, 0].forEach((value, index) => {
    rotatedFile.writeInt32BE(
      value * FIXED_POINT_ONE,
      headerIndex + TRACK_MATRIX_OFFSET + 4 * index,
    );
  });
  return rotatedFile;
}
