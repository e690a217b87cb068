import { getCountryName, searchCountries } from '@lucarne/geo';
import { getLocales } from 'expo-localization';
import sortBy from 'lodash/sortBy';
import Globe from 'lucide-react-native/icons/globe';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n/useLanguage';

import { Flag } from './Flag';
import { PickerList } from './PickerList';
import { PickerRow } from './PickerRow';

interface CountryListProps {
  multiple?: boolean;
  selectedCodes: readonly string[];
  toolbar?: ReactNode;
  footer?: ReactNode;
  onPressCountry: (code: string) => void;
}

function sortByRelevance(codes: string[], selectedCodes: readonly string[]): string[] {
  const deviceCountry = getLocales()[0].regionCode;
  return sortBy(codes, [(code) => code !== deviceCountry, (code) => !selectedCodes.includes(code)]);
}

/** Lists the phone's region, the initial selection, then every other country alphabetically. */
export function CountryList({
  multiple = false,
  selectedCodes,
  toolbar,
  footer,
  onPressCountry,
}: CountryListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  // Fixed at mount, so that a row does not move when it is toggled.
  const [initialCodes] = useState(selectedCodes);

  const searchCodes = useCallback(
    (query: string) => {
      const codes = searchCountries(query, language);
      return query.trim() === '' ? sortByRelevance(codes, initialCodes) : codes;
    },
    [language, initialCodes],
  );

  return (
    <PickerList
      searchLabel={t('geo.searchCountry')}
      autoFocus={!multiple}
      searchItems={searchCodes}
      renderRow={(code) => (
        <PickerRow
          role={multiple ? 'checkbox' : 'radio'}
          title={getCountryName(code, language)}
          leading={<Flag decorative country={code} size={24} />}
          selected={selectedCodes.includes(code)}
          onPress={() => onPressCountry(code)}
        />
      )}
      noMatchState={{
        icon: Globe,
        title: t('geo.noCountry.title'),
        message: t('geo.noCountry.message'),
      }}
      toolbar={toolbar}
      footer={footer}
    />
  );
}
