import type { Connection } from '@lucarne/contracts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

import { RequestAnswerButtons } from './RequestAnswerButtons';
import { useEndConnection } from './useEndConnection';
import { useOpenUserProfile } from './useOpenUserProfile';
import { UserOverview } from './UserOverview';

interface RequestRowProps {
  connection: Connection;
  onAnswer: () => void;
}

export const RequestRow = memo(function RequestRow({ connection, onAnswer }: RequestRowProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { id, otherUser, fromUserId, updatedAt } = connection;
  const openProfile = useOpenUserProfile(otherUser);
  const withdrawRequest = useEndConnection('withdraw');
  const direction = fromUserId === otherUser.id ? 'incoming' : 'outgoing';

  // The key resets the state of the buttons and the menu when the list recycles this row.
  return (
    <Card key={id} className="p-3">
      <View className="flex-row items-start">
        <Pressable
          role="button"
          disabled={!openProfile}
          className="flex-1 flex-row active:opacity-60"
          onPress={openProfile}
        >
          <UserOverview user={otherUser}>
            <Text variant="caption" color="foreground-secondary">
              {t(`network.requestTime.${direction}`, { time: formatRelativeTime(updatedAt) })}
            </Text>
          </UserOverview>
        </Pressable>
        {direction === 'incoming' && (
          <SafetyMenu keepsScreenOpen userId={otherUser.id} displayName={otherUser.displayName} />
        )}
      </View>
      {direction === 'incoming' ? (
        <RequestAnswerButtons connectionId={id} onAnswer={onAnswer} />
      ) : (
        <Button
          variant="secondary"
          label={t('network.withdraw.action')}
          onPress={() => withdrawRequest(id)}
        />
      )}
    </Card>
  );
});
