import type { AppThunk } from '@/store/AppThunk';
import { selectAccount } from '@/store/sessionSlice';

import { accountApi } from './accountApi';

/**
 * Returns the URI of a temporary file. A native download keeps a large file out of memory. The
 * result is null when the download outlasts the session, so that it does not reach the next user.
 */
export function downloadApiFile(path: string, fileName: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { device, http, tokens }) => {
    // The download cannot retry after a 401, so an API request first renews an expired token.
    const options = { forceRefetch: true, subscribe: false };
    const account = await dispatch(
      accountApi.endpoints.getAccount.initiate(undefined, options),
    ).unwrap();

    const uri = await device.share.downloadFile({
      url: http.getUri({ url: path }),
      headers: {
        Authorization: `Bearer ${await tokens.getAccessToken()}`,
        'Accept-Language': getState().preferences.language,
      },
      fileName,
    });
    return selectAccount(getState())?.id === account.id ? uri : null;
  };
}
