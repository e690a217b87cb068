import { type City, getCityName } from '@lucarne/geo';
import unionBy from 'lodash/unionBy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CityList } from '@/components/geo/CityList';
import { CountryField } from '@/components/geo/CountryField';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { SelectField } from '@/components/ui/SelectField';
import { useAccount } from '@/context/AccountContext';
import { useLanguage } from '@/i18n/useLanguage';

import { useFilterForm } from './filterForm';
import { RemovableChip } from './RemovableChip';

export function CityFilter() {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const { control, getValues } = useFilterForm();
  const { value: cities, onChange } = useController({ control, name: 'city' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const [country, setCountry] = useState(account.country);

  function openPicker() {
    const filterCountries = getValues('country');
    if (!filterCountries.includes(country)) setCountry(filterCountries[0] ?? country);
    setIsOpen(true);
  }

  function addCity(city: City) {
    onChange(unionBy(cities, [{ id: city.id, name: getCityName(city, language) }], 'id'));
    setIsOpen(false);
  }

  return (
    <View>
      <SelectField
        label={t('geo.city')}
        value={null}
        placeholder={t('filters.addCity')}
        icon={Plus}
        onPress={openPicker}
      />
      {cities.length > 0 && (
        <View className="mt-2 flex-row flex-wrap gap-2">
          {cities.map(({ id, name }) => (
            <RemovableChip
              key={id}
              label={name}
              onRemove={() => onChange(cities.filter((city) => city.id !== id))}
            />
          ))}
        </View>
      )}
      <FullScreenModal
        visible={isOpen}
        title={t('filters.addCity')}
        onClose={() => setIsOpen(false)}
      >
        <CountryField
          label={t('geo.country')}
          value={country}
          className="px-4 pt-3"
          onChange={(code) => setCountry(code ?? country)}
        />
        <CityList country={country} selectedId={undefined} onPressCity={addCity} />
      </FullScreenModal>
    </View>
  );
}
