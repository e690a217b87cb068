import { tva } from '@gluestack-ui/nativewind-utils/tva';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { Pressable, type PressableProps, ScrollView } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const getChipClasses = tva({
  base: 'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 border border-border bg-surface-inset px-3 py-1 active:opacity-60',
  variants: {
    selected: { true: 'border-primary bg-primary-tint' },
    disabled: { true: 'opacity-40' },
  },
});

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  disabled?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  disabled = false,
  icon,
  trailingIcon,
  className,
  ...props
}: ChipProps) {
  const color = selected ? 'primary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      className={getChipClasses({ selected, disabled, class: className })}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text color={color} className="shrink text-center font-medium">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Pressable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
