import type { Account, CreateAccountInput } from '@lucarne/contracts';
import type { AppContext } from '@lucarne/server/context';
import { CITY_IDS } from '@lucarne/server/testing/cities';
import { signUpThroughForm } from '@lucarne/server/testing/oauth';
import { requireSuccess } from '@lucarne/server/testing/test-client';

/** Unlike `createTestUser`, this user can sign in through the hosted page. */
export async function createUserWithPassword(
  context: AppContext,
  input: Pick<CreateAccountInput, 'role' | 'displayName'>,
) {
  const { credentials, client } = await signUpThroughForm(context);
  const account = await requireSuccess(
    client.post<Account>('/account', { cityId: CITY_IDS.lyon, language: 'en', ...input }),
  );
  return { credentials, client, account };
}
