import { z } from 'zod';

import { createIntegerSchema } from '../validation/number-fields';
import { createTextSchema, makeOptional } from '../validation/text-fields';
import { clientIdSchema, idSchema, timestampSchema } from './common';

export const MAX_BIB_NUMBER = 9999;
export const MAX_RATING = 5;
export const MAX_ANNOUNCEMENT_LENGTH = 1000;
// As many IDs as fit in the server's JSON body limit, with room for a note.
const MAX_SELECTION_SIZE = 6000;

export const TRIAL_OUTCOMES = ['called_back', 'not_retained'] as const;
export const trialOutcomeSchema = z.enum(TRIAL_OUTCOMES);
export type TrialOutcome = z.infer<typeof trialOutcomeSchema>;

export const bibNumberSchema = createIntegerSchema(1, MAX_BIB_NUMBER);
export const ratingSchema = createIntegerSchema(1, MAX_RATING);

/** The application IDs of some players of a roster. */
export const rosterSelectionSchema = z.array(idSchema).min(1).max(MAX_SELECTION_SIZE);

export const announcementTextSchema = z.object({
  body: createTextSchema(MAX_ANNOUNCEMENT_LENGTH).min(1),
});

export const createAnnouncementInputSchema = announcementTextSchema.extend({
  id: clientIdSchema,
  /** Null addresses every accepted player, including those accepted later. */
  applicationIds: makeOptional(rosterSelectionSchema),
});
export type CreateAnnouncementInput = z.output<typeof createAnnouncementInputSchema>;

/** An announcement as its recipient reads it. */
export const announcementSchema = z.object({
  id: z.string(),
  body: z.string(),
  hasSafetyWarning: z.boolean(),
  createdAt: timestampSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

/** An announcement as its club reads it. */
export const sentAnnouncementSchema = announcementSchema.omit({ hasSafetyWarning: true }).extend({
  isForEveryone: z.boolean(),
  /** The players who were notified. */
  recipientCount: z.int(),
});
export type SentAnnouncement = z.infer<typeof sentAnnouncementSchema>;

/** What the club records on the day. No response to a player has these fields. */
export const rosterFieldsSchema = z.object({
  isCheckedIn: z.boolean(),
  bibNumber: z.int().nullable(),
  rating: z.int().nullable(),
});

/** Club only. Null erases a bib or a rating, in a request with no `status`. */
export const rosterChangesSchema = z.object({
  isCheckedIn: z.boolean().nullish(),
  bibNumber: bibNumberSchema.nullish(),
  rating: ratingSchema.nullish(),
});

/** The part of `GET /applications/:id` that concerns the day of the event. */
export const trialDayFieldsSchema = rosterFieldsSchema.partial().extend({
  /** The player's own time at the venue, or else the opportunity's `startTime`. */
  arrivalTime: z.string().nullable().default(null),
  /** Player only. Null, like `trialPassCode`, while the application has no valid pass. */
  trialPassUrl: z.string().nullable().optional(),
  trialPassCode: z.string().nullable().optional(),
  /** Oldest first. */
  announcements: z.array(announcementSchema).default([]),
});
export type TrialDayFields = z.infer<typeof trialDayFieldsSchema>;
