// Renders the launcher, splash, notification and link preview images from mark.svg.
import { Buffer } from 'node:buffer';
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = new URL('../', import.meta.url);

const DARK_BACKGROUND = '#121619';
const DARK_PRIMARY = '#63C6A4';
const LIGHT_PRIMARY = '#12634D';
// Android tints these images and reads only their alpha channel.
const MASK_COLOR = '#FFFFFF';

// The mark's diagonal must fit Android's safe zone, a circle of 66/108 of the image.
const ADAPTIVE_MARK_SIZE = 400;

const IMAGES = [
  { name: 'icon', size: 1024, markSize: 608, color: DARK_PRIMARY, background: DARK_BACKGROUND },
  { name: 'adaptive-icon', size: 1024, markSize: ADAPTIVE_MARK_SIZE, color: DARK_PRIMARY },
  { name: 'adaptive-icon-monochrome', size: 1024, markSize: ADAPTIVE_MARK_SIZE, color: MASK_COLOR },
  { name: 'splash-icon', size: 1024, markSize: 640, color: LIGHT_PRIMARY },
  { name: 'splash-icon-dark', size: 1024, markSize: 640, color: DARK_PRIMARY },
  { name: 'notification-icon', size: 96, markSize: 80, color: MASK_COLOR },
  {
    name: '../../server/src/views/assets/link-preview',
    size: 400,
    markSize: 238,
    color: DARK_PRIMARY,
    background: DARK_BACKGROUND,
  },
];

const markSvg = await readFile(new URL('mark.svg', OUTPUT_DIRECTORY), 'utf8');

function renderImage({ size, markSize, color, background }) {
  const margin = (size - markSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${color}">
    <g transform="translate(${margin} ${margin}) scale(${markSize / size})">${markSvg}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  if (background) image.flatten({ background });
  return image.png({ compressionLevel: 9 }).toBuffer();
}

for (const image of IMAGES) {
  await writeFile(new URL(`${image.name}.png`, OUTPUT_DIRECTORY), await renderImage(image));
}
