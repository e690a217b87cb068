import { File } from 'expo-file-system';

import { createCacheFile } from '../../testing/testFiles';
import { videoFiles } from './videoFiles';

it('reads a range, up to the end of the file', async () => {
  const { uri } = createCacheFile('match.mp4', Uint8Array.of(1, 2, 3, 4));

  expect(await videoFiles.readBytes(uri, 2, 10)).toEqual(Uint8Array.of(3, 4));
});

it('overwrites earlier bytes of a temporary file', async () => {
  const writer = videoFiles.createTemporaryFile();

  await writer.writeBytes(0, Uint8Array.of(1, 2, 3));
  await writer.writeBytes(1, Uint8Array.of(9));

  expect(await new File(await writer.close()).bytes()).toEqual(Uint8Array.of(1, 9, 3));
});
