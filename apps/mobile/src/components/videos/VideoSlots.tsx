import { MAX_VIDEO_COUNT } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** `usedCount` can exceed the limit when another phone fills the last slot before a queued upload. */
export function VideoSlots({ usedCount }: { usedCount: number }) {
  const { t } = useTranslation();

  return (
    <View accessible className="gap-2">
      <Text variant="strong">
        {t('videos.manager.slotCount', {
          usedCount: Math.min(usedCount, MAX_VIDEO_COUNT),
          maxCount: MAX_VIDEO_COUNT,
        })}
      </Text>
      <View className="flex-row gap-1">
        {Array.from({ length: MAX_VIDEO_COUNT }, (_, index) => (
          <View
            key={index}
            className={`h-4 flex-1 border ${index < usedCount ? 'border-solid border-primary bg-primary' : 'border-dashed border-border-input'}`}
          />
        ))}
      </View>
      <Text variant="caption" color="foreground-secondary">
        {t('videos.manager.limits')}
      </Text>
    </View>
  );
}
