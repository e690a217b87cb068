import { z } from 'zod';

import { createLineSchema, createTextSchema, makeOptional } from '../validation/text-fields';
import { timestampSchema } from './common';

export const MAX_CONFIRMATION_METHOD_LENGTH = 1000;
const MAX_EVIDENCE_LINE_LENGTH = 300;

/** `POST /account/verification`. It replaces a pending request. */
export const verificationInputSchema = z.object({
  /** A federation's affiliation number, or a licence number. */
  licenceNumber: makeOptional(createLineSchema(MAX_EVIDENCE_LINE_LENGTH)),
  /** Free text, which the server never opens. */
  webPage: makeOptional(createLineSchema(MAX_EVIDENCE_LINE_LENGTH)),
  confirmationMethod: createTextSchema(MAX_CONFIRMATION_METHOD_LENGTH).min(1),
});
export type VerificationInput = z.output<typeof verificationInputSchema>;

/** `GET /account/verification`: the latest request or decision. */
export const verificationSchema = z.object({
  /** `renamed`: a change of name or organisation ended the verification or the pending request. */
  status: z.enum(['none', 'pending', 'verified', 'refused', 'revoked', 'renamed']),
  licenceNumber: z.string().nullable(),
  webPage: z.string().nullable(),
  confirmationMethod: z.string().nullable(),
  /** The operator's reason for the latest refusal or revocation. */
  reason: z.string().nullable(),
  updatedAt: timestampSchema.nullable(),
  /** While true, a request is refused. `POST /account/email-confirmation` sends the link. */
  needsEmailConfirmation: z.boolean(),
});
export type Verification = z.infer<typeof verificationSchema>;
