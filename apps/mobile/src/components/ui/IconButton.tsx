import { tva } from '@gluestack-ui/nativewind-utils/tva';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View, type PressableProps } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';

const getIconButtonClasses = tva({
  base: 'h-11 w-11 items-center justify-center active:bg-foreground/10',
  variants: {
    outlined: { true: 'h-12 w-12 border border-border-input' },
    disabled: { true: 'opacity-40' },
  },
});

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. A non-zero `count` is appended in parentheses. */
  label: string;
  count?: number;
  color?: ColorName;
  outlined?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  count = 0,
  color = 'foreground',
  outlined = false,
  disabled = false,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label} (${count})` : label}
      disabled={disabled}
      className={getIconButtonClasses({ outlined, disabled, class: className })}
      {...props}
    >
      <Icon icon={icon} color={color} size={22} />
      <View className={outlined ? 'absolute -right-1.5 -top-1.5' : 'absolute right-0.5 top-0.5'}>
        <CountBadge count={count} />
      </View>
    </Pressable>
  );
}
