import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ThemeColors = typeof palettes.light;
export type ColorName = keyof ThemeColors;

export const PALETTES: Record<ColorScheme, ThemeColors> = palettes;

/** Returns the red, green and blue channels of a `#RRGGBB` colour, from 0 to 255. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}
