import { type Coordinates, findNearestCity, getCityName, getCountryName } from '@lucarne/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useCities } from '@/hooks/useCities';
import { useLanguage } from '@/i18n/useLanguage';

import { VenueMap } from '../VenueMap';

const MAX_CITY_DISTANCE_KM = 50;

interface PinPickerProps {
  country: string;
  cityId: number | null;
  initialPin: Coordinates | null;
  onConfirm: (pin: Coordinates, cityId: number) => void;
}

export function PinPicker({ country, cityId, initialPin, onConfirm }: PinPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cities, isLoading, isError, reloadCities } = useCities(country);
  const [pin, setPin] = useState(initialPin);
  const selectedCity = cities.find(({ id }) => id === cityId);
  const initialCenter = initialPin ?? selectedCity ?? cities[0];
  const nearestCity = pin && findNearestCity(cities, pin, MAX_CITY_DISTANCE_KM);
  const replacedCity = nearestCity && nearestCity.id !== cityId ? selectedCity : undefined;
  // A ground in a suburb can stay listed under its city.
  const keptCity =
    pin && replacedCity && findNearestCity([replacedCity], pin, MAX_CITY_DISTANCE_KM);

  if (isLoading) return <Spinner className="flex-1" />;
  if (isError || !initialCenter)
    return <ErrorState message={t('geo.loadError')} onRetry={reloadCities} />;

  function describePin(): string {
    const countryName = getCountryName(country, language);
    if (pin === null) return t('opportunities.map.hint');
    if (nearestCity === null) return t('opportunities.map.noTown', { country: countryName });
    const town = getCityName(nearestCity, language);
    if (replacedCity) {
      return t('opportunities.map.cityChange', { town, city: getCityName(replacedCity, language) });
    }
    return t('opportunities.map.nearestTown', { town, country: countryName });
  }

  const footer = (
    <>
      <Text aria-live="polite" color={pin && !nearestCity ? 'error' : 'foreground'}>
        {describePin()}
      </Text>
      <Button
        label={t('opportunities.map.confirm')}
        disabled={nearestCity === null}
        onPress={() => pin && nearestCity && onConfirm(pin, nearestCity.id)}
      />
      {keptCity && (
        <Button
          variant="secondary"
          label={t('opportunities.map.keepCity', { city: getCityName(keptCity, language) })}
          onPress={() => onConfirm(pin, keptCity.id)}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <VenueMap cities={cities} initialCenter={initialCenter} pin={pin} onPinChange={setPin} />
    </Screen>
  );
}
