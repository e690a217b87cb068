import type { Account } from '@lucarne/contracts';
import { createContext, use } from 'react';

/**
 * On sign-out this value changes in the same render that unmounts the signed-in screens, so they
 * never read a null account.
 */
export const AccountContext = createContext<Account | null>(null);

/** The signed-in account. A screen that also opens signed out reads `selectAccount` instead. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) throw new Error('useAccount was called with no signed-in account');
  return account;
}
