import type { AppContext } from '@lucarne/server/context';
import { createSession } from '@lucarne/server/modules/auth/sessions.service';
import type { TestIdentity, TestUser } from '@lucarne/server/testing/users';
import type { Page } from '@playwright/test';

/** The preview's localStorage entries after `user` has signed in. */
export async function createSignedInStorage(context: AppContext, user: TestUser | TestIdentity) {
  const tokens = await createSession(context, user.identityId);
  const account = 'account' in user ? user.account : null;
  const session = { status: 'authenticated', account, dataOwnerId: account?.id ?? null };
  return [
    { name: 'secure-store.refreshToken', value: tokens.refresh_token },
    { name: 'lucarne.session.v2', value: JSON.stringify(session) },
  ];
}

export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}
