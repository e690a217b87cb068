import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';

import { JPEG_QUALITY } from '@/device/mediaSettings';
import type { PrintAdapter } from '@/device/types/print';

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

  // A PDF keeps a JPEG as it is, but would store the server's WebP without lossy compression.
  async readImageDataUri(source) {
    const image = await ImageManipulator.manipulate(await Image.loadAsync(source)).renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return `data:image/jpeg;base64,${base64}`;
  },
};
