import { z } from 'zod';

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

/** The size and duration limits have their own error codes: see `findVideoLimitViolation`. */
export const createVideoInputSchema = videoDetailsInputSchema.extend({
  id: idSchema,
  sizeBytes: z.int().min(1),
  durationSec: makeOptional(z.number().min(0)),
});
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
