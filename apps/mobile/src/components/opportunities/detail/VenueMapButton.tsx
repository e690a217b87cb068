import type { Opportunity } from '@lucarne/contracts';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useDevice } from '@/device/DeviceContext';
import { useCities } from '@/hooks/useCities';

import { VenueMap } from '../VenueMap';

/** Renders nothing without a pin, since the map would add nothing to the name of the city. */
export function VenueMapButton({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const { map } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const { geo, hasMapPin, country } = opportunity;
  const { cities } = useCities(isOpen ? country : null);
  if (!map.isAvailable || !hasMapPin || geo === null) return null;

  return (
    <>
      <IconButton
        outlined
        icon={MapPinned}
        color="primary"
        label={t('opportunities.detail.viewMap')}
        onPress={() => setIsOpen(true)}
      />
      <FullScreenModal
        visible={isOpen}
        title={t('opportunities.map.label')}
        onClose={() => setIsOpen(false)}
      >
        <Screen>
          <VenueMap cities={cities} initialCenter={geo} pin={geo} />
        </Screen>
      </FullScreenModal>
    </>
  );
}
