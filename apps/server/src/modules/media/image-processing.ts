import sharp, { type Sharp } from 'sharp';

import type { ImageVariant } from '../../access/image-urls';
import { throwUnsupportedImageError } from './image-header';

const MAX_SMALL_IMAGE_SIZE_BYTES = 15_000;

const LARGE_SIDE_PX = 800;
const SMALL_SIDE_PX = 192;

// No image is decoded twice, and the cache would keep pixels in memory and deleted files open.
sharp.cache(false);

function limitSize(image: Sharp, maxSidePx: number): Sharp {
  return image.resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true });
}

/** Only a very noisy image needs more than one pass. */
async function encodeSmallVariant(large: Buffer, maxSidePx: number): Promise<Buffer> {
  const small = await limitSize(sharp(large), maxSidePx).webp({ quality: 72 }).toBuffer();
  if (small.length <= MAX_SMALL_IMAGE_SIZE_BYTES) return small;
  return encodeSmallVariant(large, Math.round(maxSidePx * 0.75));
}

/** Upright WebP files that keep transparency. sharp converts to sRGB and drops all metadata. */
export async function encodeImageVariants(filePath: string): Promise<Record<ImageVariant, Buffer>> {
  // Some phone cameras write JPEG files that decode correctly but with warnings.
  const image = sharp(filePath, { autoOrient: true, failOn: 'truncated' });
  const large = await limitSize(image, LARGE_SIDE_PX)
    .webp({ quality: 82 })
    .toBuffer()
    .catch(throwUnsupportedImageError);
  return { large, small: await encodeSmallVariant(large, SMALL_SIDE_PX) };
}
