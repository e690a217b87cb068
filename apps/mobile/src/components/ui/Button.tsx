import { tva } from '@gluestack-ui/nativewind-utils/tva';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const getButtonClasses = tva({
  base: 'min-h-12 flex-row items-center justify-center gap-2 border px-4 py-2 active:opacity-60',
  variants: {
    variant: {
      primary: 'border-primary bg-primary',
      secondary: 'border-border-input bg-surface',
      tertiary: 'border-transparent px-2',
      destructive: 'border-error bg-surface',
    },
    disabled: { true: 'opacity-40' },
  },
});

const LABEL_COLORS = {
  primary: 'background',
  secondary: 'foreground',
  tertiary: 'primary',
  destructive: 'error',
} as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

/** A button that another component renders, such as the next step of an empty state. */
export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress: () => unknown;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  className,
  ...props
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={getButtonClasses({ variant, disabled, class: className })}
      {...props}
    >
      {busy && <Spinner aria-hidden color={color} />}
      {!busy && icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
