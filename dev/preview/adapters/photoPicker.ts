import { MAX_LOGO_SIDE_PX, MAX_PHOTO_SIDE_PX } from '@/device/mediaSettings';
import type { PhotoPickerAdapter } from '@/device/types/photoPicker';

import { encodeCanvas } from './blobs';
import { chooseFile } from './fileChooser';

async function chooseImage(): Promise<ImageBitmap | null> {
  const file = await chooseFile('image/*');
  return file && createImageBitmap(file);
}

/** Scales the image to cover the canvas, and crops the excess equally on both sides. */
function drawCentered(image: ImageBitmap, width: number, height: number): OffscreenCanvas {
  const canvas = new OffscreenCanvas(Math.ceil(width), Math.ceil(height));
  const scale = Math.max(canvas.width / image.width, canvas.height / image.height);
  const scaledWidth = image.width * scale;
  const scaledHeight = image.height * scale;
  const left = (canvas.width - scaledWidth) / 2;
  const top = (canvas.height - scaledHeight) / 2;
  canvas.getContext('2d')?.drawImage(image, left, top, scaledWidth, scaledHeight);
  return canvas;
}

export const photoPicker: PhotoPickerAdapter = {
  async pickPhoto() {
    const image = await chooseImage();
    if (image === null) return null;
    const side = Math.min(image.width, image.height, MAX_PHOTO_SIDE_PX);
    return encodeCanvas(drawCentered(image, side, side), 'image/jpeg');
  },

  async pickLogo() {
    const image = await chooseImage();
    if (image === null) return null;
    const scale = Math.min(1, MAX_LOGO_SIDE_PX / Math.max(image.width, image.height));
    const canvas = drawCentered(image, image.width * scale, image.height * scale);
    return encodeCanvas(canvas, 'image/png');
  },
};
