import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { AssetsAdapter } from '@/device/types/assets';

export async function loadAssetFile(asset: Asset): Promise<File> {
  // In a release build this needs no network: Android copies the asset out of the app package.
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset ${asset.name} has no localUri after downloadAsync`);
  }
  return new File(localUri);
}

export const assets: AssetsAdapter = {
  async readText(moduleId) {
    const file = await loadAssetFile(Asset.fromModule(moduleId));
    return file.text();
  },

  async readFontDataUri(moduleId) {
    const file = await loadAssetFile(Asset.fromModule(moduleId));
    return `data:font/ttf;base64,${await file.base64()}`;
  },
};
