import { getCityName, type City } from '@lucarne/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { SelectField } from '@/components/ui/SelectField';
import { useLanguage } from '@/i18n/useLanguage';

import { CityList } from './CityList';

/** `name` is in the app's language. */
export type SelectedCity = Pick<City, 'id' | 'name' | 'country' | 'lat' | 'lng' | 'timeZone'>;

interface CityFieldProps extends FieldProps {
  /** The field is disabled without a country. */
  country: string | null | undefined;
  value: Pick<SelectedCity, 'id' | 'name'> | null | undefined;
  placeholder?: string;
  /** Receives null when an `optional` field is cleared. */
  onChange: (city: SelectedCity | null) => void;
}

/** Reads the cities of `country` only once the picker opens. */
export function CityField({
  country,
  value,
  placeholder,
  onChange,
  ...fieldProps
}: CityFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectCity(city: City) {
    setIsOpen(false);
    if (city.id === value?.id) return;
    const { id, lat, lng, timeZone } = city;
    onChange({ id, name: getCityName(city, language), country: city.country, lat, lng, timeZone });
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={value?.name}
        placeholder={country ? placeholder : t('geo.countryFirst')}
        disabled={!country}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.optional ? () => onChange(null) : undefined}
      />
      <FullScreenModal visible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        {country ? (
          <CityList country={country} selectedId={value?.id} onPressCity={selectCity} />
        ) : null}
      </FullScreenModal>
    </>
  );
}
