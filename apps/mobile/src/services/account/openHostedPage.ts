import type { AppThunk } from '@/store/AppThunk';

/** Opens a page of the server, such as the privacy policy, in the app's language. */
export function openHostedPage(path: string): AppThunk {
  return (_dispatch, getState, { device, http }) => {
    const params = { ui_locales: getState().preferences.language };
    return device.browser.openPage(http.getUri({ url: path, params }));
  };
}
