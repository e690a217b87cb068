import type { Video } from '@lucarne/contracts';
import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

/** Tells a professional which match this is and which player to watch. */
export function VideoDescription({ video }: { video: Video }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        {video.shirtNumber !== null && (
          <View
            accessible
            role="img"
            aria-label={t('videos.gallery.shirtNumber', { number: video.shirtNumber })}
            className="flex-row items-center gap-1.5 self-start border border-border bg-surface px-2.5 py-2"
          >
            <Icon icon={Shirt} color="primary" />
            <Text variant="name" color="primary">
              {video.shirtNumber}
            </Text>
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {video.title}
          </Text>
          {video.matchDate !== null && (
            <Text variant="caption" color="foreground-secondary">
              {t('videos.gallery.matchOf', { date: formatDate(video.matchDate, 'long') })}
            </Text>
          )}
        </View>
      </View>
      {video.description !== null && <Text color="foreground-secondary">{video.description}</Text>}
    </View>
  );
}
