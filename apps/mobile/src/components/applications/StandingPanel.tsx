import { type Application, getApplicationStanding } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';

import { STATUS_STYLES } from './statusStyles';

/** Tells the player where the application stands and what comes next. */
export function StandingPanel({ application }: { application: Application }) {
  const { t } = useTranslation();
  const standing = getApplicationStanding(application);
  const { tone, icon } = STATUS_STYLES[standing];
  const { color, boxClasses } = TONES[tone];
  const reason = application.opportunity.cancellationReason;

  return (
    <View aria-live="polite" className={`gap-2 border p-4 ${boxClasses}`}>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} color={color} size={26} />
        <Text role="heading" variant="name" color={color} className="flex-1">
          {t(`applications.standings.${standing}`)}
        </Text>
      </View>
      <Text>{t(`applications.explanations.${standing}`)}</Text>
      {standing === 'cancelled' && reason !== null && (
        <Text selectable className="font-medium">
          {t('applications.cancellationReason', { reason })}
        </Text>
      )}
    </View>
  );
}
