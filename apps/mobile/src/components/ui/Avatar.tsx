import { getInitials } from '@lucarne/contracts';
import { useState } from 'react';
import { View } from 'react-native';

import { CachedImage, getImageCacheKey } from './CachedImage';
import { Text } from './Text';

const PORTRAIT_HEIGHT_RATIO = 1.25;

interface AvatarProps {
  /** The source of the initials, which show until the image has loaded. */
  name: string;
  uri?: string | null;
  /** The width in points. */
  size?: number;
  /** A `portrait` is 4:5, the others are square. A `logo` is never cropped. */
  variant?: 'square' | 'portrait' | 'logo';
}

export function Avatar({ name, uri, size = 48, variant = 'square' }: AvatarProps) {
  // A key, not a flag: a recycled list row keeps its state when `uri` changes.
  const [loadedCacheKey, setLoadedCacheKey] = useState<string>();
  const isLoaded = uri ? getImageCacheKey(uri) === loadedCacheKey : false;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden border border-border bg-background"
      style={{ width: size, height: variant === 'portrait' ? size * PORTRAIT_HEIGHT_RATIO : size }}
    >
      {!isLoaded && (
        <Text
          variant="name"
          color="foreground-secondary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {uri ? (
        <CachedImage
          uri={uri}
          contentFit={variant === 'logo' ? 'contain' : 'cover'}
          onLoad={() => setLoadedCacheKey(getImageCacheKey(uri))}
        />
      ) : null}
    </View>
  );
}
