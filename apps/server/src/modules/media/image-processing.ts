import sharp, { type Sharp } from 'sharp';

import type { ImageVariant } from '../../access/image-urls';
import { AppError } from '../../errors';

const MAX_IMAGE_PIXEL_COUNT = 60_000_000;
const MAX_SMALL_IMAGE_SIZE_BYTES = 15_000;

const INPUT_FORMATS = ['jpeg', 'png', 'webp'];
const LARGE_SIDE_PX = 800;
const SMALL_SIDE_PX = 192;

function throwUnsupportedImageError(): never {
  throw new AppError('image_unsupported');
}

function limitSize(image: Sharp, maxSidePx: number): Sharp {
  return image.resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true });
}

/** Reads only the header, so an oversized image is refused before any pixel is decoded. */
async function assertHeaderSupported(input: Buffer): Promise<void> {
  if (input.length === 0) throwUnsupportedImageError();
  const { format, width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImageError);
  if (!INPUT_FORMATS.includes(format)) throwUnsupportedImageError();
  if (width * height > MAX_IMAGE_PIXEL_COUNT) throw new AppError('image_too_large');
}

/** Only a very noisy image needs more than one pass. */
async function encodeSmallVariant(large: Buffer, maxSidePx: number): Promise<Buffer> {
  const small = await limitSize(sharp(large), maxSidePx).webp({ quality: 72 }).toBuffer();
  if (small.length <= MAX_SMALL_IMAGE_SIZE_BYTES) return small;
  return encodeSmallVariant(large, Math.round(maxSidePx * 0.75));
}

/** Upright WebP files that keep transparency. sharp converts to sRGB and drops all metadata. */
export async function encodeImageVariants(input: Buffer): Promise<Record<ImageVariant, Buffer>> {
  await assertHeaderSupported(input);
  // Some phone cameras write JPEG files that decode correctly but with warnings.
  const image = sharp(input, { autoOrient: true, failOn: 'truncated' });
  const large = await limitSize(image, LARGE_SIDE_PX)
    .webp({ quality: 82 })
    .toBuffer()
    .catch(throwUnsupportedImageError);
  return { large, small: await encodeSmallVariant(large, SMALL_SIDE_PX) };
}
