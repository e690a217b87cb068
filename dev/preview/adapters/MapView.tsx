import { unzipSync } from 'fflate';
import { type CSSProperties, type MouseEvent, useEffect, useState } from 'react';

import { TownLabel } from '@/components/geo/TownLabel';
import { MAX_TILE_ZOOM } from '@/device/mapSettings';
import type { MapViewProps } from '@/device/types/map';
import { PALETTES } from '@/theme/colors';

import tileArchiveId from '../../../apps/mobile/assets/map-tiles.zip';
import { loadAssetBlob } from './assets';
import { type Point, projectCoordinates, unprojectPoint, WORLD_SIZE_PX } from './mercator';

const TILE_SIZE_PX = WORLD_SIZE_PX / 2 ** MAX_TILE_ZOOM;

const PIN_STYLE: CSSProperties = {
  width: 22,
  height: 22,
  border: `2px solid ${PALETTES.light.surface}`,
  borderRadius: '0 50% 50% 50%',
  background: PALETTES.light.primary,
  transform: 'rotate(225deg)',
  transformOrigin: 'top left',
};

interface Tile extends Point {
  uri: string;
}

/** Returns the tile under `center` and its eight neighbours. */
async function loadTiles(center: Point): Promise<Tile[]> {
  const archive = await loadAssetBlob(tileArchiveId);
  const files = unzipSync(new Uint8Array(await archive.arrayBuffer()));
  const listIndexes = (pixel: number) =>
    [-1, 0, 1].map((offset) => Math.floor(pixel / TILE_SIZE_PX) + offset);

  return listIndexes(center.x).flatMap((column) =>
    listIndexes(center.y).flatMap((row) => {
      const bytes = files[`${MAX_TILE_ZOOM}/${column}/${row}.png`];
      if (bytes === undefined) return [];
      const uri = URL.createObjectURL(new Blob([bytes.slice()]));
      return { x: column * TILE_SIZE_PX, y: row * TILE_SIZE_PX, uri };
    }),
  );
}

/** Shows the bundled tiles and takes clicks for the pin. It does not pan or zoom. */
export function MapView(props: MapViewProps) {
  const { accessibilityLabel, initialCenter, pin, towns, onPinChange } = props;
  const [center] = useState(() => projectCoordinates(initialCenter));
  const [tiles, setTiles] = useState<Tile[]>([]);

  useEffect(() => {
    loadTiles(center).then(setTiles, console.warn);
  }, [center]);

  function getPositionStyle({ x, y }: Point): CSSProperties {
    return {
      position: 'absolute',
      left: `calc(50% + ${Math.round(x - center.x)}px)`,
      top: `calc(50% + ${Math.round(y - center.y)}px)`,
    };
  }

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const x = center.x + clientX - left - width / 2;
    const y = center.y + clientY - top - height / 2;
    onPinChange?.(unprojectPoint({ x, y }));
  }

  return (
    <div
      role="img"
      aria-label={accessibilityLabel}
      style={{ position: 'relative', flex: 1, overflow: 'hidden' }}
      onClick={handleClick}
    >
      {tiles.map((tile) => (
        <img
          key={tile.uri}
          src={tile.uri}
          alt=""
          style={{ ...getPositionStyle(tile), width: TILE_SIZE_PX, maxWidth: 'none' }}
        />
      ))}
      {towns.map((town) => (
        <div
          key={town.id}
          style={{ ...getPositionStyle(projectCoordinates(town)), translate: '-50% -50%' }}
        >
          <TownLabel name={town.name} />
        </div>
      ))}
      {pin && <div style={{ ...getPositionStyle(projectCoordinates(pin)), ...PIN_STYLE }} />}
    </div>
  );
}
