import { execFile, type ExecFileException } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import sharp, { type ResizeOptions, type SharpOptions } from 'sharp';

import type { ImageVariant } from '../../access/image-urls';
import { throwUnsupportedImageError } from './image-header';

const MAX_SMALL_IMAGE_SIZE_BYTES = 15_000;

const LARGE_SIDE_PX = 800;
const SMALL_SIDE_PX = 192;

// Some phone cameras write JPEG files that decode correctly but with warnings.
const INPUT_OPTIONS: SharpOptions = { autoOrient: true, failOn: 'truncated' };

const SHARP_PATH = createRequire(import.meta.url).resolve('sharp');
const RESIZE_SCRIPT = `
  const [sharpPath, filePath, inputOptions, resizeOptions] = JSON.parse(process.argv[1]);
  require(sharpPath)(filePath, inputOptions).resize(resizeOptions).png().pipe(process.stdout);
`;

// No image is decoded twice, and the cache would keep pixels in memory and deleted files open.
sharp.cache(false);

function getResizeOptions(maxSidePx: number): ResizeOptions {
  return { width: maxSidePx, height: maxSidePx, fit: 'inside', withoutEnlargement: true };
}

/**
 * Returns a PNG of the large variant's size. After a large decode, glibc keeps hundreds of megabytes
 * in the arenas of libvips's threads until the process exits.
 */
export async function resizeInChildProcess(filePath: string): Promise<Buffer> {
  const parameters = [SHARP_PATH, filePath, INPUT_OPTIONS, getResizeOptions(LARGE_SIDE_PX)];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--eval', RESIZE_SCRIPT, JSON.stringify(parameters)],
    { encoding: 'buffer', maxBuffer: Infinity },
  ).catch((error: ExecFileException) => {
    // A signal or a failed start is not caused by the file's format.
    if (error.code !== 1) throw error;
    throwUnsupportedImageError();
  });
  return stdout;
}

/** Only a very noisy image needs more than one pass. */
async function encodeSmallVariant(large: Buffer, maxSidePx: number): Promise<Buffer> {
  const small = await sharp(large)
    .resize(getResizeOptions(maxSidePx))
    .webp({ quality: 72 })
    .toBuffer();
  if (small.length <= MAX_SMALL_IMAGE_SIZE_BYTES) return small;
  return encodeSmallVariant(large, Math.round(maxSidePx * 0.75));
}

/** Upright WebP files that keep transparency. sharp converts to sRGB and drops all metadata. */
export async function encodeImageVariants(
  input: string | Buffer,
): Promise<Record<ImageVariant, Buffer>> {
  const large = await sharp(input, INPUT_OPTIONS)
    .resize(getResizeOptions(LARGE_SIDE_PX))
    .webp({ quality: 82 })
    .toBuffer()
    .catch(throwUnsupportedImageError);
  return { large, small: await encodeSmallVariant(large, SMALL_SIDE_PX) };
}
