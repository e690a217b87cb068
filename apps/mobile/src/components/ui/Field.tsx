import { tva } from '@gluestack-ui/nativewind-utils/tva';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

export const getInputClasses = tva({
  base: 'min-h-12 rounded border border-border-input bg-surface-inset px-3 py-2',
  variants: {
    // No line height: iOS misaligns the text of a TextInput that has one.
    isTextInput: { true: 'font-normal text-[16px] text-foreground focus:border-primary' },
    isMultiline: { true: 'max-h-48 min-h-28 py-3' },
    isInvalid: { true: 'border-error' },
  },
  // NativeWind turns a View with a `focus:` class into a Pressable, which takes its parent's presses.
  compoundVariants: [{ isTextInput: true, isInvalid: true, class: 'focus:border-error' }],
});

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Adds "Optional" after the label. */
  optional?: boolean;
  className?: string;
}

interface FieldLayoutProps extends Partial<FieldProps> {
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above an input, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  optional,
  counter,
  className,
  children,
}: FieldLayoutProps) {
  const { t } = useTranslation();
  return (
    <View className={className}>
      {label !== undefined && (
        <View className="mb-1.5 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="foreground-secondary">
              {t('common.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      <View className="flex-row gap-3">
        <View className="flex-1">
          {error !== undefined && (
            <Text role="alert" aria-live="polite" variant="label" color="error" className="mt-1.5">
              {error}
            </Text>
          )}
          {error === undefined && hint !== undefined && (
            <Text variant="caption" color="foreground-secondary" className="mt-1.5">
              {hint}
            </Text>
          )}
        </View>
        {counter}
      </View>
    </View>
  );
}
