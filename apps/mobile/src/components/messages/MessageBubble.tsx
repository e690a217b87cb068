import type { Message } from '@lucarne/contracts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAccount } from '@/context/AccountContext';
import { useFormatters } from '@/hooks/useFormatters';
import { messageDequeued } from '@/services/messages/messageOutboxSlice';
import { useAppDispatch } from '@/store/hooks';

import type { ThreadMessage } from './useMessageOutbox';

interface FailureActionsProps {
  message: ThreadMessage;
  onRetry: (message: Message) => unknown;
}

function FailureActions({ message, onRetry }: FailureActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function deleteWhenConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('network.thread.deleteTitle'),
      message: t('network.thread.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (isConfirmed) dispatch(messageDequeued(message.id));
  }

  return (
    <View className="flex-row items-center self-end">
      <IconButton
        icon={Trash}
        color="foreground-secondary"
        label={t('network.thread.delete')}
        onPress={deleteWhenConfirmed}
      />
      <Button
        variant="tertiary"
        icon={RotateCw}
        label={t('common.actions.retry')}
        onPress={() => onRetry(message)}
      />
    </View>
  );
}

interface MessageBubbleProps extends FailureActionsProps {
  /** Called for a received message only. */
  onOpenMenu: (messageId: string) => void;
}

const BUBBLE_CLASSES = 'min-w-16 max-w-[85%] gap-0.5 border px-3 py-2';

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { message, onRetry, onOpenMenu } = props;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const account = useAccount();
  const { id, senderId, body, sentAt, sendStatus } = message;
  const hasFailed = sendStatus === 'failed';

  const content = (
    <>
      <Text>{body}</Text>
      <Text
        variant="caption"
        color={hasFailed ? 'error' : 'foreground-secondary'}
        className="self-end"
      >
        {sendStatus ? t(`network.thread.${sendStatus}`) : formatTime(sentAt)}
      </Text>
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

  const toneClasses = hasFailed ? 'border-error bg-error-tint' : 'border-primary bg-primary-tint';
  return (
    <>
      <View accessible className={`${BUBBLE_CLASSES} self-end ${toneClasses}`}>
        {content}
      </View>
      {hasFailed && <FailureActions message={message} onRetry={onRetry} />}
    </>
  );
});
