import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FullScreenModal } from '@/components/ui/FullScreenModal';

import { CountryList } from './CountryList';
import { COUNTRY_PRESETS, isPresetSelected, togglePreset } from './countryPresets';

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
  const selectedCount = value.length;

  const presetChips = (
    <View className="flex-row gap-2">
      {COUNTRY_PRESETS.map((preset) => (
        <Chip
          key={preset.name}
          role="checkbox"
          label={t(`geo.presets.${preset.name}`)}
          selected={isPresetSelected(preset, value)}
          className="flex-1"
          onPress={() => onChange(togglePreset(preset, value))}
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
