import { calendarDateSchema, idSchema, makeOptional } from '@lucarne/contracts';
import { z } from 'zod';

import type { OperatorActionName } from '../../locales/operator';
import { correctBirthDate, restoreAccount, suspendAccount } from '../moderation/account-moderation';
import { CONTENT_TYPES, removeContent } from '../moderation/content-removal';
import { operatorNoteSchema, type OperatorContext } from '../moderation/operator-log';
import { OUTCOME_ACTIONS, resolveReport } from '../moderation/report-review';
import {
  approveVerificationRequest,
  refuseVerificationRequest,
  revokeVerification,
  verifyAccount,
} from '../moderation/verification-review';

/** `id` is that of a user, a report, a verification request or some content, depending on `command`. */
const baseFormSchema = z.object({ id: idSchema, note: makeOptional(operatorNoteSchema) });

export const commandFormSchema = z.discriminatedUnion('command', [
  baseFormSchema.extend({
    command: z.enum([
      'suspend-account',
      'restore-account',
      'verify-account',
      'revoke-verification',
      'approve-request',
    ]),
  }),
  baseFormSchema.extend({ command: z.literal('refuse-request'), note: operatorNoteSchema }),
  baseFormSchema.extend({
    command: z.literal('resolve-report'),
    outcome: z.enum(['upheld', 'dismissed']).default('upheld'),
  }),
  baseFormSchema.extend({ command: z.literal('remove-content'), type: z.enum(CONTENT_TYPES) }),
  baseFormSchema.extend({
    command: z.literal('correct-birth-date'),
    birthDate: calendarDateSchema,
  }),
]);

export const resetLinkFormSchema = z.object({
  command: z.literal('create-reset-link'),
  email: z.string(),
});

/** Each command is idempotent, so a form can be submitted twice. Returns the action to confirm. */
export async function runFormCommand(
  context: OperatorContext,
  form: z.output<typeof commandFormSchema>,
): Promise<OperatorActionName> {
  switch (form.command) {
    case 'suspend-account':
      await suspendAccount(context, form.id, form.note);
      return 'suspend_account';
    case 'restore-account':
      await restoreAccount(context, form.id);
      return 'restore_account';
    case 'verify-account':
      await verifyAccount(context, form.id);
      return 'verify_account';
    case 'revoke-verification':
      await revokeVerification(context, form.id, form.note);
      return 'revoke_verification';
    case 'approve-request':
      await approveVerificationRequest(context, form.id);
      return 'verify_account';
    case 'refuse-request':
      await refuseVerificationRequest(context, form.id, form.note);
      return 'refuse_verification';
    case 'resolve-report':
      await resolveReport(context, form.id, form.outcome, form.note);
      return OUTCOME_ACTIONS[form.outcome];
    case 'remove-content':
      await removeContent(context, form.type, form.id, form.note);
      return `remove_${form.type}`;
    case 'correct-birth-date':
      await correctBirthDate(context, form.id, form.birthDate);
      return 'correct_birth_date';
  }
}
