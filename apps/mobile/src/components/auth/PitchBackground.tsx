import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/ThemeProvider';

const STRIPE_COUNT = 11;

/** In metres, on a pitch 68 wide: the penalty area, the goal area and the penalty arc. */
const GOAL_END_LINES =
  'M13.85 0v16.5h40.3V0 M24.85 0v5.5h18.3V0 M26.69 16.5a9.15 9.15 0 0 0 14.62 0';

/** Shrinks to the space that the content leaves, so that no line crosses text. */
function GoalEnd({ side }: { side: 'top' | 'bottom' }) {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="min-h-10 grow">
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 68 21"
          preserveAspectRatio={side === 'top' ? 'xMidYMin' : 'xMidYMax'}
        >
          <G transform={side === 'top' ? undefined : 'rotate(180 34 10.5)'}>
            <Path d={GOAL_END_LINES} fill="none" stroke={colors.border} strokeWidth={0.25} />
            <Circle cx={34} cy={11} r={0.4} fill={colors.border} />
          </G>
        </Svg>
      </View>
    </View>
  );
}

/** A striped pitch with `children` in midfield. */
export function PitchBackground({ children }: PropsWithChildren) {
  return (
    <View className="grow border border-border">
      <View className="absolute inset-0">
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <View
            key={index}
            className={`flex-1 ${index % 2 === 0 ? 'bg-primary/[0.06]' : 'bg-primary/[0.03]'}`}
          />
        ))}
      </View>
      <GoalEnd side="top" />
      <View className="w-full max-w-sm gap-5 self-center px-5 py-4">{children}</View>
      <GoalEnd side="bottom" />
    </View>
  );
}
