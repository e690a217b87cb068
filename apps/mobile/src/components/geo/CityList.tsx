import { getCityName, getCountryName, searchCities, type City } from '@lucarne/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useCities } from '@/hooks/useCities';
import { useLanguage } from '@/i18n/useLanguage';

import { PickerList } from './PickerList';
import { PickerRow } from './PickerRow';

interface CityListProps {
  country: string;
  selectedId: number | undefined;
  onPressCity: (city: City) => void;
}

export function CityList({ country, selectedId, onPressCity }: CityListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cities, isLoading, isError, reloadCities } = useCities(country);
  const searchItems = useCallback((query: string) => searchCities(cities, query), [cities]);

  function renderPlaceholder() {
    if (isLoading) return <Spinner className="mt-8" />;
    if (isError) return <ErrorState message={t('geo.loadError')} onRetry={reloadCities} />;
    return undefined;
  }

  return (
    <PickerList
      autoFocus
      searchLabel={t('geo.searchCity')}
      searchItems={searchItems}
      renderRow={(city) => (
        <PickerRow
          role="radio"
          title={getCityName(city, language)}
          description={city.region ?? undefined}
          selected={city.id === selectedId}
          onPress={() => onPressCity(city)}
        />
      )}
      noMatchState={{
        icon: MapPin,
        title: t('geo.noCity.title'),
        message: t('geo.noCity.message', { country: getCountryName(country, language) }),
      }}
      placeholder={renderPlaceholder()}
      listFooter={
        <Text variant="caption" color="foreground-secondary" className="p-4">
          {t('geo.moreCities')}
        </Text>
      }
    />
  );
}
