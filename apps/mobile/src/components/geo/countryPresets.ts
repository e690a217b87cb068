import { AFRICA_COUNTRY_CODES, EUROPE_COUNTRY_CODES } from '@lucarne/geo';
import difference from 'lodash/difference';
import union from 'lodash/union';

export const COUNTRY_PRESETS = [
  { name: 'europe', codes: EUROPE_COUNTRY_CODES },
  { name: 'africa', codes: AFRICA_COUNTRY_CODES },
] as const;

type CountryPreset = (typeof COUNTRY_PRESETS)[number];

export function isPresetSelected(preset: CountryPreset, selectedCodes: readonly string[]): boolean {
  return preset.codes.every((code) => selectedCodes.includes(code));
}

export function togglePreset(preset: CountryPreset, selectedCodes: readonly string[]): string[] {
  return isPresetSelected(preset, selectedCodes)
    ? difference(selectedCodes, preset.codes)
    : union(selectedCodes, preset.codes);
}
