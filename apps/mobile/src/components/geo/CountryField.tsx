import { getCountryName } from '@lucarne/geo';
import { useState } from 'react';

import type { FieldProps } from '@/components/ui/Field';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { SelectField } from '@/components/ui/SelectField';
import { useLanguage } from '@/i18n/useLanguage';

import { CountryList } from './CountryList';
import { Flag } from './Flag';

export interface CountryFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  /** Receives null when an `optional` field is cleared. */
  onChange: (code: string | null) => void;
}

export function CountryField({ value, onChange, ...fieldProps }: CountryFieldProps) {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectCountry(code: string) {
    setIsOpen(false);
    if (code !== value) onChange(code);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={value && getCountryName(value, language)}
        leading={value ? <Flag decorative country={value} size={22} /> : null}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.optional ? () => onChange(null) : undefined}
      />
      <FullScreenModal visible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <CountryList selectedCodes={value ? [value] : []} onPressCountry={selectCountry} />
      </FullScreenModal>
    </>
  );
}
