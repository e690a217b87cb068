/** The highest zoom level in assets/map-tiles.zip. Closer views enlarge these tiles. */
export const MAX_TILE_ZOOM = 5;

/** About 60 km: a town and its neighbours. */
export const INITIAL_SPAN_DEGREES = 0.55;
