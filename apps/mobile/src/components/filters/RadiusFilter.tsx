import { RADIUS_OPTIONS_KM } from '@lucarne/contracts';
import type { TFunction } from 'i18next';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useDevice } from '@/device/DeviceContext';

import { useFilterForm } from './filterForm';
import type { SearchOrigin } from './useSearchOrigin';

function getOriginHint(origin: SearchOrigin, t: TFunction): string {
  if (origin.isDenied) return t('filters.radius.deniedHint');
  if (origin.isLoading) return t('filters.radius.loadingHint');
  if (origin.permission === 'undetermined') return t('filters.radius.permissionHint');
  if (origin.devicePosition !== null) return t('filters.radius.deviceHint');
  return t('filters.radius.cityHint', { city: origin.cityName });
}

/** Asks for the location permission when a radius is first selected. */
export function RadiusFilter({ origin }: { origin: SearchOrigin }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { control } = useFilterForm();
  const { field } = useController({ control, name: 'radiusKm' });
  const isBlocked = origin.permission === 'blocked';

  async function selectRadius(radiusKm: number) {
    const isGranted =
      origin.permission === 'granted' || (await origin.requestPermission()) === 'granted';
    if (isGranted) field.onChange(radiusKm);
  }

  return (
    <View>
      <ChipGroup<number>
        label={t('filters.radius.label')}
        hint={getOriginHint(origin, t)}
        options={RADIUS_OPTIONS_KM.map((value) => ({
          value,
          label: t('common.units.kilometres', { value }),
        }))}
        value={Number(field.value)}
        disabled={origin.isDenied}
        onChange={selectRadius}
        onClear={() => field.onChange(null)}
      />
      {origin.isDenied && (
        <Button
          variant="tertiary"
          label={t(isBlocked ? 'common.actions.openSettings' : 'filters.radius.allowLocation')}
          className="-ml-2 min-h-11 self-start"
          onPress={() => (isBlocked ? links.openSystemSettings() : origin.requestPermission())}
        />
      )}
    </View>
  );
}
