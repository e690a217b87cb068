import path from 'node:path';

import {
  findVideoLimitViolation,
  type Resolution,
  type VideoFailureCode,
} from '@lucarne/contracts';

import {
  isInputRejected,
  MAX_FRAME_PIXEL_COUNT,
  runProgram,
  type FfmpegConfig,
  type ProgramOptions,
} from '../../infrastructure/ffmpeg';
import { isFilePresent } from '../../infrastructure/file-store';
import {
  createEncodeArguments,
  createRemuxArguments,
  createThumbnailArguments,
  isRemuxable,
} from './ffmpeg-arguments';
import { getRenditionFileName, THUMBNAIL_FILE_NAME } from './video-files';
import { probeVideoFile, type VideoFile } from './video-probe';

/** The file itself is the cause, so another attempt would fail in the same way. */
export class InvalidVideoError extends Error {
  constructor(readonly failureCode: VideoFailureCode) {
    super(`The video is refused with failureCode ${failureCode}`);
  }
}

interface RenditionRequest extends ProgramOptions {
  config: FfmpegConfig;
  resolution: Resolution;
  inputPath: string;
  outputDirectory: string;
}

async function probeFile(request: RenditionRequest, filePath: string): Promise<VideoFile> {
  const file = await probeVideoFile(request.config, filePath, request).catch((error: unknown) => {
    if (!isInputRejected(error)) throw error;
    // A camera writes the moov box last, so a truncated recording has none.
    const isTruncated = error.stderr.includes('moov atom not found');
    throw new InvalidVideoError(isTruncated ? 'file_corrupted' : 'format_unsupported');
  });
  if (file === null || file.video.width * file.video.height > MAX_FRAME_PIXEL_COUNT) {
    throw new InvalidVideoError('format_unsupported');
  }
  return file;
}

function assertDurationAllowed(file: VideoFile): void {
  if (findVideoLimitViolation(file) === 'video_too_long') {
    throw new InvalidVideoError('duration_exceeded');
  }
}

async function runFfmpeg(
  request: RenditionRequest,
  ffmpegArguments: string[],
  outputFileName: string,
): Promise<string> {
  const outputPath = path.join(request.outputDirectory, outputFileName);
  await runProgram(
    request.config.ffmpegPath,
    ['-nostdin', '-y', ...ffmpegArguments, outputPath],
    request,
  );
  return outputPath;
}

async function remuxOrEncode(request: RenditionRequest, input: VideoFile): Promise<string> {
  const fileName = getRenditionFileName(request.resolution);
  if (request.resolution === '720p' && isRemuxable(input)) {
    try {
      return await runFfmpeg(request, createRemuxArguments(input), fileName);
    } catch (error) {
      // A remux fails on non-monotonic timestamps, which an encode replaces.
      if (!isInputRejected(error)) throw error;
    }
  }
  return runFfmpeg(request, createEncodeArguments(input, request.resolution), fileName);
}

async function writeThumbnail(request: RenditionRequest, rendition: VideoFile): Promise<void> {
  const outputPath = await runFfmpeg(
    request,
    createThumbnailArguments(rendition),
    THUMBNAIL_FILE_NAME,
  );
  // ffmpeg exits with code 0 when it has decoded no frame.
  if (!(await isFilePresent(outputPath))) throw new InvalidVideoError('file_corrupted');
}

/** Validates the original, then writes its 720p rendition and its thumbnail. */
async function convertOriginal(request: RenditionRequest, original: VideoFile): Promise<VideoFile> {
  assertDurationAllowed(original);
  const output = await probeFile(request, await remuxOrEncode(request, original));

  // The original's header can be wrong or absent. Rounding discounts the encoder's audio padding.
  const rendition = { ...output, durationSec: Math.max(1, Math.round(output.durationSec ?? 0)) };
  assertDurationAllowed(rendition);
  await writeThumbnail(request, rendition);
  return rendition;
}

export async function writeRendition(request: RenditionRequest): Promise<VideoFile> {
  const input = await probeFile(request, request.inputPath);
  if (request.resolution === '720p') return convertOriginal(request, input);
  return probeFile(request, await remuxOrEncode(request, input));
}
