import { formatCountries } from '@lucarne/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { useLanguage } from '@/i18n/useLanguage';

import { CountriesPicker } from './CountriesPicker';
import { Flag } from './Flag';

const MAX_FLAG_COUNT = 3;

interface CountriesFieldProps extends FieldProps {
  value: readonly string[];
  /** Defaults to "All countries", the meaning of an empty filter. */
  placeholder?: string;
  onChange: (codes: string[]) => void;
}

export function CountriesField({
  value,
  placeholder,
  onChange,
  ...fieldProps
}: CountriesFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  const flags = value.length > 0 && value.length <= MAX_FLAG_COUNT && (
    <View className="flex-row gap-1">
      {value.map((code) => (
        <Flag key={code} decorative country={code} />
      ))}
    </View>
  );

  return (
    <>
      <SelectField
        {...fieldProps}
        value={formatCountries(value, language)}
        placeholder={placeholder ?? t('geo.allCountries')}
        leading={flags}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      <CountriesPicker
        visible={isOpen}
        title={fieldProps.label}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
