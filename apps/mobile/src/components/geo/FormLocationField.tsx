import { getCityName } from '@lucarne/geo';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField, type ControlledProps } from '@/components/form/FormField';
import { useCities } from '@/hooks/useCities';
import { useLanguage } from '@/i18n/useLanguage';

import { CityField, type SelectedCity } from './CityField';
import { CountryField } from './CountryField';

/** The location fields of an account, a player, a club or an opportunity, as the API returns them. */
interface InitialLocation {
  country: string | null;
  city?: string | null;
  cityId?: number | null;
}

interface LocationFieldProps {
  value: number | null | undefined;
  /** Gives the initial country, and names the initial city without reading the city list. */
  initialLocation?: InitialLocation | null;
  hint?: string;
  error?: string;
  onChange: (cityId: number | null) => void;
  onCountryChange?: (country: string | null) => void;
  /** Receives the city that the user selects, or null when a change of country clears it. */
  onCityChange?: (city: SelectedCity | null) => void;
}

function LocationField({
  value: cityId,
  initialLocation,
  hint,
  error,
  onChange,
  onCountryChange,
  onCityChange,
}: LocationFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedCountry, setSelectedCountry] = useState<string | null>(null);

  const initialCountry = initialLocation?.country ?? null;
  const isInitialCity = Boolean(cityId) && cityId === initialLocation?.cityId;
  const country = isInitialCity ? initialCountry : (selectedCountry ?? initialCountry);

  // The name is derived from the ID, so it is also correct after the form's setValue() or reset().
  const initialCityName = isInitialCity ? initialLocation?.city : null;
  const { cities } = useCities(cityId && !initialCityName ? country : null);
  const city = cities.find(({ id }) => id === cityId);
  const cityName = city ? getCityName(city, language) : initialCityName;

  function changeLocation(nextCountry: string | null, nextCity: SelectedCity | null) {
    setSelectedCountry(nextCountry);
    onChange(nextCity?.id ?? null);
    if (nextCountry !== country) onCountryChange?.(nextCountry);
    onCityChange?.(nextCity);
  }

  return (
    <View className="gap-5">
      <CountryField
        label={t('geo.country')}
        value={country}
        error={country ? undefined : error}
        onChange={(nextCountry) => changeLocation(nextCountry, null)}
      />
      <CityField
        label={t('geo.city')}
        country={country}
        value={cityId && cityName ? { id: cityId, name: cityName } : null}
        hint={hint}
        error={country ? error : undefined}
        onChange={(nextCity) => changeLocation(country, nextCity)}
      />
    </View>
  );
}

/** A country picker and a city picker for one form field, which holds the city's ID. */
export function FormLocationField<Values extends FieldValues>({
  control,
  name,
  ...props
}: ControlledProps<Values, LocationFieldProps>) {
  return (
    <FormField control={control} name={name}>
      {(field) => <LocationField {...props} {...field} />}
    </FormField>
  );
}
