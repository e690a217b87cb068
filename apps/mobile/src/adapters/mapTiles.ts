import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import chunk from 'lodash/chunk';

import tileArchiveId from '../../assets/map-tiles.zip';
import { loadAssetFile } from './assets';
import { deleteIfExists } from './files';
import { yieldToEventLoop } from './timers';

const TILES_PER_BATCH = 50;

let pendingExtraction: Promise<void> | null = null;

// Not in the cache directory, where Android deletes single files when storage is low.
function getTileDirectory(): Directory {
  return new Directory(Paths.document, 'map-tiles');
}

export function getTileUrlTemplate(): string {
  return `${getTileDirectory().uri.replace(/\/$/, '')}/{z}/{x}/{y}.png`;
}

async function extractTiles(): Promise<void> {
  const asset = Asset.fromModule(tileArchiveId);
  const directory = getTileDirectory();
  // Written last and named after the archive, so an interruption or new tiles extract again.
  const markerFile = new File(directory, `${asset.hash}.complete`);
  if (markerFile.exists) return;

  deleteIfExists(directory);
  const archive = await loadAssetFile(asset);
  const tiles = unzipSync(await archive.bytes(), { filter: ({ name }) => name.endsWith('.png') });
  for (const batch of chunk(Object.entries(tiles), TILES_PER_BATCH)) {
    for (const [path, bytes] of batch) {
      const tileFile = new File(directory, path);
      tileFile.create({ intermediates: true });
      tileFile.write(bytes);
    }
    await yieldToEventLoop();
  }
  markerFile.create();
}

/** Extracts the bundled tiles on first use. Concurrent calls share one extraction. */
export function prepareTiles(): Promise<void> {
  pendingExtraction ??= extractTiles().finally(() => {
    pendingExtraction = null;
  });
  return pendingExtraction;
}
