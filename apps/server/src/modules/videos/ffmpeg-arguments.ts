import { MAX_VIDEO_DURATION_SEC, type Resolution } from '@lucarne/contracts';

import { createInputArguments } from '../../infrastructure/ffmpeg';
import {
  getDisplaySize,
  getRotationDegrees,
  isHdr,
  type VideoFile,
  type VideoStream,
} from './video-probe';

// The player waits for 720p, so it has the faster preset. 360p totals at most 800 kbit/s.
const ENCODER_SETTINGS = {
  '720p': { shortSide: 720, preset: 'superfast', crf: 22, videoKbps: 4000, audioKbps: 96 },
  '360p': { shortSide: 360, preset: 'veryfast', crf: 24, videoKbps: 600, audioKbps: 48 },
};

const THUMBNAIL_SHORT_SIDE = 360;
const THUMBNAIL_TIME_SEC = 1;
const MAX_ASPECT_RATIO = 2.5;
const TARGET_FRAME_RATE = 30;

// A header can understate the duration. The output is cut here, then measured and refused.
const MAX_OUTPUT_DURATION_SEC = MAX_VIDEO_DURATION_SEC + 5;

// The app records at 4 Mbit/s. The margin covers audio and the overshoot of hardware encoders.
const MAX_REMUX_BITS_PER_SEC = 5_500_000;
const MAX_REMUX_H264_LEVEL = 42;
const MAX_REMUX_FRAME_RATE = 61;

// Frame threads wait for each other, so ffmpeg's default count leaves a small machine partly idle.
const THREAD_ARGUMENTS = ['-threads', '8'];

// About 9 Mbit/s at 1080p and 30 frames per second. Phone cameras record above it.
const MIN_CAMERA_BITS_PER_PIXEL = 0.15;

// The tonemap filter needs linear light in floating point, which is slow, so scaling comes first.
const TONE_MAPPING_FILTERS = [
  'setparams=color_primaries=bt2020:colorspace=bt2020nc',
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
];

function getScaleFactor(video: VideoStream, maxShortSide: number): number {
  const { width, height } = getDisplaySize(video);
  const maxLongSide = maxShortSide * MAX_ASPECT_RATIO;
  return Math.min(1, maxShortSide / Math.min(width, height), maxLongSide / Math.max(width, height));
}

/** `width:height`. Both are even, as 4:2:0 chroma subsampling requires. */
function formatScaledSize(video: VideoStream, maxShortSide: number): string {
  const { width, height } = getDisplaySize(video);
  return [width, height]
    .map((length) => Math.round(length * getScaleFactor(video, maxShortSide)))
    .map((length) => Math.max(2, length - (length % 2)))
    .join(':');
}

/** Dividing by an integer keeps motion even: 50 frames per second become 25, and 60 become 30. */
function getOutputFrameRate(video: VideoStream): number {
  // Without an average rate, as in a recorded WebM, ffprobe's base rate is only a guess.
  if (video.avg_frame_rate === null || video.r_frame_rate === null) return TARGET_FRAME_RATE;
  return video.r_frame_rate / Math.max(1, Math.round(video.r_frame_rate / TARGET_FRAME_RATE));
}

/**
 * True when every phone can play the video stream as it is. Phones record portrait as landscape
 * frames with a rotation matrix, which a remux keeps and every player applies.
 */
export function isRemuxable({ isMp4, sizeBytes, durationSec, video }: VideoFile): boolean {
  return (
    isMp4 &&
    video.codec_name === 'h264' &&
    ['Constrained Baseline', 'Baseline', 'Main', 'High'].includes(video.profile) &&
    video.level <= MAX_REMUX_H264_LEVEL &&
    ['yuv420p', 'yuvj420p'].includes(video.pix_fmt) &&
    !isHdr(video) &&
    video.field_order === 'progressive' &&
    video.sample_aspect_ratio === 1 &&
    getRotationDegrees(video) % 90 === 0 &&
    getScaleFactor(video, ENCODER_SETTINGS['720p'].shortSide) === 1 &&
    (video.avg_frame_rate ?? Infinity) <= MAX_REMUX_FRAME_RATE &&
    sizeBytes * 8 <= MAX_REMUX_BITS_PER_SEC * (durationSec ?? 0)
  );
}

/**
 * Deblocking takes a fifth of the decoding time. A lightly compressed video has only faint block
 * edges, which downscaling removes as well.
 */
function needsDeblocking(input: VideoFile, shortSide: number): boolean {
  const { width, height, avg_frame_rate: frameRate } = input.video;
  const pixelCount = width * height * (frameRate ?? Infinity) * (input.durationSec ?? Infinity);
  const bitsPerPixel = (input.sizeBytes * 8) / pixelCount;
  return bitsPerPixel < MIN_CAMERA_BITS_PER_PIXEL || getScaleFactor(input.video, shortSide) === 1;
}

function createMp4Arguments(input: VideoFile, codecArguments: string[][]): string[] {
  return [
    // Without -xerror, a truncated input produces a shorter video and exit code 0.
    ['-xerror', ...createInputArguments(input.path)],
    // GPS positions are in the metadata and the data streams.
    ['-map', `0:${input.video.index}`, '-map_metadata', '-1', '-map_chapters', '-1'],
    input.audio ? ['-map', `0:${input.audio.index}`] : [],
    ...codecArguments,
    ['-t', String(MAX_OUTPUT_DURATION_SEC), '-movflags', '+faststart'],
  ].flat();
}

function createAudioEncoderArguments(resolution: Resolution): string[] {
  const bitRate = `${ENCODER_SETTINGS[resolution].audioKbps}k`;
  // The resampler corrects the timestamp jitter of recorded audio, on which -xerror would stop.
  const filterArguments = ['-af', 'aresample=48000:async=1', '-ac', '2'];
  return [...filterArguments, '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', bitRate];
}

export function createRemuxArguments(input: VideoFile): string[] {
  const isAudioPlayable = input.audio?.codec_name === 'aac' && input.audio.channels <= 2;
  return createMp4Arguments(input, [
    // NAL unit type 6 is SEI, in which some cameras store a GPS position.
    ['-c:v', 'copy', '-bsf:v', 'filter_units=remove_types=6'],
    isAudioPlayable ? ['-c:a', 'copy'] : createAudioEncoderArguments('720p'),
  ]);
}

export function createEncodeArguments(input: VideoFile, resolution: Resolution): string[] {
  const { shortSide, preset, crf, videoKbps } = ENCODER_SETTINGS[resolution];
  const filters = [
    `fps=${getOutputFrameRate(input.video)}:eof_action=pass`,
    `scale=${formatScaledSize(input.video, shortSide)}:out_range=limited`,
    'setsar=1',
    ...(isHdr(input.video) ? TONE_MAPPING_FILTERS : []),
    'format=yuv420p',
  ];
  // A file can exceed the rate limit by one buffer, so a short video needs a small buffer.
  const bufferDurationSec = Math.min(2, (input.durationSec ?? Infinity) / 6);
  const decoderArguments = [
    THREAD_ARGUMENTS,
    needsDeblocking(input, shortSide) ? [] : ['-skip_loop_filter', 'all'],
    // Only tone mapping is slow enough to gain from dividing each frame among threads.
    isHdr(input.video) ? [] : ['-filter_threads', '1'],
  ];
  const mp4Arguments = createMp4Arguments(input, [
    THREAD_ARGUMENTS,
    ['-vf', filters.join(','), '-c:v', 'libx264', '-preset', preset, '-crf', String(crf)],
    ['-maxrate', `${videoKbps}k`, '-bufsize', `${Math.ceil(videoKbps * bufferDurationSec)}k`],
    // The superfast preset turns off macroblock-tree rate control, which saves a quarter of the size.
    ['-mbtree', '1', '-rc-lookahead', '10'],
    // Adaptive B-frames and weighted prediction serve cuts and fades, and only slow down camera footage.
    ['-b_strategy', '0', '-weightp', '0'],
    // Seeking on a slow network downloads from the previous keyframe.
    ['-g', String(3 * TARGET_FRAME_RATE)],
    createAudioEncoderArguments(resolution),
  ]);
  return [...decoderArguments.flat(), ...mp4Arguments];
}

export function createThumbnailArguments(input: VideoFile): string[] {
  const filters = [
    // Repeating the last frame gives a result for a video that ends before THUMBNAIL_TIME_SEC.
    `tpad=stop_mode=clone:stop_duration=${2 * THUMBNAIL_TIME_SEC}`,
    `trim=start=${THUMBNAIL_TIME_SEC}`,
    // JPEG viewers assume the BT.601 matrix.
    `scale=${formatScaledSize(input.video, THUMBNAIL_SHORT_SIDE)}:out_color_matrix=bt601`,
  ];
  return [
    createInputArguments(input.path),
    ['-vf', filters.join(','), '-frames:v', '1', '-q:v', '6', '-update', '1'],
  ].flat();
}
