import type { VideoDetailsInput } from '@lucarne/contracts';
import compact from 'lodash/compact';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

/** The title of a video, over its shirt number and match date. It fills the rest of a row. */
export function VideoCaption({ video, children }: PropsWithChildren<{ video: VideoDetailsInput }>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const facts = compact([
    video.shirtNumber !== null && t('videos.shirtNumber', { number: video.shirtNumber }),
    video.matchDate !== null && formatDate(video.matchDate),
  ]);

  return (
    <View className="flex-1 gap-0.5">
      <Text variant="strong" numberOfLines={2}>
        {video.title}
      </Text>
      {facts.length > 0 && (
        <Text variant="caption" color="foreground-secondary">
          {facts.join(' · ')}
        </Text>
      )}
      {children}
    </View>
  );
}
