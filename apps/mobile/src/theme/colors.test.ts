import { PALETTES, parseHexColor, type ColorName } from './colors';

const SURFACES = ['background', 'header', 'surface', 'surface-inset'] as const;
const ACCENTS = ['primary', 'error', 'warning', 'info', 'tertiary'] as const;
const TEXT_COLORS = ['foreground', 'foreground-secondary', ...ACCENTS] as const;

const TEXT_AND_FILL_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ...ACCENTS.map((accent) => [accent, `${accent}-tint`] as const),
  ['pitch-foreground', 'pitch-stripe'],
  ['pitch-accent', 'pitch-stripe'],
];

function calculateLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((ratio) => (ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'] as const)(
  'has a text contrast of at least 4.5 in the %s theme',
  (scheme) => {
    const colors = PALETTES[scheme];

    const failingPairs = TEXT_AND_FILL_PAIRS.filter(
      ([text, fill]) => calculateContrast(colors[text], colors[fill]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
