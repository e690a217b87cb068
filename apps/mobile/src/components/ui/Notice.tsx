import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export type NoticeTone = keyof typeof TONE_ICONS;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: LucideIcon;
  action?: Action;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  className = '',
}: NoticeProps) {
  const { color, boxClasses } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-2.5 border p-3 ${boxClasses} ${className}`}
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text>{message}</Text>
        {action && (
          <Button variant="secondary" className="mt-2 min-h-11 max-w-full self-start" {...action} />
        )}
      </View>
    </View>
  );
}
