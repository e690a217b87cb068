/** The highest zoom level in assets/map-tiles.zip. Closer views enlarge these tiles. */
export const MAX_TILE_ZOOM = 5;
