import type { Opportunity } from '@lucarne/contracts';
import type { Coordinates } from '@lucarne/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { FormLocationField } from '@/components/geo/FormLocationField';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { SelectField } from '@/components/ui/SelectField';
import { useDevice } from '@/device/DeviceContext';

import { FieldGroup } from './FieldGroup';
import type { OpportunityForm } from './opportunityForm';
import { PinPicker } from './PinPicker';

interface VenueFieldsProps {
  form: OpportunityForm;
  initialLocation: Pick<Opportunity, 'country' | 'city' | 'cityId'>;
}

function PinField({ form, country }: { form: OpportunityForm; country: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [geo, cityId] = useWatch({ control: form.control, name: ['geo', 'cityId'] });

  function savePin(pin: Coordinates, pinCityId: number) {
    form.setValue('geo', pin, { shouldDirty: true });
    form.setValue('cityId', pinCityId, { shouldDirty: true, shouldValidate: true });
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        optional
        label={t('opportunities.fields.geo')}
        value={geo && t('opportunities.map.pinPlaced')}
        placeholder={t('opportunities.map.placePin')}
        icon={MapPinned}
        onPress={() => setIsOpen(true)}
        onClear={() => form.setValue('geo', null, { shouldDirty: true })}
      />
      <FullScreenModal
        visible={isOpen}
        title={t('opportunities.fields.geo')}
        onClose={() => setIsOpen(false)}
      >
        <PinPicker
          country={country}
          cityId={cityId ? Number(cityId) : null}
          initialPin={geo ?? null}
          onConfirm={savePin}
        />
      </FullScreenModal>
    </>
  );
}

/** A pin can select its nearest city, and selecting another city removes the pin. */
export function VenueFields({ form, initialLocation }: VenueFieldsProps) {
  const { t } = useTranslation();
  const { map } = useDevice();
  const country = useWatch({ control: form.control, name: 'country' }) ?? initialLocation.country;

  return (
    <FieldGroup icon={MapPin} title={t('opportunities.editor.venue')}>
      <FormLocationField
        control={form.control}
        name="cityId"
        initialLocation={initialLocation}
        onCountryChange={(code) => form.setValue('country', code, { shouldDirty: true })}
        onCityChange={() => form.setValue('geo', null, { shouldDirty: true })}
      />
      {map.isAvailable && country !== null && <PinField form={form} country={country} />}
      <FormTextField
        optional
        control={form.control}
        name="venueAddress"
        label={t('opportunities.fields.venueAddress')}
      />
    </FieldGroup>
  );
}
