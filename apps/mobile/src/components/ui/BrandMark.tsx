import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/ThemeProvider';

export const MARK_VIEW_BOX = '0 0 64 64';

/** The paths of assets/mark.svg: goal frame, motion lines and ball. */
export const MARK_PATHS = [
  'M0 0H64V64H56V8H0Z',
  'M19.29 42.17L21.83 44.71L2.54 64L0 61.46ZM15.04 33.68L16.34 37.48L3.75 50.07L1.2 47.53ZM26.52 47.66L30.32 48.96L16.47 62.8L13.93 60.25Z',
  'M17.5 29a17.5 17.5 0 1 0 35 0a17.5 17.5 0 1 0 -35 0ZM39.08 23.93L42.18 20.83L41.19 15.88L41.58 14.88A15.58 15.58 0 0 1 49.12 22.42L48.12 22.81L43.17 21.82L40.07 24.92L41.09 31.32L44.99 33.3L49.39 30.83L50.46 30.9A15.58 15.58 0 0 1 45.62 40.39L44.94 39.56L44.35 34.55L40.45 32.56L34.68 35.5L33.99 39.83L37.7 43.25L37.97 44.29A15.58 15.58 0 0 1 27.45 42.62L28.02 41.72L32.61 39.61L33.3 35.29L28.71 30.7L24.39 31.39L22.28 35.98L21.38 36.55A15.58 15.58 0 0 1 19.71 26.03L20.75 26.3L24.17 30.01L28.5 29.32L31.44 23.55L29.45 19.65L24.44 19.06L23.61 18.38A15.58 15.58 0 0 1 33.1 13.54L33.17 14.61L30.7 19.01L32.68 22.91Z',
];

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
