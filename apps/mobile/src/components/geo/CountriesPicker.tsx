import { type Continent, CONTINENTS, includesContinent } from '@lucarne/contracts';
import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { useLanguage } from '@/i18n/useLanguage';

import { CountryList } from './CountryList';

interface CountriesPickerProps {
  visible: boolean;
  title: string;
  value: readonly string[];
  /** Called for every toggle, so closing the picker never loses a selection. */
  onChange: (codes: string[]) => void;
  onClose: () => void;
}

/** The modal of `CountriesField`, which a filter chip can also open. */
export function CountriesPicker({
  visible,
  title,
  value,
  onChange,
  onClose,
}: CountriesPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const selectedCount = value.length;

  function toggleContinent(continent: Continent) {
    const isSelected = includesContinent(value, continent);
    onChange(isSelected ? difference(value, continent.codes) : union(value, continent.codes));
  }

  const presetChips = (
    <View className="flex-row gap-2">
      {CONTINENTS.map((continent) => (
        <Chip
          key={continent.names.en}
          role="checkbox"
          label={continent.names[language]}
          selected={includesContinent(value, continent)}
          className="flex-1"
          onPress={() => toggleContinent(continent)}
        />
      ))}
    </View>
  );

  const actions = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        label={t('common.actions.clear')}
        disabled={selectedCount === 0}
        onPress={() => onChange([])}
      />
      <Button
        label={
          selectedCount > 0 ? t('geo.doneWithCount', { selectedCount }) : t('common.actions.done')
        }
        className="flex-1"
        onPress={() => onClose()}
      />
    </View>
  );

  return (
    <FullScreenModal visible={visible} title={title} onClose={onClose}>
      <CountryList
        multiple
        selectedCodes={value}
        toolbar={presetChips}
        footer={actions}
        onPressCountry={(code) => onChange(xor(value, [code]))}
      />
    </FullScreenModal>
  );
}
