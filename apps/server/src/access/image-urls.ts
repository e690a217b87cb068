import type { AppContext } from '../context';
import { createMediaUrl } from './media-urls';
import type { Viewer } from './viewer';

export const IMAGE_VARIANTS = ['small', 'large'] as const;

/** `small` is for list rows, and `large` for a profile, a club page or a CV. */
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

export function getImagePathname(imageId: string, variant: ImageVariant): string {
  return `/media/images/${imageId}/${variant}.webp`;
}

/** The URL of a photo or logo, or null when there is none. */
export function createImageUrl(
  context: AppContext,
  viewer: Viewer,
  imageId: string | null,
  variant: ImageVariant,
): string | null {
  if (imageId === null) return null;
  return createMediaUrl(context, viewer, getImagePathname(imageId, variant));
}
