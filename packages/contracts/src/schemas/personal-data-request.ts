import { z } from 'zod';

import { clientIdSchema, timestampSchema } from './common';

export const EXPORT_LIFETIME_DAYS = 7;

/** `POST /deletion-requests`. The kind `delete` has the same effect as `DELETE /account`. */
export const personalDataRequestInputSchema = z.object({
  id: clientIdSchema,
  kind: z.enum(['export', 'delete']),
});

/** `GET /deletion-requests` lists the unexpired ones, newest first. */
export const personalDataRequestSchema = personalDataRequestInputSchema.extend({
  id: z.string(),
  userId: z.string(),
  status: z.enum(['pending', 'done']),
  /** Null until an export is done, like `expiresAt`. */
  sizeBytes: z.int().nullable(),
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type PersonalDataRequest = z.infer<typeof personalDataRequestSchema>;
