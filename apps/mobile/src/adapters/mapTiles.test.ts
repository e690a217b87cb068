import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';

import { createCacheFile } from '../../testing/testFiles';
import { getTileUrlTemplate, prepareTiles } from './mapTiles';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

// The extraction yields to the event loop through a timer.
jest.useRealTimers();

/** Bundles an archive whose only tile is 5/16/11, and returns the mock that loads it. */
function bundleArchive(hash: string, tileContent: string) {
  const { uri } = createCacheFile('tiles.zip', zipSync({ '5/16/11.png': strToU8(tileContent) }));
  const downloadAsync = jest.fn().mockResolvedValue({ localUri: uri });
  jest.mocked(Asset.fromModule).mockReturnValue({ hash, downloadAsync } as unknown as Asset);
  return downloadAsync;
}

function readTile(): Promise<string> {
  return new File(getTileUrlTemplate().replace('{z}/{x}/{y}', '5/16/11')).text();
}

it('extracts each tile to the location that the URL template names', async () => {
  bundleArchive('first-use', 'land');

  await prepareTiles();

  expect(await readTile()).toBe('land');
});

it('reads the archive once for concurrent and later calls', async () => {
  const downloadAsync = bundleArchive('repeated-use', 'land');

  await Promise.all([prepareTiles(), prepareTiles()]);
  await prepareTiles();

  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

it('replaces the tiles when an update brings another archive', async () => {
  bundleArchive('version-1', 'old');
  await prepareTiles();
  bundleArchive('version-2', 'new');

  await prepareTiles();

  expect(await readTile()).toBe('new');
});

it('extracts again after a failed write', async () => {
  bundleArchive('full-disk', 'land');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(prepareTiles()).rejects.toThrow('No space left');

  await prepareTiles();

  expect(await readTile()).toBe('land');
});
