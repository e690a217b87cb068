import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

/** The query of a signed URL changes over time; its path identifies the file. */
export function getImageCacheKey(uri: string): string {
  return uri.replace(/\?.*/, '');
}

/** Fills its parent. The image is decorative unless it has an `accessibilityLabel`. */
export function CachedImage({ uri, ...props }: Omit<ImageProps, 'source'> & { uri: string }) {
  const cacheKey = getImageCacheKey(uri);
  return (
    <Image
      source={{ uri, cacheKey }}
      recyclingKey={cacheKey}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
