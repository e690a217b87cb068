import type { Rendition } from '@lucarne/contracts';
import compact from 'lodash/compact';
import Film from 'lucide-react-native/icons/film';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CachedImage } from '@/components/ui/CachedImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/store/hooks';
import { formatDuration } from '@/utils/format';

import { findRendition, selectPreferredResolution } from './renditions';

/** In a corner, because the player's spotlight is usually near the centre. */
export function PlayBadge() {
  return (
    <View className="absolute bottom-0 left-0 h-12 w-12 items-center justify-center bg-surface">
      <Icon icon={Play} color="primary" size={24} />
    </View>
  );
}

interface VideoThumbnailProps {
  uri: string | null;
  durationSec: number | null;
  /** The thumbnail shows the size of the one that a tap would play. */
  renditions?: Rendition[];
  /** Gives the width. */
  className: string;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function VideoThumbnail({
  uri,
  durationSec,
  renditions = [],
  className,
  children,
}: VideoThumbnailProps) {
  const { formatMegabytes } = useFormatters();
  const rendition = findRendition(renditions, useAppSelector(selectPreferredResolution));
  const facts = compact([
    durationSec !== null && formatDuration(durationSec),
    rendition && formatMegabytes(rendition.sizeBytes),
  ]);

  return (
    <View
      className={`aspect-video items-center justify-center overflow-hidden bg-pitch ${className}`}
    >
      <Icon icon={Film} color="pitch-accent" />
      {/* Cropping a portrait frame could cut off its spotlight. */}
      {uri !== null && <CachedImage uri={uri} contentFit="contain" />}
      {children}
      {facts.length > 0 && (
        <View className="absolute bottom-0 right-0 bg-black px-1.5 py-0.5">
          <Text variant="label" className="text-white" maxFontSizeMultiplier={1.1}>
            {facts.join(' · ')}
          </Text>
        </View>
      )}
    </View>
  );
}
