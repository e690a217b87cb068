import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const SHORTCUTS = [
  { name: 'videos', icon: Clapperboard, route: 'VideoManager' },
  { name: 'cv', icon: FileText, route: 'CvPreview' },
  { name: 'share', icon: QrCode, route: 'ShareProfile' },
] as const;

export function ProfileShortcuts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="flex-row gap-2">
      {SHORTCUTS.map(({ name, icon, route }) => (
        <Card
          key={name}
          className="flex-1 items-center gap-1 px-1 py-2.5"
          onPress={() => navigation.navigate(route)}
        >
          <Icon icon={icon} color="primary" size={22} />
          <Text variant="strong" className="text-center" maxFontSizeMultiplier={1.3}>
            {t(`profile.shortcuts.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
