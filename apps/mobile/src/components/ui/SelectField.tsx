import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Field, getInputClasses, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SelectBoxProps extends FieldProps {
  /** The displayed text of the selection. */
  value: string | null | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: LucideIcon;
  /** Replaces `icon` with a clear button while there is a value. */
  onClear?: () => void;
}

/** The closed state of a picker. `renderTrigger` wraps the box in the control that opens it. */
export function SelectBox({
  value,
  placeholder,
  leading,
  icon = ChevronDown,
  onClear,
  renderTrigger,
  ...fieldProps
}: SelectBoxProps & { renderTrigger: (box: ReactNode) => ReactNode }) {
  const { t } = useTranslation();
  const isClearable = Boolean(value) && onClear !== undefined;

  return (
    <Field {...fieldProps}>
      <View className="justify-center">
        {renderTrigger(
          <View
            className={getInputClasses({
              isInvalid: fieldProps.error !== undefined,
              class: 'flex-row items-center gap-2.5',
            })}
          >
            {leading}
            <Text
              variant="input"
              color={value ? 'foreground' : 'foreground-secondary'}
              numberOfLines={2}
              className="flex-1"
            >
              {value || (placeholder ?? t('common.actions.select'))}
            </Text>
            <View className="w-5">{!isClearable && <Icon icon={icon} />}</View>
          </View>,
        )}
        {isClearable && (
          <IconButton
            icon={X}
            label={t('common.actions.clearField', { label: fieldProps.label })}
            color="foreground-secondary"
            className="absolute right-0.5"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

interface SelectFieldProps extends SelectBoxProps {
  disabled?: boolean;
  onPress: () => void;
}

export function SelectField({ disabled, onPress, ...boxProps }: SelectFieldProps) {
  const { t } = useTranslation();
  const { label, value, error, hint } = boxProps;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <SelectBox
      {...boxProps}
      renderTrigger={(box) => (
        <Pressable
          role="button"
          aria-label={value ? t('common.labelWithValue', { label, value }) : label}
          accessibilityHint={error ?? hint}
          disabled={disabled}
          className={`active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
          onPress={openPicker}
        >
          {box}
        </Pressable>
      )}
    />
  );
}
