import { Image } from 'react-native';

import { useThemeScheme } from '@/theme/ThemeProvider';

import darkMark from '../../../assets/splash-icon-dark.png';
import lightMark from '../../../assets/splash-icon.png';

export function BrandMark({ size }: { size: number }) {
  const source = useThemeScheme() === 'dark' ? darkMark : lightMark;
  return <Image aria-hidden source={source} style={{ width: size, height: size }} />;
}
