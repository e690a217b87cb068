import { getCountryName } from '@lucarne/geo';
import difference from 'lodash/difference';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n/useLanguage';

import { COUNTRY_PRESETS, isPresetSelected } from './countryPresets';

const DEFAULT_MAX_NAME_COUNT = 2;

/** Returns a function that formats codes for a chip, such as "Africa, France +2"; '' for none. */
export function useCountrySummary() {
  const { t } = useTranslation();
  const language = useLanguage();

  return function summarizeCountries(
    codes: readonly string[],
    maxNameCount = DEFAULT_MAX_NAME_COUNT,
  ): string {
    const presets = COUNTRY_PRESETS.filter((preset) => isPresetSelected(preset, codes));
    const otherCodes = difference(codes, ...presets.map((preset) => preset.codes));
    const names = [
      ...presets.map((preset) => t(`geo.presets.${preset.name}`)),
      ...otherCodes.map((code) => getCountryName(code, language)),
    ];
    const summary = names.slice(0, maxNameCount).join(', ');
    const omittedCount = names.length - maxNameCount;
    return omittedCount > 0 ? `${summary}\u00a0+${omittedCount}` : summary;
  };
}
