import type { VerificationInput } from '@lucarne/contracts';

import type { AppContext } from '../src/context';
import { getTimestamp } from '../src/infrastructure/clock';
import { selectVerificationRequests } from '../src/modules/moderation/verification-review';
import { requireSuccess } from './test-client';
import type { TestUser } from './users';

export const VERIFICATION_INPUT: VerificationInput = {
  licenceNumber: '2544 018 733',
  webPage: 'fc-confluence.example/staff',
  confirmationMethod: 'Call the club office, whose number is on that page.',
};

/** Confirms the email first. Returns the ID under which the operator sees the request. */
export async function requestTestVerification(
  context: AppContext,
  user: TestUser,
  fields: Partial<VerificationInput> = {},
): Promise<string> {
  await context.database
    .updateTable('identities')
    .set({ emailConfirmedAt: getTimestamp(context.clock) })
    .where('id', '=', user.identityId)
    .execute();
  await requireSuccess(
    user.client.post('/account/verification', { ...VERIFICATION_INPUT, ...fields }),
  );
  const { requestId } = await selectVerificationRequests(context)
    .where('users.id', '=', user.account.id)
    .executeTakeFirstOrThrow();
  return requestId;
}
