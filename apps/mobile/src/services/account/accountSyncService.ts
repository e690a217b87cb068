import type { AccountService } from '@/store/AccountService';
import { observeStore } from '@/store/observeStore';
import type { RootState } from '@/store/RootState';

import { accountApi } from './accountApi';

function selectLanguageToSend({ connectivity, preferences, session }: RootState) {
  const isOutdated = session.account !== null && session.account.language !== preferences.language;
  return isOutdated && connectivity.isOnline ? preferences.language : null;
}

/** Keeps the stored account current, and the account's language equal to the app's. */
export const accountSyncService: AccountService = {
  start(store) {
    const { getAccount, updateAccount } = accountApi.endpoints;
    const subscription = store.dispatch(getAccount.initiate());
    const stopObserving = observeStore(store, selectLanguageToSend, (language) => {
      if (language) void store.dispatch(updateAccount.initiate({ language }, { track: false }));
    });
    return () => {
      stopObserving();
      subscription.unsubscribe();
    };
  },
};
