import { type Application, getDisplayStatus } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';

import { SeenByClubLabel } from './SeenByClubLabel';
import { STATUS_STYLES } from './statusStyles';

/** Tells the player where the application stands and what comes next. */
export function StatusPanel({ application }: { application: Application }) {
  const { t } = useTranslation();
  const displayStatus = getDisplayStatus(application);
  const { tone, icon } = STATUS_STYLES[displayStatus];
  const { color, boxClasses } = TONES[tone];
  const reason = application.opportunity.cancellationReason;

  return (
    <View aria-live="polite" className={`gap-2 border p-4 ${boxClasses}`}>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} color={color} size={26} />
        <Text role="heading" variant="name" color={color} className="flex-1">
          {t(`applications.statuses.${displayStatus}`)}
        </Text>
      </View>
      <Text>{t(`applications.explanations.${displayStatus}`)}</Text>
      <SeenByClubLabel application={application} />
      {displayStatus === 'cancelled' && reason !== null && (
        <Text selectable className="font-medium">
          {t('applications.cancellationReason', { reason })}
        </Text>
      )}
    </View>
  );
}
