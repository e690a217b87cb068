import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Field } from './Field';
import { Icon } from './Icon';
import { RowText } from './RowText';

/** The box alone, for a row that has the checkbox role itself. */
export function CheckboxIndicator({ checked }: { checked: boolean }) {
  const stateClasses = checked
    ? 'border-primary bg-primary'
    : 'border-border-input bg-surface-inset';
  return (
    <View className={`h-[22px] w-[22px] items-center justify-center border ${stateClasses}`}>
      {checked && <Icon icon={Check} color="background" size={16} />}
    </View>
  );
}

export interface ToggleProps {
  label: string;
  description?: string;
  error?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, description, error, value, disabled, onChange }: ToggleProps) {
  return (
    <Field error={error}>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={description}
        disabled={disabled}
        className={`min-h-11 flex-row items-center gap-3 py-2 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
        onPress={() => onChange(!value)}
      >
        <CheckboxIndicator checked={value} />
        <RowText title={label} description={description} />
      </Pressable>
    </Field>
  );
}
