import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export function OfflineBanner() {
  const { t } = useTranslation();
  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2 border-b px-4 py-2 ${TONES.warning.boxClasses}`}
    >
      <Icon icon={WifiOff} color="warning" size={16} />
      <Text variant="label" color="warning" className="font-semibold">
        {t('common.offline.title')}
      </Text>
      <Text variant="caption" className="flex-1">
        {t('common.offline.message')}
      </Text>
    </View>
  );
}
