import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { CheckboxIndicator } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';

interface PickerRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  description?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
}

export function PickerRow({
  role,
  title,
  description,
  leading,
  selected,
  onPress,
}: PickerRowProps) {
  return (
    <Pressable
      role={role}
      aria-label={description ? `${title}, ${description}` : title}
      aria-checked={selected}
      className="min-h-[52px] flex-row items-center gap-3 border-b border-border bg-surface px-4 py-2.5 active:bg-foreground/10"
      onPress={onPress}
    >
      {leading}
      <RowText
        title={title}
        description={description}
        color={selected ? 'primary' : 'foreground'}
      />
      {role === 'checkbox' && <CheckboxIndicator checked={selected} />}
      {role === 'radio' && selected && <Icon icon={Check} color="primary" />}
    </Pressable>
  );
}
