import { z } from 'zod';

import {
  createInputArguments,
  runProgram,
  type FfmpegConfig,
  type ProgramOptions,
} from '../../infrastructure/ffmpeg';

/** ffprobe writes an unknown ratio as `0/0` or `0:1`, or omits it. All three become null. */
const ratioSchema = z
  .string()
  .default('0/0')
  .transform((ratio) => {
    const [numerator, denominator] = ratio.split(/[/:]/).map(Number);
    return numerator && denominator ? numerator / denominator : null;
  });

const videoStreamSchema = z.object({
  index: z.int(),
  codec_type: z.literal('video'),
  codec_name: z.string(),
  profile: z.string().default('unknown'),
  level: z.int(),
  width: z.int().min(1),
  height: z.int().min(1),
  sample_aspect_ratio: ratioSchema.transform((ratio) => ratio ?? 1),
  pix_fmt: z.string().default('unknown'),
  color_transfer: z.string().default('unknown'),
  field_order: z.string().default('progressive'),
  r_frame_rate: ratioSchema,
  avg_frame_rate: ratioSchema,
  time_base: ratioSchema,
  nb_frames: z.coerce.number().default(0),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
  // The cover image of an audio file is also a video stream.
  disposition: z.object({ attached_pic: z.literal(0) }),
});
export type VideoStream = z.output<typeof videoStreamSchema>;

const audioStreamSchema = z.object({
  index: z.int(),
  codec_type: z.literal('audio'),
  codec_name: z.string(),
  channels: z.int().min(1),
});
type AudioStream = z.output<typeof audioStreamSchema>;

const probeOutputSchema = z.object({
  streams: z.array(z.unknown()),
  format: z.object({
    format_name: z.string(),
    start_time: z.coerce.number().default(0),
    size: z.coerce.number(),
    duration: z.coerce.number().optional(),
  }),
});

/** Families: MP4, MOV and 3GP; MKV and WebM; AVI; MPEG transport and program streams. */
const CONTAINERS = ['mp4', 'matroska', 'avi', 'mpeg'] as const;

export interface VideoFile {
  path: string;
  container: (typeof CONTAINERS)[number];
  sizeBytes: number;
  /** The timestamp that a player shows as 0:00. */
  startTimeSec: number;
  /** The duration in the container's header, which can be wrong. A recorded WebM has none. */
  durationSec: number | null;
  video: VideoStream;
  audio: AudioStream | undefined;
}

function findStream<Stream>(streams: unknown[], schema: z.ZodType<Stream>): Stream | undefined {
  return streams.map((stream) => schema.safeParse(stream)).find((result) => result.success)?.data;
}

/** Returns null when the file has no video stream in a known codec. */
export async function probeVideoFile(
  config: FfmpegConfig,
  filePath: string,
  options?: ProgramOptions,
): Promise<VideoFile | null> {
  const output = await runProgram(
    config.ffprobePath,
    ['-of', 'json', '-show_format', '-show_streams', ...createInputArguments(filePath)],
    options,
  );
  const { format, streams } = probeOutputSchema.parse(JSON.parse(output));
  const video = findStream(streams, videoStreamSchema);
  const container = CONTAINERS.find((name) => format.format_name.includes(name));
  if (video === undefined || container === undefined) return null;
  return {
    path: filePath,
    container,
    sizeBytes: format.size,
    startTimeSec: format.start_time,
    durationSec: format.duration ?? null,
    video,
    audio: findStream(streams, audioStreamSchema),
  };
}

export function getRotationDegrees(video: VideoStream): number {
  return video.side_data_list.find((sideData) => sideData.rotation !== undefined)?.rotation ?? 0;
}

/** The size at which a player shows the frames, after pixel aspect ratio and rotation. */
export function getDisplaySize(video: VideoStream): { width: number; height: number } {
  const width = video.width * video.sample_aspect_ratio;
  const isTransposed = Math.abs(getRotationDegrees(video)) % 180 === 90;
  return isTransposed ? { width: video.height, height: width } : { width, height: video.height };
}
