import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createSolidImage } from '../../../testing/images';
import { runInTemporaryDirectory } from '../../../testing/video-files';
import { encodeImageVariants } from './image-processing';

function encodeImage(input: Buffer) {
  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'original');
    await writeFile(filePath, input);
    return encodeImageVariants(filePath);
  });
}

function createNoiseImage(sidePx: number) {
  const pixels = createHash('shake256', { outputLength: sidePx * sidePx * 4 }).digest();
  return sharp(pixels, { raw: { width: sidePx, height: sidePx, channels: 4 } });
}

async function readTopLeftPixel(image: Buffer) {
  const [red, green, blue, alpha] = await sharp(image).ensureAlpha().raw().toBuffer();
  return { red, green, blue, alpha };
}

describe('encodeImageVariants', () => {
  it('rotates an image with EXIF orientation 6 clockwise', async () => {
    const input = await createSolidImage(200, 50, 'black')
      .extend({ bottom: 50, background: 'white' })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const { large } = await encodeImage(input);

    expect(await sharp(large).metadata()).toMatchObject({ width: 100, height: 200 });
    expect((await readTopLeftPixel(large)).red).toBeGreaterThan(240);
  });

  it.each(['jpeg', 'png', 'webp'] as const)('removes the GPS data of a %s file', async (format) => {
    const input = await createSolidImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1' } })
      .toFormat(format)
      .toBuffer();

    const { large, small } = await encodeImage(input);

    expect(await sharp(input).metadata()).toHaveProperty('exif');
    expect(await sharp(large).metadata()).not.toHaveProperty('exif');
    expect(await sharp(small).metadata()).not.toHaveProperty('exif');
  });

  it('keeps a red CMYK image red', async () => {
    const input = await createSolidImage(64, 64, 'red').toColourspace('cmyk').jpeg().toBuffer();

    const pixel = await readTopLeftPixel((await encodeImage(input)).large);

    expect(pixel.red).toBeGreaterThan(200);
    expect(pixel.green).toBeLessThan(80);
  });

  it('keeps the transparency of a palette PNG', async () => {
    const input = await createSolidImage().ensureAlpha(0).png({ palette: true }).toBuffer();

    const { small } = await encodeImage(input);

    expect((await readTopLeftPixel(small)).alpha).toBe(0);
  });

  it('reduces a large photo without cropping it', async () => {
    const input = await createSolidImage(3000, 1500).jpeg().toBuffer();

    const { large, small } = await encodeImage(input);

    expect(await sharp(large).metadata()).toMatchObject({ width: 800, height: 400 });
    expect(await sharp(small).metadata()).toMatchObject({ width: 192, height: 96 });
  });

  it('keeps the small variant of pure noise within 15 KB', async () => {
    const { small } = await encodeImage(await createNoiseImage(192).png().toBuffer());

    expect(small.length).toBeLessThanOrEqual(15_000);
  });

  it('refuses a truncated JPEG', async () => {
    const input = (await createNoiseImage(192).jpeg().toBuffer()).subarray(0, 5000);

    await expect(encodeImage(input)).rejects.toMatchObject({ code: 'image_unsupported' });
  });
});
