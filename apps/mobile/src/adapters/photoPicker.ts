import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { JPEG_QUALITY, MAX_LOGO_SIDE_PX, MAX_PHOTO_SIDE_PX } from '@/device/mediaSettings';
import type { PhotoPickerAdapter } from '@/device/types/photoPicker';

import { deleteIfExists } from './files';

async function pickImage(options: ImagePickerOptions): Promise<ImagePickerAsset | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images', ...options });
  return result.assets?.[0] ?? null;
}

/** Encodes even a small image: the picker can return HEIC, which the server cannot decode. */
async function convertImage(
  asset: ImagePickerAsset,
  format: SaveFormat,
  maxSidePx: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxSidePx) {
    context.resize(asset.width >= asset.height ? { width: maxSidePx } : { height: maxSidePx });
  }
  try {
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    return uri;
  } finally {
    context.release();
    deleteIfExists(new File(asset.uri));
  }
}

export const photoPicker: PhotoPickerAdapter = {
  async pickPhoto() {
    const asset = await pickImage({ allowsEditing: true, aspect: [1, 1] });
    return asset && convertImage(asset, SaveFormat.JPEG, MAX_PHOTO_SIDE_PX);
  },

  async pickLogo() {
    // The iOS editor crops to a square only, which would cut a crest.
    const asset = await pickImage({ allowsEditing: false });
    return asset && convertImage(asset, SaveFormat.PNG, MAX_LOGO_SIDE_PX);
  },
};
