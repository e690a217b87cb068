import sharp, { type Metadata } from 'sharp';

import { AppError } from '../../errors';
import { readFileStart } from '../../infrastructure/file-store';

const MAX_PIXEL_COUNT = 60_000_000;
const MAX_DECODED_BYTES = 4 * MAX_PIXEL_COUNT;

/** The first bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

export function throwUnsupportedImageError(): never {
  throw new AppError('image_unsupported');
}

/** A progressive JPEG is held whole as 16-bit coefficients, of which subsampling saves half. */
function getBytesPerSample({ format, isProgressive, chromaSubsampling, depth }: Metadata): number {
  if (format === 'jpeg' && isProgressive) return chromaSubsampling === '4:2:0' ? 1 : 2;
  return depth === 'ushort' ? 2 : 1;
}

/** Reads only the header, so an unsupported or oversized image is refused before it is decoded. */
export async function measureDecodedBytes(filePath: string): Promise<number> {
  // sharp would parse a whole SVG file to find its size.
  const signature = await readFileStart(filePath, SIGNATURE_BYTES);
  if (!SIGNATURE_PATTERN.test(signature.toString('hex'))) throwUnsupportedImageError();

  const metadata = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImageError);
  const pixelCount = metadata.width * metadata.height;
  const decodedBytes = pixelCount * metadata.channels * getBytesPerSample(metadata);
  if (pixelCount > MAX_PIXEL_COUNT || decodedBytes > MAX_DECODED_BYTES) {
    throw new AppError('image_too_large');
  }
  return decodedBytes;
}
