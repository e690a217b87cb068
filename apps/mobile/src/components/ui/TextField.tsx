import { View } from 'react-native';

import { Field, getInputClasses, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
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
          accessibilityHint={error ?? hint}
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
