import { captureRef } from 'react-native-view-shot';

import type { ShareAdapter } from '@/device/types/share';

import { fetchBlob } from './blobs';
import { createElement, showSystemSheet } from './systemUi';
import { createTemporaryFile, getTemporaryFileName } from './temporaryFiles';

const SHEET_TITLE = 'Share sheet';

export const share: ShareAdapter = {
  shareFile({ uri, mimeType }) {
    const fileName = getTemporaryFileName(uri);
    // The print stand-in produces HTML, which opens in a tab to be printed.
    const action = mimeType === 'application/pdf' ? { target: '_blank' } : { download: fileName };
    const link = createElement('a', { href: uri, textContent: fileName, ...action });
    return showSystemSheet(SHEET_TITLE, [link]);
  },

  shareLink({ url, message }) {
    return showSystemSheet(SHEET_TITLE, [
      createElement('p', { textContent: message }),
      createElement('a', { href: url, textContent: url, target: '_blank' }),
    ]);
  },

  async downloadFile({ url, fileName, headers }) {
    return createTemporaryFile(await fetchBlob(url, headers), fileName);
  },

  async captureView(view, fileName) {
    const dataUri = await captureRef(view, { result: 'data-uri' });
    return createTemporaryFile(await fetchBlob(dataUri), fileName);
  },
};
