import {
  createInputArguments,
  runProgramWithLog,
  type FfmpegConfig,
  type ProgramOptions,
} from '../../infrastructure/ffmpeg';
import type { VideoFile } from './video-probe';

export interface Frame {
  /** The timestamp in the file, which need not start at 0. */
  timeSec: number;
  durationSec: number;
  isKeyframe: boolean;
}

/** What a file holds, which its header can misstate. */
export interface PacketIndex {
  /** The frames that a player shows, in display order. */
  frames: Frame[];
  durationSec: number;
  /** An edit list hides frames or sound, as after a trim in a phone's gallery. */
  hasHiddenPackets: boolean;
  isTruncated: boolean;
}

// An edit list also hides the silent packets with which an AAC encoder starts and ends.
const MAX_AUDIO_PADDING_PACKET_COUNT = 4;
// ffmpeg closes a larger jump in the timestamps of an MPEG stream, as at a paused recording.
const MAX_MPEG_GAP_SEC = 10;
const MAX_MISSING_AVI_DURATION_SEC = 0.5;

function parsePacket(line: string) {
  const [streamIndex, pts, dts, duration, flags = ''] = line.split(',');
  return {
    streamIndex: Number(streamIndex),
    timeSec: Number(pts === 'N/A' ? dts : pts),
    durationSec: Number(duration) || 0,
    isKeyframe: flags.includes('K'),
    isHidden: flags.includes('D'),
  };
}

function listFrameIntervals(frames: Frame[]): number[] {
  return frames.map((frame, index) => {
    const nextFrame = frames[index + 1];
    return nextFrame ? nextFrame.timeSec - frame.timeSec : frame.durationSec;
  });
}

function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function measureDuration({ container }: VideoFile, frames: Frame[]): number {
  const isPlayed = (intervalSec: number) => container !== 'mpeg' || intervalSec <= MAX_MPEG_GAP_SEC;
  return calculateSum(listFrameIntervals(frames).filter(isPlayed));
}

/** The rate of most frames. The gaps in a cut or variable-rate file mislead ffprobe's own guess. */
export function measureFrameRate(frames: Frame[]): number | null {
  const intervals = listFrameIntervals(frames).sort((first, second) => first - second);
  const medianSec = intervals[Math.floor(intervals.length / 2)];
  if (!medianSec) return null;
  const usualIntervals = intervals.filter(
    (intervalSec) => Math.abs(intervalSec / medianSec - 1) < 0.1,
  );
  return Number((usualIntervals.length / calculateSum(usualIntervals)).toPrecision(5));
}

/** An MPEG stream, or a WebM without a duration, declares no length and can end anywhere. */
function isTruncated(file: VideoFile, measuredDurationSec: number, demuxerLog: string): boolean {
  switch (file.container) {
    case 'mp4':
      return demuxerLog.includes('partial file');
    case 'matroska':
      return file.durationSec !== null && demuxerLog.includes('File ended prematurely');
    case 'avi': {
      const declaredDurationSec = file.video.nb_frames * (file.video.time_base ?? 0);
      return declaredDurationSec - measuredDurationSec > MAX_MISSING_AVI_DURATION_SEC;
    }
    case 'mpeg':
      return false;
  }
}

/** Reads the whole file, and decodes nothing. */
export async function indexPackets(
  config: FfmpegConfig,
  file: VideoFile,
  options: ProgramOptions,
): Promise<PacketIndex> {
  const entries = 'packet=stream_index,pts_time,dts_time,duration_time,flags';
  const { stdout, stderr } = await runProgramWithLog(
    config.ffprobePath,
    ['-of', 'csv=p=0', '-show_entries', entries, ...createInputArguments(file.path)],
    options,
  );
  const packets = stdout
    .split('\n')
    .map(parsePacket)
    .filter((packet) => Number.isFinite(packet.timeSec));
  const videoPackets = packets.filter((packet) => packet.streamIndex === file.video.index);
  const hiddenAudioPackets = packets.filter(
    (packet) => packet.streamIndex === file.audio?.index && packet.isHidden,
  );
  const frames = videoPackets
    .filter((packet) => !packet.isHidden)
    .sort((first, second) => first.timeSec - second.timeSec);
  const durationSec = measureDuration(file, frames);
  return {
    frames,
    durationSec,
    hasHiddenPackets:
      frames.length < videoPackets.length ||
      hiddenAudioPackets.length > MAX_AUDIO_PADDING_PACKET_COUNT,
    isTruncated: isTruncated(file, durationSec, stderr),
  };
}
