import { Pressable, Switch, View } from 'react-native';

import { useThemeColors } from '@/theme/ThemeProvider';

import type { ToggleProps } from './Checkbox';
import { Field } from './Field';
import { RowText } from './RowText';

export function SwitchRow({ label, description, error, value, disabled, onChange }: ToggleProps) {
  const colors = useThemeColors();
  return (
    <Field error={error}>
      <View className="flex-row items-center">
        {/* Extends the touch target; screen readers and keyboards operate the switch itself. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          className="min-h-12 flex-1 flex-row items-center py-2 pr-3 active:opacity-60"
          onPress={() => onChange(!value)}
        >
          <RowText title={label} description={description} />
        </Pressable>
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          trackColor={{ false: colors['border-input'], true: colors.primary }}
          ios_backgroundColor={colors['border-input']}
          thumbColor="white"
          onValueChange={onChange}
        />
      </View>
    </Field>
  );
}
