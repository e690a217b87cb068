import { Image } from 'expo-image';

import { createCacheFile } from '../../testing/testFiles';
import { caches } from './caches';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

afterEach(() => jest.clearAllMocks());

it.each(['Camera/clip.mp4', 'ImageManipulator/photo.jpg', 'shared-files/CV.pdf'])(
  'deletes the temporary file %s',
  async (path) => {
    const file = createCacheFile(path);

    await caches.clearAll();

    expect(file.exists).toBe(false);
  },
);

it('keeps loaded assets', async () => {
  const file = createCacheFile('ExponentAsset-1a2b.tsv');

  await caches.clearAll();

  expect(file.exists).toBe(true);
});

it('clears the image caches', async () => {
  await caches.clearAll();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
