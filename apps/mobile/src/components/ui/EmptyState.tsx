import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  const { color, boxClasses } = TONES[tone];
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center px-4 py-10">
      <View className={`mb-2 h-16 w-16 items-center justify-center border ${boxClasses}`}>
        <Icon icon={icon} color={color} size={28} />
      </View>
      <Text role="heading" variant="subtitle" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="foreground-secondary" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3 min-w-40 max-w-full" {...action} />}
      {secondaryAction && <Button variant="tertiary" className="max-w-full" {...secondaryAction} />}
      {children}
    </View>
  );
}
