import type { OpportunitySummary } from '@lucarne/contracts';
import dayjs from 'dayjs';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

const WARNING_DAY_COUNT = 3;

export function DeadlineLabel({ opportunity }: { opportunity: OpportunitySummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { deadline, isDeadlinePassed, application } = opportunity;
  if (deadline === null) return null;

  const isNear = !isDeadlinePassed && dayjs(deadline).diff(dayjs(), 'day') < WARNING_DAY_COUNT;
  const color = isNear && application === null ? 'warning' : 'foreground-secondary';

  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon icon={Hourglass} color={color} size={14} />
      <Text variant="label" color={color} className="shrink">
        {isDeadlinePassed
          ? t('opportunities.card.deadlinePassed')
          : t('opportunities.card.applyBy', { date: formatDate(deadline, 'short') })}
      </Text>
    </View>
  );
}
