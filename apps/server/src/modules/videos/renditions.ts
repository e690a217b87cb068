import path from 'node:path';

import {
  FILE_SIGNATURE_BYTES,
  findVideoLimitViolation,
  isPhotoSignature,
  type Resolution,
  type Segment,
  type VideoFailureCode,
} from '@lucarne/contracts';
import sharp from 'sharp';

import {
  hasFailureReason,
  MAX_FRAME_PIXEL_COUNT,
  runProgram,
  type FfmpegConfig,
  type ProgramOptions,
} from '../../infrastructure/ffmpeg';
import { isFilePresent, readFileStart, removeEntry } from '../../infrastructure/file-store';
import {
  createEncodeArguments,
  createRemuxArguments,
  createThumbnailArguments,
  isRemuxable,
} from './ffmpeg-arguments';
import {
  createJoinScript,
  createSegmentArguments,
  findFirstHoldTimeSec,
  JOIN_ARGUMENTS,
  planSegment,
  type SegmentPlan,
} from './reel-arguments';
import { createLookupTable, isHdrTransfer } from './tone-mapping';
import { getRenditionFileName, THUMBNAIL_FILE_NAME } from './video-files';
import { indexPackets, measureFrameRate, type PacketIndex } from './video-packets';
import { probeVideoFile, type VideoFile } from './video-probe';

/** Fractions of the duration, tried in this order. Title cards are at the start and the end. */
const THUMBNAIL_POSITIONS = [0.5, 0.75, 0.25, 0.95, 0.05];
const MAX_THUMBNAIL_BYTES = 1024 * 1024;
const MAX_BLACK_LEVEL = 24;
const MIN_TITLE_CARD_BLACK_FRACTION = 0.8;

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
  /** Null converts the whole input. */
  segments: Segment[] | null;
  outputDirectory: string;
}

function refuseVideo(failureCode: VideoFailureCode): never {
  throw new InvalidVideoError(failureCode);
}

async function probeFile(request: RenditionRequest, filePath: string): Promise<VideoFile> {
  const file = await probeVideoFile(request.config, filePath, request).catch((error: unknown) => {
    if (!hasFailureReason(error, 'rejected')) throw error;
    // A camera writes the moov box last, so a truncated recording has none.
    const isTruncated = /moov atom not found|File ended prematurely/.test(error.stderr);
    return refuseVideo(isTruncated ? 'file_corrupted' : 'format_unsupported');
  });
  if (file === null || file.video.width * file.video.height > MAX_FRAME_PIXEL_COUNT) {
    refuseVideo('format_unsupported');
  }
  return file;
}

function assertDurationAllowed(durationSec: number): void {
  if (findVideoLimitViolation({ sizeBytes: 0, durationSec })) refuseVideo('duration_exceeded');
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

/** An encode of HDR input reads its tone-mapping table from standard input. */
function addLookupTable(request: RenditionRequest, { video }: VideoFile): RenditionRequest {
  if (!isHdrTransfer(video.color_transfer)) return request;
  return { ...request, stdin: createLookupTable(video.color_transfer) };
}

function encodeFile(request: RenditionRequest, input: VideoFile): Promise<string> {
  return runFfmpeg(
    addLookupTable(request, input),
    createEncodeArguments(input, request.resolution),
    getRenditionFileName(request.resolution),
  );
}

async function convertWholeFile(
  request: RenditionRequest,
  input: VideoFile,
  packetIndex: PacketIndex,
): Promise<string> {
  assertDurationAllowed(packetIndex.durationSec);
  // A remux would publish the hidden packets.
  if (isRemuxable(input) && !packetIndex.hasHiddenPackets) {
    try {
      return await runFfmpeg(request, createRemuxArguments(input), getRenditionFileName('720p'));
    } catch (error) {
      // A remux fails on a damaged packet or on non-monotonic timestamps, which an encode replaces.
      if (!hasFailureReason(error, 'rejected', 'failed')) throw error;
    }
  }
  return encodeFile(request, input);
}

async function renderReel(
  request: RenditionRequest,
  input: VideoFile,
  plans: SegmentPlan[],
): Promise<string> {
  const encodeRequest = addLookupTable(request, input);
  const segments = [];
  for (const [index, plan] of plans.entries()) {
    const ffmpegArguments = createSegmentArguments(input, plan);
    const filePath = await runFfmpeg(encodeRequest, ffmpegArguments, `segment-${index}.mov`);
    segments.push({ filePath, plan });
  }
  const joinRequest = { ...request, stdin: createJoinScript(segments) };
  const reelPath = await runFfmpeg(joinRequest, JOIN_ARGUMENTS, getRenditionFileName('720p'));
  for (const { filePath } of segments) await removeEntry(filePath);
  return reelPath;
}

async function isTitleCard(imagePath: string): Promise<boolean> {
  // Given a path, sharp would return its cached copy of the previous candidate.
  const image = sharp(await readFileStart(imagePath, MAX_THUMBNAIL_BYTES));
  const pixels = await image.greyscale().raw().toBuffer();
  const blackPixels = pixels.filter((level) => level <= MAX_BLACK_LEVEL);
  return blackPixels.length >= MIN_TITLE_CARD_BLACK_FRACTION * pixels.length;
}

/** Keeps the frame at the first of `timesSec` that is not a black title card. */
async function writeThumbnail(
  request: RenditionRequest,
  rendition: VideoFile,
  timesSec: number[],
): Promise<void> {
  for (const timeSec of timesSec) {
    const ffmpegArguments = createThumbnailArguments(rendition, timeSec);
    const outputPath = await runFfmpeg(request, ffmpegArguments, THUMBNAIL_FILE_NAME);
    // ffmpeg exits with code 0 when it has decoded no frame.
    if (!(await isFilePresent(outputPath))) refuseVideo('file_corrupted');
    if (!(await isTitleCard(outputPath))) return;
  }
}

async function inspectOriginal(request: RenditionRequest) {
  if (isPhotoSignature(await readFileStart(request.inputPath, FILE_SIGNATURE_BYTES))) {
    refuseVideo('format_unsupported');
  }
  const file = await probeFile(request, request.inputPath);
  const packetIndex = await indexPackets(request.config, file, request);
  if (packetIndex.isTruncated || packetIndex.frames.length === 0) refuseVideo('file_corrupted');
  const frameRate = request.segments
    ? measureFrameRate(packetIndex.frames)
    : file.video.r_frame_rate;
  const video = { ...file.video, r_frame_rate: frameRate };
  return { original: { ...file, video, durationSec: packetIndex.durationSec }, packetIndex };
}

/** Validates the original, then writes its 720p rendition and its thumbnail. */
async function convertOriginal(request: RenditionRequest): Promise<VideoFile> {
  const { original, packetIndex } = await inspectOriginal(request);
  const plans = request.segments?.map(
    (segment) =>
      planSegment(original, packetIndex.frames, segment) ?? refuseVideo('segments_invalid'),
  );
  const outputPath = plans
    ? await renderReel(request, original, plans)
    : await convertWholeFile(request, original, packetIndex);
  const output = await probeFile(request, outputPath);
  const outputDurationSec = output.durationSec ?? 0;

  // The sound can outlast the frames. Rounding discounts the encoder's audio padding.
  const durationSec = Math.max(1, Math.round(outputDurationSec));
  assertDurationAllowed(durationSec);

  const holdTimeSec = findFirstHoldTimeSec(plans ?? []);
  const candidateTimesSec = THUMBNAIL_POSITIONS.map((position) => position * outputDurationSec);
  await writeThumbnail(request, output, holdTimeSec === null ? candidateTimesSec : [holdTimeSec]);
  return { ...output, durationSec };
}

export async function writeRendition(request: RenditionRequest): Promise<VideoFile> {
  if (request.resolution === '720p') return convertOriginal(request);
  const input = await probeFile(request, request.inputPath);
  return probeFile(request, await encodeFile(request, input));
}
