import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MARK_PATHS, MARK_VIEW_BOX } from '@/theme/brandMark';
import { useThemeColors } from '@/theme/ThemeProvider';

export function BrandMark({ size }: { size: number }) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MARK_VIEW_BOX}>
        {MARK_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.primary} />
        ))}
      </Svg>
    </View>
  );
}
