import type { Message } from '@lucarne/contracts';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { OutboxStatus, useDiscardEntry } from '@/components/outbox/OutboxStatus';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/context/AccountContext';
import { useFormatters } from '@/hooks/useFormatters';
import { messageWrite } from '@/services/messages/messageWrite';
import { useAppSelector } from '@/store/hooks';

interface MessageBubbleProps {
  message: Message;
  /** Called for a received message only. */
  onOpenMenu: (messageId: string) => void;
}

const BUBBLE_CLASSES = 'min-w-16 max-w-[85%] gap-0.5 border px-3 py-2';

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { message, onOpenMenu } = props;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const account = useAccount();
  const discardEntry = useDiscardEntry(messageWrite);
  const { id, senderId, body, sentAt } = message;
  const entry = useAppSelector((state) => messageWrite.selectEntry(state, id));
  // After a lost response, the thread can have the server's copy of a message that is still queued.
  const unsentEntry = entry?.payload === message ? entry : undefined;

  const content = (
    <>
      {/* Selection would take the long press that opens the menu of a received message. */}
      <Text selectable={senderId === account.id}>{body}</Text>
      {!unsentEntry && (
        <Text variant="caption" color="foreground-secondary" className="self-end">
          {formatTime(sentAt)}
        </Text>
      )}
    </>
  );

  if (senderId !== account.id) {
    return (
      <Pressable
        role="button"
        accessibilityHint={t('network.thread.optionsHint')}
        className={`${BUBBLE_CLASSES} self-start border-border bg-surface active:opacity-60`}
        onPress={() => onOpenMenu(id)}
        onLongPress={() => onOpenMenu(id)}
      >
        {content}
      </Pressable>
    );
  }

  const toneClasses =
    unsentEntry?.status === 'refused'
      ? 'border-error bg-error-tint'
      : 'border-primary bg-primary-tint';
  return (
    <>
      <View className="flex-row items-center justify-end">
        {unsentEntry?.wasAttempted === false && (
          <IconButton
            icon={Trash}
            color="foreground-secondary"
            label={t('network.thread.delete')}
            onPress={() => discardEntry(id)}
          />
        )}
        <View accessible className={`${BUBBLE_CLASSES} shrink ${toneClasses}`}>
          {content}
        </View>
      </View>
      <OutboxStatus
        write={messageWrite}
        entry={unsentEntry}
        className="mt-1 max-w-[85%] items-end self-end"
      />
    </>
  );
});
