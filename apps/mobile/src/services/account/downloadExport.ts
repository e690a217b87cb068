import type { AppThunk } from '@/store/AppThunk';

import { personalDataApi } from './personalDataApi';

/** Returns the URI of a temporary file. A native download keeps a large archive out of memory. */
export function downloadExport(requestId: string, fileName: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { device, http, tokens }) => {
    // The download cannot retry after a 401, so an API request first renews an expired token.
    const options = { forceRefetch: true, subscribe: false };
    await dispatch(personalDataApi.endpoints.getLatestExport.initiate(undefined, options)).unwrap();

    return device.share.downloadFile({
      url: http.getUri({ url: `/deletion-requests/${requestId}/archive` }),
      headers: { Authorization: `Bearer ${await tokens.getAccessToken()}` },
      fileName,
    });
  };
}
