import { z } from 'zod';

import { clientIdSchema, idSchema, timestampSchema } from './common';
import { pageQuerySchema } from './lists';
import { messageSchema } from './message';
import { userSummarySchema } from './user-summary';

export const CONNECTION_RESEND_DELAY_DAYS = 30;

const connectionStatusSchema = z.enum(['pending', 'accepted', 'declined']);
export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;

/** `POST /connections`. It accepts a pending request from that user, if there is one. */
export const connectionInputSchema = z.object({ id: clientIdSchema, toUserId: idSchema });
export type ConnectionInput = z.output<typeof connectionInputSchema>;

/** `PATCH /connections/:id`, by the recipient. Repeating the current status changes nothing. */
export const connectionAnswerInputSchema = z.object({
  status: connectionStatusSchema.exclude(['pending']),
});
export type ConnectionAnswerInput = z.output<typeof connectionAnswerInputSchema>;

/**
 * `GET /connections`, latest activity first. Contacts are `status=accepted`, and requests are
 * `status=pending` with a `direction`.
 */
export const connectionQuerySchema = pageQuerySchema.extend({
  status: connectionStatusSchema.optional(),
  direction: z.enum(['incoming', 'outgoing']).optional(),
});
export type ConnectionQuery = z.output<typeof connectionQuerySchema>;

/** Also the response of `GET /connections/:id`. */
export const connectionSchema = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  status: connectionStatusSchema,
  otherUser: userSummarySchema,
  /** `body` is truncated to a preview. */
  lastMessage: messageSchema.pick({ senderId: true, body: true, sentAt: true }).nullable(),
  /** Marking the notifications of this `connectionId` as read clears it. */
  hasUnreadMessages: z.boolean(),
  createdAt: timestampSchema,
  /** The time of the last request, answer or message. */
  updatedAt: timestampSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

/** `GET /connections/state` */
export const connectionStateQuerySchema = z.object({ userId: idSchema });

/** Each reason is also the error code of a refused request. */
const contactRefusalReasonSchema = z.enum([
  'profile_incomplete',
  'guardian_consent_required',
  'connection_not_allowed',
  'verification_required',
  'professional_not_verified',
]);
export type ContactRefusalReason = z.infer<typeof contactRefusalReasonSchema>;

/** The state of a Connect button. In the state `none`, a request can be sent. */
export const connectionStateSchema = z.object({
  state: z.enum(['none', 'outgoing', 'incoming', 'connected', 'declined', 'not_allowed']),
  /** Set in the states `outgoing`, `incoming` and `connected`. */
  connectionId: z.string().nullable(),
  /** Set in the state `declined`: when the caller can send a request again. */
  resendAt: timestampSchema.nullable(),
  /** Set in the state `not_allowed`. */
  refusalReason: contactRefusalReasonSchema.optional(),
});
export type ConnectionState = z.infer<typeof connectionStateSchema>;
