import type { Account, CreateAccountInput, UpdateAccountInput } from '@lucarne/contracts';

import { api } from '@/services/http/api';

/** Screens read the account with `useAccount`, which also works offline. */
export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/account' }),
      providesTags: ['Account'],
    }),
    createAccount: build.mutation<Account, CreateAccountInput>({
      query: (body) => ({ url: '/account', method: 'POST', body }),
      // After a lost response the account exists, and getAccount returns it.
      invalidatesTags: (_account, error) =>
        error?.code === 'account_already_exists' ? ['Account'] : [],
    }),
    updateAccount: build.mutation<Account, UpdateAccountInput>({
      query: (body) => ({ url: '/account', method: 'PATCH', body }),
      // The profile shows the name and city, and distances are measured from the city.
      invalidatesTags: (account) =>
        account ? ['Account', 'Verification', 'OwnProfile', 'Opportunity', 'Player'] : [],
    }),
  }),
});

export const { useGetAccountQuery, useUpdateAccountMutation } = accountApi;

/** The result is shared, because its success unmounts the screen that triggered it. */
export function useAccountCreation() {
  return accountApi.useCreateAccountMutation({ fixedCacheKey: 'createAccount' });
}
