import { z } from 'zod';

import { createLineSchema, createTextSchema, makeOptional } from '../validation/text-fields';
import { clientIdSchema, idSchema, timestampSchema } from './common';
import { pageQuerySchema } from './lists';
import { playerSummarySchema } from './player';

export const MAX_SHORTLIST_NAME_LENGTH = 50;
export const MAX_SHORTLIST_NOTE_LENGTH = 1000;

/** `PATCH /shortlists/:id` */
export const shortlistInputSchema = z.object({ name: createLineSchema(MAX_SHORTLIST_NAME_LENGTH) });
export type ShortlistInput = z.output<typeof shortlistInputSchema>;

/** `POST /shortlists`. With `playerProfileId`, the new list holds that player. */
export const createShortlistInputSchema = shortlistInputSchema.extend({
  id: clientIdSchema,
  playerProfileId: makeOptional(idSchema),
});
export type CreateShortlistInput = z.output<typeof createShortlistInputSchema>;

/** `GET /shortlists`. `playerProfileId` filters nothing: it sets each list's `playerItemId`. */
export const shortlistQuerySchema = pageQuerySchema.extend({
  playerProfileId: idSchema.optional(),
});
export type ShortlistQuery = z.output<typeof shortlistQuerySchema>;

export const shortlistSchema = z.object({
  id: z.string(),
  ownerUserId: z.string(),
  name: z.string(),
  itemCount: z.int(),
  /** The item that holds the query's `playerProfileId`, or null. */
  playerItemId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Shortlist = z.infer<typeof shortlistSchema>;

/** `PATCH /shortlists/:id/items/:itemId` */
export const shortlistNoteInputSchema = z.object({
  note: makeOptional(createTextSchema(MAX_SHORTLIST_NOTE_LENGTH)),
});

/** `POST /shortlists/:id/items`. A player who is already in the list gives 200 and that item. */
export const shortlistItemInputSchema = shortlistNoteInputSchema.extend({
  playerProfileId: idSchema,
});
export type ShortlistItemInput = z.output<typeof shortlistItemInputSchema>;

export const shortlistItemSchema = z.object({
  id: z.string(),
  shortlistId: z.string(),
  playerProfileId: z.string(),
  /** Null when the player is no longer visible. */
  player: playerSummarySchema.nullable(),
  note: z.string().nullable(),
  addedAt: timestampSchema,
});
export type ShortlistItem = z.infer<typeof shortlistItemSchema>;
