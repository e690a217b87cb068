import { formatCountries, PROFESSIONAL_ROLES } from '@lucarne/contracts';
import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DebouncedSearchField } from '@/components/filters/DebouncedSearchField';
import { CountriesPicker } from '@/components/geo/CountriesPicker';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useLanguage } from '@/i18n/useLanguage';
import type { DirectoryFilters } from '@/services/network/professionalsApi';

interface DirectoryFilterBarProps {
  filters: DirectoryFilters;
  onChange: (changes: Partial<DirectoryFilters>) => void;
}

export function DirectoryFilterBar({ filters, onChange }: DirectoryFilterBarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="gap-2 border-b border-border bg-header py-2">
      <DebouncedSearchField
        label={t('network.directory.search')}
        value={filters.displayName}
        className="mx-4"
        onChange={(displayName) => onChange({ displayName })}
      />
      <ChipRow>
        <Chip
          label={formatCountries(filters.country, language) || t('geo.allCountries')}
          selected={filters.country.length > 0}
          trailingIcon={ChevronDown}
          onPress={() => setIsPickerOpen(true)}
        />
        <Chip
          role="checkbox"
          label={t('verification.directoryFilter')}
          selected={filters.isVerified}
          icon={filters.isVerified && Check}
          onPress={() => onChange({ isVerified: filters.isVerified ? undefined : true })}
        />
        {PROFESSIONAL_ROLES.map((role) => (
          <Chip
            key={role}
            role="checkbox"
            label={t(`network.directory.roles.${role}`)}
            selected={filters.role.includes(role)}
            icon={filters.role.includes(role) ? Check : undefined}
            onPress={() => onChange({ role: xor(filters.role, [role]) })}
          />
        ))}
      </ChipRow>
      <CountriesPicker
        visible={isPickerOpen}
        title={t('geo.countries')}
        value={filters.country}
        onChange={(country) => onChange({ country })}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
