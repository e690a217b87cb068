import { segmentSchema } from '@lucarne/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const momentSchema = segmentSchema.safeExtend({ id: z.string() });
/** A segment of the source that the player has kept. */
export type Moment = z.output<typeof momentSchema>;

const sourceSchema = z.object({
  /** A `document` is a file of the user that the app reads in place. The others are the app's own. */
  origin: z.enum(['camera', 'gallery', 'document']),
  /** The URI of a `document`, or else a result of `uploadFiles.storeFile`. */
  location: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
});
export type VideoSource = z.output<typeof sourceSchema>;

/** A file that is ready to be sent. Its paths are results of `uploadFiles.storeFile`. */
export const clipSchema = z.object({
  filePath: z.string(),
  thumbnailPath: z.string().nullable(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
  /** Omitted when the whole file is published. */
  segments: z.array(segmentSchema).optional(),
});
export type Clip = z.output<typeof clipSchema>;

const formValuesSchema = z.object({
  title: z.string(),
  shirtNumber: z.union([z.string(), z.number()]).nullish(),
  description: z.string().nullish(),
  matchDate: z.string().nullish(),
});

const draftSchema = z.object({
  /** Becomes the ID of the video. */
  id: z.string(),
  source: sourceSchema,
  /** In playing order. */
  moments: z.array(momentSchema),
  /** Where the editor reopens. */
  positionMs: z.number(),
  /** Null until the current `moments` are cut. */
  clip: clipSchema.nullable(),
  formValues: formValuesSchema.nullable(),
});
/** The video that the player is preparing. There is at most one. */
export type VideoDraft = z.output<typeof draftSchema>;

export const videoDraftSchema = z.object({ draft: draftSchema.nullable() });

const initialState: z.output<typeof videoDraftSchema> = { draft: null };

export const videoDraftSlice = createSlice({
  name: 'videoDraft',
  initialState,
  reducers: {
    videoDraftReplaced: (_state, { payload }: PayloadAction<VideoDraft | null>) => ({
      draft: payload,
    }),
  },
  selectors: { selectVideoDraft: (state) => state.draft },
});

export const { videoDraftReplaced } = videoDraftSlice.actions;
export const { selectVideoDraft } = videoDraftSlice.selectors;
