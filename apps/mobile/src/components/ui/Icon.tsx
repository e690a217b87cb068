import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/ThemeProvider';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`; the package root bundles every icon. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground-secondary', size = 20 }: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}
