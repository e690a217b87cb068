import '../../global.css';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import { PALETTES, parseHexColor, type ColorScheme, type ThemeColors } from './colors';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Returns the current palette, for props that take a colour instead of a class name. */
export function useThemeColors(): ThemeColors {
  return PALETTES[useThemeScheme()];
}

/** Each variable holds `R G B`, the form that Tailwind's opacity modifiers need. */
function createColorVariables(colors: ThemeColors) {
  const entries = Object.entries(colors).map(
    ([name, hexColor]) => [`--color-${name}`, parseHexColor(hexColor).join(' ')] as const,
  );
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** The root view of a window (the app or a modal). It sets the variables that colour classes read. */
export function ThemeScope({ children }: PropsWithChildren) {
  const scheme = useThemeScheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      {children}
    </View>
  );
}

/** Applies the light palette in both themes, for content that represents paper. */
export function LightThemeScope({ children }: PropsWithChildren) {
  return (
    <ColorSchemeContext value="light">
      <View style={COLOR_VARIABLES.light}>{children}</View>
    </ColorSchemeContext>
  );
}

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // The keyboard and the system pickers follow the native appearance, not the palette.
  useEffect(() => {
    nativeColorScheme.set(preference);
  }, [preference]);

  // The window background shows during screen transitions and keyboard animations.
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
