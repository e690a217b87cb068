import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptySlotProps extends Action {
  description?: string;
  className?: string;
}

/** A dashed button in the position of content that the user has not added yet. */
export function EmptySlot({
  label,
  description,
  icon = Plus,
  className = '',
  onPress,
}: EmptySlotProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      className={`min-h-24 items-center justify-center gap-1 border border-dashed border-border-input p-4 active:bg-foreground/10 ${className}`}
      onPress={onPress}
    >
      <Icon icon={icon} color="primary" size={24} />
      <Text variant="button" color="primary" className="text-center">
        {label}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="foreground-secondary" className="text-center">
          {description}
        </Text>
      )}
    </Pressable>
  );
}
