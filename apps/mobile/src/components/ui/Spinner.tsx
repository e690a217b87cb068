import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/ThemeProvider';

export function Spinner({
  color = 'primary',
  ...props
}: ActivityIndicatorProps & { color?: ColorName }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} {...props} />;
}
