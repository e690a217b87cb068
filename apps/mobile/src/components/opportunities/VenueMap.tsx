import { type City, type Coordinates, getCityName, selectSpacedCities } from '@lucarne/geo';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';
import type { MapViewProps } from '@/device/types/map';
import { useLanguage } from '@/i18n/useLanguage';

// At the initial zoom, the radius covers the view and the spacing is about the width of a label.
const LABEL_LIMITS = { radiusKm: 160, spacingKm: 45 };

interface VenueMapProps extends Pick<MapViewProps, 'initialCenter' | 'pin' | 'onPinChange'> {
  /** The most populous first, which gives them priority as labels. */
  cities: readonly City[];
}

/** Render it only when `map.isAvailable`. */
export function VenueMap({ cities, ...mapProps }: VenueMapProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { map } = useDevice();
  const [center, setCenter] = useState<Coordinates>(mapProps.initialCenter);
  const labelledCities = useMemo(
    () => selectSpacedCities(cities, center, LABEL_LIMITS),
    [cities, center],
  );

  return (
    <map.View
      {...mapProps}
      accessibilityLabel={t('opportunities.map.label')}
      towns={labelledCities.map((city) => ({ ...city, name: getCityName(city, language) }))}
      onCenterChange={setCenter}
    />
  );
}
