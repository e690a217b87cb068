import type { InboxNotification } from '@lucarne/contracts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_STYLES } from '@/components/applications/statusStyles';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { formatNotification } from '@/services/notifications/notificationText';

import { NOTIFICATION_VIEWS } from './notificationViews';

interface NotificationRowProps {
  notification: InboxNotification;
  onPress: (notification: InboxNotification) => void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { type, status, isRead, opportunityTitle, senderRole, isSenderVerified, createdAt } =
    notification;
  const { tone, icon } =
    type === 'application_status_changed' && status
      ? STATUS_STYLES[status]
      : NOTIFICATION_VIEWS[type];
  const { color, boxClasses } = TONES[isRead ? 'neutral' : tone];

  return (
    <Card className="flex-row p-3" onPress={() => onPress(notification)}>
      <View className={`h-10 w-10 items-center justify-center border ${boxClasses}`}>
        <Icon icon={icon} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant={isRead ? 'body' : 'strong'}>{formatNotification(notification, t)}</Text>
        {senderRole && senderRole !== 'player' && (
          <VerificationLabel userRole={senderRole} isVerified={Boolean(isSenderVerified)} />
        )}
        {opportunityTitle !== null && (
          <Text color="foreground-secondary" numberOfLines={2}>
            {opportunityTitle}
          </Text>
        )}
        <Text variant="caption" color="foreground-secondary">
          {formatRelativeTime(createdAt)}
        </Text>
      </View>
      {!isRead && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          className="mt-1.5 h-2.5 w-2.5 bg-primary"
        />
      )}
    </Card>
  );
});
