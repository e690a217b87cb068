import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';

interface FieldGroupProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  children: ReactNode;
}

export function FieldGroup({ children, ...sectionProps }: FieldGroupProps) {
  return (
    <View className="-mx-4 border-t border-border px-4 pt-5">
      <Section {...sectionProps}>
        <View className="gap-5">{children}</View>
      </Section>
    </View>
  );
}
