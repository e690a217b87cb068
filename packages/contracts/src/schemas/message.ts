import { z } from 'zod';

import { createTextSchema, makeOptional } from '../validation/text-fields';
import { idSchema, timestampSchema } from './common';
import { pageQuerySchema } from './lists';
import { hasSafetyWarningSchema } from './safety';

export const MAX_MESSAGE_BODY_LENGTH = 2000;

/** `POST /messages`. A retry with the same client-generated `id` gives 200 and stores nothing. */
export const messageInputSchema = z.object({
  id: makeOptional(idSchema),
  connectionId: idSchema,
  body: createTextSchema(MAX_MESSAGE_BODY_LENGTH).min(1),
});
export type MessageInput = z.output<typeof messageInputSchema>;

/** `GET /messages`, newest first. */
export const messageQuerySchema = pageQuerySchema.extend({ connectionId: idSchema });
export type MessageQuery = z.output<typeof messageQuerySchema>;

export const messageSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  senderId: z.string(),
  body: z.string(),
  hasSafetyWarning: hasSafetyWarningSchema,
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;
