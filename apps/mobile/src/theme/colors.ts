import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ThemeColors = typeof palettes.light;
export type ColorName = keyof ThemeColors;

export const PALETTES: Record<ColorScheme, ThemeColors> = palettes;
