import { z } from 'zod';

import { applicationSummarySchema, decisionNoteInputSchema } from './application';
import { timeOfDaySchema } from './common';
import { playerSummarySchema } from './player';
import {
  rosterFieldsSchema,
  rosterSelectionSchema,
  trialDayFieldsSchema,
  trialOutcomeSchema,
} from './trial-day';

/** `id` is the application's. An item has no photo, so that a phone can store a whole roster. */
export const rosterItemSchema = applicationSummarySchema
  .pick({ id: true, attendanceStatus: true, privateNote: true, outcome: true })
  .required()
  .extend({
    ...rosterFieldsSchema.shape,
    arrivalTime: trialDayFieldsSchema.shape.arrivalTime,
    trialPassCode: z.string(),
    player: playerSummarySchema.pick({
      id: true,
      userId: true,
      displayName: true,
      birthYear: true,
      positions: true,
    }),
  });
export type RosterItem = z.infer<typeof rosterItemSchema>;

export const rosterSchema = z.object({ items: z.array(rosterItemSchema) });
export type Roster = z.infer<typeof rosterSchema>;

export const arrivalTimeInputSchema = z.object({
  applicationIds: rosterSelectionSchema,
  /** The time at the venue. Null restores the opportunity's `startTime`. */
  arrivalTime: timeOfDaySchema.nullable(),
});
export type ArrivalTimeInput = z.output<typeof arrivalTimeInputSchema>;

export const outcomeInputSchema = decisionNoteInputSchema.extend({
  applicationIds: rosterSelectionSchema,
  outcome: trialOutcomeSchema,
});
export type OutcomeInput = z.output<typeof outcomeInputSchema>;

export const rosterUpdateResultSchema = z.object({
  /** The players who now have the requested value, so a repeated request reports the same count. */
  updatedCount: z.int(),
  /** The requested IDs that are not on the roster. */
  skippedIds: z.array(z.string()),
});
export type RosterUpdateResult = z.infer<typeof rosterUpdateResultSchema>;
