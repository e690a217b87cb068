import { z } from 'zod';

import { getUtcDate } from '../rules/age';
import { MAX_SEGMENT_COUNT } from '../rules/reel';
import { DURATION_TOLERANCE_SEC } from '../rules/video-limits';
import { withMessage } from '../validation/issues';
import { createIntegerSchema } from '../validation/number-fields';
import { createLineSchema, createTextSchema, makeOptional } from '../validation/text-fields';
import { calendarDateSchema, createUniqueListSchema, idSchema, timestampSchema } from './common';

export const MAX_VIDEO_COUNT = 10;
export const MAX_VIDEO_TITLE_LENGTH = 80;
export const MAX_VIDEO_DESCRIPTION_LENGTH = 200;

const videoStatusSchema = z.enum(['uploading', 'processing', 'ready', 'failed']);
export type VideoStatus = z.infer<typeof videoStatusSchema>;

const videoFailureCodeSchema = z.enum([
  'duration_exceeded',
  'format_unsupported',
  'file_corrupted',
  'upload_expired',
  'processing_failed',
  'segments_invalid',
]);
export type VideoFailureCode = z.infer<typeof videoFailureCodeSchema>;

const resolutionSchema = z.enum(['720p', '360p']);
export type Resolution = z.infer<typeof resolutionSchema>;

export const videoDetailsInputSchema = z.object({
  title: createLineSchema(MAX_VIDEO_TITLE_LENGTH),
  shirtNumber: makeOptional(createIntegerSchema(1, 99)),
  description: makeOptional(createTextSchema(MAX_VIDEO_DESCRIPTION_LENGTH)),
  matchDate: makeOptional(calendarDateSchema),
});
export type VideoDetailsInput = z.output<typeof videoDetailsInputSchema>;

/** An omitted field keeps its value, so `unwrap` removes the null defaults. */
export const updateVideoInputSchema = videoDetailsInputSchema
  .extend({
    shirtNumber: videoDetailsInputSchema.shape.shirtNumber.unwrap(),
    description: videoDetailsInputSchema.shape.description.unwrap(),
    matchDate: videoDetailsInputSchema.shape.matchDate.unwrap(),
  })
  .partial();
export type UpdateVideoInput = z.output<typeof updateVideoInputSchema>;

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

/** Refuses a date that has not begun in any time zone at `currentTime`. */
export function createMatchDateSchema(currentTime: Date) {
  const latestDate = getUtcDate(new Date(currentTime.getTime() + MAX_UTC_OFFSET_MS));
  return makeOptional(
    calendarDateSchema.refine((date) => date <= latestDate, withMessage({ key: 'futureDate' })),
  );
}

const fractionSchema = z.number().min(0).max(1);
const timeMsSchema = z.int32().min(0);

/** `x` and `y` are fractions of the displayed frame, from its top left corner. */
const markerSchema = z.object({ timeMs: timeMsSchema, x: fractionSchema, y: fractionSchema });
export type Marker = z.infer<typeof markerSchema>;

/** The frames from `startMs` up to, but not including, `endMs`. */
export const segmentSchema = z
  .object({ startMs: timeMsSchema, endMs: timeMsSchema, marker: markerSchema.nullish() })
  .refine(({ startMs, endMs }) => startMs < endMs, withMessage({ key: 'invalid' }, 'endMs'))
  .refine(
    ({ startMs, endMs, marker }) => !marker || (startMs <= marker.timeMs && marker.timeMs <= endMs),
    withMessage({ key: 'invalid' }, 'marker'),
  );
export type Segment = z.infer<typeof segmentSchema>;

/** The size and duration limits have their own error codes: see `findVideoLimitViolation`. */
export const createVideoInputSchema = videoDetailsInputSchema
  .extend({
    id: idSchema,
    sizeBytes: z.int().min(1),
    /** Of the uploaded file, also when it has `segments`. */
    durationSec: makeOptional(z.number().min(0)),
    /** The parts of the uploaded file that make a reel, in playing order. */
    segments: z.array(segmentSchema).min(1).max(MAX_SEGMENT_COUNT).nullish(),
  })
  .refine(
    ({ durationSec, segments }) =>
      durationSec === null ||
      (segments ?? []).every(({ endMs }) => endMs / 1000 <= durationSec + DURATION_TOLERANCE_SEC),
    withMessage({ key: 'invalid' }, 'segments'),
  );
export type CreateVideoInput = z.output<typeof createVideoInputSchema>;

export const videoOrderInputSchema = z.object({
  videoIds: createUniqueListSchema(idSchema).max(MAX_VIDEO_COUNT),
});

const renditionSchema = z.object({
  resolution: resolutionSchema,
  url: z.string(),
  sizeBytes: z.int(),
});
export type Rendition = z.infer<typeof renditionSchema>;

export const videoSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  title: z.string(),
  shirtNumber: z.int().nullable(),
  description: z.string().nullable(),
  matchDate: z.string().nullable(),
  status: videoStatusSchema,
  failureCode: videoFailureCodeSchema.nullable(),
  durationSec: z.int().nullable(),
  sizeBytes: z.int(),
  thumbUrl: z.string().nullable(),
  renditions: z.array(renditionSchema),
  createdAt: timestampSchema,
});
export type Video = z.infer<typeof videoSchema>;

export const videoUploadSchema = videoSchema.extend({
  uploadUrl: z.string(),
  uploadToken: z.string(),
});
export type VideoUpload = z.infer<typeof videoUploadSchema>;

export const uploadStateSchema = z.object({ offset: z.int(), sizeBytes: z.int() });
export type UploadState = z.infer<typeof uploadStateSchema>;
