import { getCountryName, getFlagSvg, isCountryCode } from '@lucarne/geo';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useLanguage } from '@/i18n/useLanguage';

interface FlagProps {
  country: string;
  size?: number;
  /** Hides the flag from screen readers, when the country's name is next to it. */
  decorative?: boolean;
}

export function Flag({ country, size = 18, decorative = false }: FlagProps) {
  const language = useLanguage();
  if (!isCountryCode(country)) return null;

  return (
    <View
      accessible={!decorative}
      role="img"
      aria-hidden={decorative}
      aria-label={decorative ? undefined : getCountryName(country, language)}
      className="overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <SvgXml xml={getFlagSvg(country)} width={size} height={size} />
      {/* The outline separates white and black stripes from the surface. */}
      <View className="absolute inset-0 rounded-full border border-foreground/10" />
    </View>
  );
}
