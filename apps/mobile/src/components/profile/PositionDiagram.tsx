import { createPitchSvg, PITCH_SIZE, type Position } from '@lucarne/contracts';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';
import { useThemeColors } from '@/theme/ThemeProvider';

/** The pitch is decorative for screen readers: the legend names the same positions. */
export function PositionDiagram({ positions, names }: { positions: Position[]; names: string[] }) {
  const language = useLanguage();
  const colors = useThemeColors();
  const pitchSvg = createPitchSvg(positions, language, {
    background: colors.surface,
    line: colors['border-input'],
    position: colors.primary,
  });

  return (
    <View className="gap-3">
      <View aria-hidden style={{ aspectRatio: PITCH_SIZE.width / PITCH_SIZE.height }}>
        <SvgXml xml={pitchSvg} width="100%" height="100%" fontFamily="Inter-Medium" />
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {names.map((name, index) => (
          <View key={name} accessible className="max-w-full flex-row items-center gap-2">
            <CountBadge count={index + 1} />
            <Text variant={index === 0 ? 'strong' : 'body'} className="shrink">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
