export const FILE_SIGNATURE_BYTES = 12;

// JPEG, PNG, GIF and WebP, then HEIF and AVIF, which have the same container as an MP4 video.
const PHOTO_SIGNATURE_PATTERN =
  /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei[cx]|mif1|msf1|avi[fs]))/;

/** `signature` is the first `FILE_SIGNATURE_BYTES` bytes of a file. */
export function isPhotoSignature(signature: Uint8Array): boolean {
  return PHOTO_SIGNATURE_PATTERN.test(String.fromCharCode(...signature));
}
