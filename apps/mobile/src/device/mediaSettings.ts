/** The largest part of an upload that is held in memory. */
export const CHUNK_BYTES = 4 * 1024 * 1024;

/** At 720p this gives about 90 MB for 180 s. */
export const RECORDING_BITS_PER_SECOND = 4_000_000;

export const JPEG_QUALITY = 0.85;
export const MAX_PHOTO_SIDE_PX = 1024;
export const MAX_LOGO_SIDE_PX = 512;
