import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/theme/ThemeProvider';

import { Field, getInputClasses, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** A short suffix, such as "cm". */
  unit?: string;
}

function CharacterCounter({ length, limit }: { length: number; limit: number }) {
  return (
    <Text
      variant="caption"
      color={length > limit ? 'error' : 'foreground-secondary'}
      className="mt-1.5"
    >
      {`${length}/${limit}`}
    </Text>
  );
}

export function TextField({
  label,
  hint,
  error,
  optional,
  className,
  characterLimit,
  unit,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const isInvalid = error !== undefined;
  const counter = characterLimit !== undefined && (
    <CharacterCounter length={inputProps.value?.length ?? 0} limit={characterLimit} />
  );

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      optional={optional}
      counter={counter}
      className={className}
    >
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors['foreground-secondary']}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={getInputClasses({
            isTextInput: true,
            isMultiline: inputProps.multiline,
            isInvalid,
            class: unit && 'pr-12',
          })}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="foreground-secondary" className="pointer-events-none absolute right-3">
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}
