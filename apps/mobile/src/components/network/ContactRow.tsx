import type { Connection } from '@lucarne/contracts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxLabel } from '@/components/outbox/OutboxStatus';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { messageWrite } from '@/services/messages/messageWrite';
import { useAppSelector } from '@/store/hooks';

import { UserOverview } from './UserOverview';

export const ContactRow = memo(function ContactRow({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const navigation = useAppNavigation();
  const { id: connectionId, otherUser, lastMessage, hasUnreadMessages } = connection;
  const unsentStatus = useAppSelector(
    (state) =>
      messageWrite.selectEntries(state).find(({ payload }) => payload.connectionId === connectionId)
        ?.status,
  );

  function formatPreview(): string {
    if (lastMessage === null) return t('network.thread.emptyTitle');
    const { senderId, body } = lastMessage;
    return senderId === otherUser.id ? body : t('network.contact.ownMessage', { body });
  }

  return (
    <Card
      className="flex-row p-3"
      onPress={() => navigation.navigate('MessageThread', { connectionId })}
    >
      <UserOverview user={otherUser}>
        <Text
          variant={hasUnreadMessages ? 'strong' : 'body'}
          color={lastMessage ? 'foreground' : 'foreground-secondary'}
          numberOfLines={2}
          className="mt-1"
        >
          {formatPreview()}
        </Text>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="caption" color="foreground-secondary" className="shrink">
            {formatRelativeTime(connection.updatedAt)}
          </Text>
          {hasUnreadMessages && <StatusChip tone="success" label={t('network.contact.unread')} />}
        </View>
        <OutboxLabel status={unsentStatus} />
      </UserOverview>
    </Card>
  );
});
