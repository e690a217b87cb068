import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

/** A draft can have a null `date`. */
export function DateTile({ date }: { date: string | null }) {
  const { formatDate } = useFormatters();

  return (
    <View className="min-h-12 min-w-12 items-center justify-center self-start border border-border bg-surface-inset px-1 py-0.5">
      {date === null ? (
        <Icon icon={CalendarDays} />
      ) : (
        <>
          <Text variant="subtitle" className="font-bold">
            {formatDate(date, 'day')}
          </Text>
          <Text variant="label" color="primary" className="-mt-1 font-semibold uppercase">
            {formatDate(date, 'month')}
          </Text>
        </>
      )}
    </View>
  );
}
