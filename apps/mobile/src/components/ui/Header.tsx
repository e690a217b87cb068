import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
}

/** Includes the top safe-area inset. */
export function Header({ title, subtitle, actions, onBack, onClose }: HeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isRoot = !onBack && !onClose;

  return (
    <View className="border-b border-border bg-header" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-1.5">
        {onBack && (
          <IconButton icon={ArrowLeft} label={t('common.actions.back')} onPress={() => onBack()} />
        )}
        {onClose && (
          <IconButton icon={X} label={t('common.actions.close')} onPress={() => onClose()} />
        )}
        <View className={`flex-1 py-1 ${isRoot ? 'px-2.5' : 'px-1'}`}>
          <Text
            role="heading"
            variant={isRoot ? 'title' : 'subtitle'}
            numberOfLines={subtitle === undefined ? 2 : 1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="foreground-secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
