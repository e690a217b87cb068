import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { PALETTES } from './colors';
import { useThemeScheme } from './ThemeProvider';

export function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();

  return useMemo(() => {
    const colors = PALETTES[scheme];
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.header,
        text: colors.foreground,
        border: colors.border,
        notification: colors.primary,
      },
    };
  }, [scheme]);
}
