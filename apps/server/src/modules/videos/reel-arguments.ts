import { MARKER_HOLD_MS, SPOTLIGHT, type Marker, type Segment } from '@lucarne/contracts';

import {
  AUDIO_SAMPLE_RATE,
  createAacArguments,
  createVideoEncodeArguments,
  getOutputFrameRate,
} from './ffmpeg-arguments';
import type { Frame } from './video-packets';
import type { VideoFile } from './video-probe';

/** A segment, resolved to the frames of a file. Times are that file's timestamps. */
export interface SegmentPlan {
  /** Where decoding starts. Null is the start of the file. */
  keyframeTimeSec: number | null;
  startSec: number;
  /** The timestamp of the first frame after the segment. */
  endSec: number;
  frameRate: number;
  /** At `frameRate`, without the held frames. */
  frameCount: number;
  hold: { frameIndex: number; frameCount: number; marker: Marker } | null;
}

// Smaller than the interval between any two frames, and larger than ffprobe's rounding.
const TIME_MARGIN_SEC = 0.0002;
// An MPEG stream has no index, so a seek ends at a decoding timestamp and not at a keyframe.
const MPEG_SEEK_MARGIN_SEC = 0.5;

/** Returns null when no frame lies in `segment`. */
export function planSegment(
  input: VideoFile,
  frames: Frame[],
  { startMs, endMs, marker }: Segment,
): SegmentPlan | null {
  const getTimeMs = (frame: Frame) => Math.round((frame.timeSec - input.startTimeSec) * 1000);
  const firstFrame = frames.find((frame) => getTimeMs(frame) >= startMs);
  const lastFrame = frames.findLast((frame) => getTimeMs(frame) < endMs);
  if (!firstFrame || !lastFrame || lastFrame.timeSec < firstFrame.timeSec) return null;

  const frameRate = getOutputFrameRate(input.video);
  const startSec = firstFrame.timeSec;
  const nextFrame = frames.find((frame) => getTimeMs(frame) >= endMs);
  const endSec = nextFrame?.timeSec ?? lastFrame.timeSec + 1 / frameRate;
  const getOutputIndex = (frame: Frame) => Math.round((frame.timeSec - startSec) * frameRate);
  // With a variable frame rate, the last frame can stay on screen for several output frames.
  const durationSec = Math.min(endSec, input.startTimeSec + endMs / 1000) - startSec;
  const keyframe = frames.findLast((frame) => frame.isKeyframe && frame.timeSec <= startSec);
  const markedFrame = frames.findLast(
    (frame) => getTimeMs(frame) <= Math.min(marker?.timeMs ?? 0, endMs - 1),
  );
  return {
    keyframeTimeSec: keyframe && keyframe !== frames[0] ? keyframe.timeSec : null,
    startSec,
    endSec,
    frameRate,
    frameCount: Math.max(getOutputIndex(lastFrame) + 1, Math.floor(durationSec * frameRate)),
    hold: marker
      ? {
          frameIndex: Math.max(0, getOutputIndex(markedFrame ?? firstFrame)),
          frameCount: Math.max(1, Math.round((frameRate * MARKER_HOLD_MS) / 1000)),
          marker,
        }
      : null,
  };
}

function getDurationSec({ frameCount, hold, frameRate }: SegmentPlan): number {
  return (frameCount + (hold?.frameCount ?? 0)) / frameRate;
}

/** The time in the reel at the middle of its first held frame, or null when it has no marker. */
export function findFirstHoldTimeSec(plans: SegmentPlan[]): number | null {
  let offsetSec = 0;
  for (const plan of plans) {
    const { hold, frameRate } = plan;
    if (hold) return offsetSec + (hold.frameIndex + Math.floor(hold.frameCount / 2)) / frameRate;
    offsetSec += getDurationSec(plan);
  }
  return null;
}

/** A white ring in a dimmed surround. `clip` blends each edge over one pixel. */
function createSpotlightFilter({ x, y }: Marker): string {
  const { radiusRatio, ringWidthRatio, surroundBrightness } = SPOTLIGHT;
  const storeDistance = `st(0,hypot(X-${x}*W,Y-${y}*H)-${radiusRatio}*min(W,H))`;
  const surroundWeight = `clip(ld(0)-max(1,${ringWidthRatio}*min(W,H)),0,1)`;
  const createExpression = (black: number, white: number) => {
    const surround = `lerp(${black},p(X,Y),${surroundBrightness})`;
    return `'${storeDistance};lerp(lerp(p(X,Y),${white},clip(ld(0),0,1)),${surround},${surroundWeight})'`;
  };
  const chroma = createExpression(128, 128);
  return `geq=interpolation=nearest:lum=${createExpression(16, 235)}:cb=${chroma}:cr=${chroma}`;
}

function createVideoFilters({ frameCount, frameRate, hold }: SegmentPlan): string[] {
  const filters = ['tpad=stop_mode=clone:stop=-1', `trim=end_frame=${frameCount}`];
  if (hold === null) return filters;

  const { frameIndex, marker } = hold;
  const holdFilters = [
    `trim=start_frame=${frameIndex}:end_frame=${frameIndex + 1}`,
    createSpotlightFilter(marker),
    `loop=loop=${hold.frameCount - 1}:size=1`,
  ];
  const graph = [
    'split=3[beforeInput][holdInput][afterInput]',
    `[beforeInput]trim=end_frame=${frameIndex}[before]`,
    `[holdInput]${holdFilters.join(',')}[hold]`,
    `[afterInput]trim=start_frame=${frameIndex}[after]`,
    '[before][hold][after]concat=n=3',
  ];
  return [...filters, graph.join(';'), `setpts=N/${frameRate}/TB`];
}

/** The sound is exactly as long as the frames, so that no offset builds up between segments. */
function createAudioFilters({ startSec, frameCount, frameRate, hold }: SegmentPlan): string[] {
  const countSamples = (count: number) => Math.round((count / frameRate) * AUDIO_SAMPLE_RATE);
  const filters = [
    `atrim=start=${startSec.toFixed(6)}`,
    `asetpts=PTS-(${startSec})/TB`,
    `aresample=${AUDIO_SAMPLE_RATE}:async=1:min_hard_comp=0.01:first_pts=0`,
    'aformat=sample_fmts=s16:channel_layouts=stereo',
    `apad=whole_len=${countSamples(frameCount)}`,
    'asetpts=N/SR/TB',
    `atrim=end_sample=${countSamples(frameCount)}`,
  ];
  if (hold === null) return filters;

  const graph = [
    'asplit[beforeInput][afterInput]',
    `[beforeInput]atrim=end_sample=${countSamples(hold.frameIndex)}[before]`,
    `anullsrc=sample_rate=${AUDIO_SAMPLE_RATE},atrim=end_sample=${countSamples(hold.frameCount)}[hold]`,
    `[afterInput]atrim=start_sample=${countSamples(hold.frameIndex)}[after]`,
    '[before][hold][after]concat=n=3:v=0:a=1',
  ];
  return [...filters, graph.join(';'), 'asetpts=N/SR/TB'];
}

function createSeekArguments(input: VideoFile, { keyframeTimeSec }: SegmentPlan): string[] {
  if (keyframeTimeSec === null) return [];
  const marginSec = input.container === 'mpeg' ? -MPEG_SEEK_MARGIN_SEC : TIME_MARGIN_SEC;
  const seekTimeSec = Math.max(0, keyframeTimeSec - input.startTimeSec + marginSec);
  return ['-noaccurate_seek', '-ss', seekTimeSec.toFixed(6)];
}

/**
 * Encodes one segment, with uncompressed sound. One process for the whole reel would keep a decoder
 * open for each segment, or buffer the frames of segments that are not in the file's order.
 */
export function createSegmentArguments(input: VideoFile, plan: SegmentPlan): string[] {
  const [start, end] = [plan.startSec, plan.endSec].map((timeSec) =>
    (timeSec - TIME_MARGIN_SEC).toFixed(6),
  );
  return [
    createVideoEncodeArguments(input, '720p', {
      inputArguments: ['-copyts', ...createSeekArguments(input, plan)],
      inputFilters: [`trim=start=${start}:end=${end}`, 'setpts=PTS-STARTPTS'],
      outputFilters: createVideoFilters(plan),
    }),
    // Segments are joined without another encode, so their H.264 headers must be equal.
    ['-x264-params', 'stitchable=1'],
    input.audio ? ['-af', createAudioFilters(plan).join(','), '-c:a', 'pcm_s16le'] : [],
  ].flat();
}

/** The script that `JOIN_ARGUMENTS` reads from standard input. */
export function createJoinScript(segments: { filePath: string; plan: SegmentPlan }[]): string {
  return segments
    .map(({ filePath, plan }) => {
      const escapedPath = filePath.replaceAll("'", "'\\''");
      return `file 'file:${escapedPath}'\nduration ${getDurationSec(plan).toFixed(6)}\n`;
    })
    .join('');
}

export const JOIN_ARGUMENTS = [
  ['-f', 'concat', '-safe', '0', '-auto_convert', '0', '-protocol_whitelist', 'file,pipe'],
  ['-i', 'pipe:0', '-c:v', 'copy', ...createAacArguments('720p'), '-movflags', '+faststart'],
].flat();
