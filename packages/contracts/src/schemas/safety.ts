import { z } from 'zod';

import { createTextSchema, makeOptional } from '../validation/text-fields';
import { isVerifiedSchema } from './account';
import { clientIdSchema, idSchema, timestampSchema } from './common';
import { roleSchema } from './enums';

export const MAX_REPORT_DETAILS_LENGTH = 1000;

/** A professional's text asks for money or secrecy, or to move to another app or a phone number. */
export const hasSafetyWarningSchema = z.boolean().default(false);

/** The body of `POST /blocks` and the parameters of `DELETE /blocks/:userId`. Both give 204. */
export const blockInputSchema = z.object({ userId: idSchema });

/** A row of `GET /blocks`. `id` is the blocked user's ID. */
export const blockedUserSchema = z.object({
  id: z.string(),
  role: roleSchema,
  isVerified: isVerifiedSchema,
  /** Null for a player who has blocked the caller, or whom the age rules hide. */
  displayName: z.string().nullable(),
  blockedAt: timestampSchema,
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;

/** `application` is what a club wrote to its applicant, and `connection` is a whole thread. */
const reportTargetTypeSchema = z.enum([
  'user',
  'video',
  'opportunity',
  'message',
  'application',
  'connection',
]);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const REPORT_REASONS = [
  'asked_for_money',
  'child_safety',
  'harassment',
  'impersonation',
  'inappropriate_content',
  'spam',
  'other',
] as const;
const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** `POST /reports`. For the type `user`, `targetId` is the user ID. */
export const reportInputSchema = z.object({
  id: clientIdSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  details: makeOptional(createTextSchema(MAX_REPORT_DETAILS_LENGTH)),
});
export type ReportInput = z.output<typeof reportInputSchema>;

export const reportReceiptSchema = z.object({ id: z.string(), createdAt: timestampSchema });
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;
