import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintAdapter } from '../types/print';
import { prepareSharedFile } from './files';

const A4_SIZE_PT = { width: 595, height: 842 };

export const print: PrintAdapter = {
  async createPdf({ html, fileName, marginPt }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_PT,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's WebView would otherwise apply the system font scale to the document.
      textZoom: 100,
    });
    const namedFile = prepareSharedFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
