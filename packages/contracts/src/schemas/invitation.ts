import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

/** A player is invited once to an opportunity, so the request can be retried. */
export const invitationInputSchema = z.object({ playerProfileId: idSchema });
export type InvitationInput = z.output<typeof invitationInputSchema>;

export const invitationSchema = z.object({
  opportunityId: z.string(),
  playerProfileId: z.string(),
  createdAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** One of the club's opportunities that takes applications, in relation to one player. */
const invitationOptionSchema = z.object({
  opportunityId: z.string(),
  title: z.string(),
  eventDate: z.string(),
  state: z.enum(['available', 'invited', 'applied', 'age_out_of_range']),
});
export type InvitationOption = z.infer<typeof invitationOptionSchema>;

export const invitationOptionListSchema = z.object({ items: z.array(invitationOptionSchema) });
