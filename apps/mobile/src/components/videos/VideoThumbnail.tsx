import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CachedImage } from '@/components/ui/CachedImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/utils/format';

interface VideoThumbnailProps {
  uri: string | null;
  durationSec: number | null;
  /** Gives the width. */
  className: string;
  /** Drawn at the centre, over the image. */
  children?: ReactNode;
}

export function VideoThumbnail({ uri, durationSec, className, children }: VideoThumbnailProps) {
  return (
    <View
      className={`aspect-video items-center justify-center overflow-hidden bg-primary-tint ${className}`}
    >
      <Icon icon={Film} color="primary" />
      {uri !== null && <CachedImage uri={uri} />}
      <View className="absolute">{children}</View>
      {durationSec !== null && (
        <View className="absolute bottom-0 right-0 bg-black px-1.5 py-0.5">
          <Text variant="label" className="text-white" maxFontSizeMultiplier={1.3}>
            {formatDuration(durationSec)}
          </Text>
        </View>
      )}
    </View>
  );
}
