import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface SectionProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  children: ReactNode;
}

export function Section({ title, description, icon, children }: SectionProps) {
  return (
    <View className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          {icon && <Icon icon={icon} color="primary" size={18} />}
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        {description !== undefined && (
          <Text variant="caption" color="foreground-secondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
