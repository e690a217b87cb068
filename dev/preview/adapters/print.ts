import type { PrintAdapter } from '@/device/types/print';

import { fetchBlob, readDataUri } from './blobs';
import { createTemporaryFile } from './temporaryFiles';

/**
 * A page cannot render a PDF by itself, so the file is the HTML document. Open it from the share
 * sheet and print it; a test calls `page.pdf()` on the new tab.
 */
export const print: PrintAdapter = {
  createPdf({ html, fileName }) {
    const blob = new Blob([html], { type: 'text/html;charset=utf-8' });
    return Promise.resolve(createTemporaryFile(blob, fileName));
  },
  readImageDataUri: async ({ uri }) => readDataUri(await fetchBlob(uri)),
};
