import { RefreshControl } from 'react-native';

import { useThemeColors } from '@/theme/ThemeProvider';

export interface RefreshProps {
  refreshing?: boolean;
  onRefresh?: () => unknown;
}

export function useRefreshControl({ refreshing = false, onRefresh }: RefreshProps) {
  const colors = useThemeColors();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={onRefresh}
      />
    )
  );
}
