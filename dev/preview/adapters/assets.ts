import { Asset } from 'expo-asset';

import type { AssetsAdapter } from '@/device/types/assets';

import { fetchBlob, readDataUri } from './blobs';

// A phone has its assets on disk. Here an asset is readable offline after its first download.
const blobsByUri = new Map<string, Blob>();

export async function loadAssetBlob(moduleId: number): Promise<Blob> {
  const { uri } = Asset.fromModule(moduleId);
  const blob = blobsByUri.get(uri) ?? (await fetchBlob(uri));
  blobsByUri.set(uri, blob);
  return blob;
}

export const assets: AssetsAdapter = {
  readText: async (moduleId) => (await loadAssetBlob(moduleId)).text(),
  readFontDataUri: async (moduleId) => readDataUri(await loadAssetBlob(moduleId)),
};
