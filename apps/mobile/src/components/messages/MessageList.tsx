import type { Message } from '@lucarne/contracts';
import dayjs from 'dayjs';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { type Ref, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, type ListRenderItemInfo, View } from 'react-native';

import type { PagedQueryResult } from '@/components/query/PagedList';
import { useNextPageRequest } from '@/components/query/useNextPageRequest';
import { ReportDialog } from '@/components/safety/ReportDialog';
import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useFormatters } from '@/hooks/useFormatters';

import { MessageBubble } from './MessageBubble';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingVertical: 12 };

interface MessageListProps {
  ref: Ref<FlatList<Message>>;
  /** Newest first. */
  messages: Message[];
  query: PagedQueryResult<Message>;
}

export function MessageList({ ref, messages, query }: MessageListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const toast = useToast();
  const requestNextPage = useNextPageRequest(query);
  const [openModal, setOpenModal] = useState<'menu' | 'report' | null>(null);
  const [selectedMessageId, setSelectedMessageId] = useState('');

  const openMenu = useCallback((messageId: string) => {
    Keyboard.dismiss();
    setSelectedMessageId(messageId);
    setOpenModal('menu');
  }, []);

  function renderMessage({ item, index }: ListRenderItemInfo<Message>) {
    const isFirstOfDay = !dayjs(item.sentAt).isSame(messages[index + 1]?.sentAt ?? 0, 'day');
    return (
      <View className="py-1">
        {isFirstOfDay && (
          <Text variant="label" color="foreground-secondary" className="pb-3 pt-2 text-center">
            {formatDate(item.sentAt, 'long')}
          </Text>
        )}
        <MessageBubble message={item} onOpenMenu={openMenu} />
        {item.hasSafetyWarning && (
          <SafetyWarning targetType="message" targetId={item.id} className="mt-1" />
        )}
      </View>
    );
  }

  const earlierMessagesButton = (
    <Button
      variant="tertiary"
      label={t('network.thread.showEarlier')}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
  async function copySelectedMessage(): Promise<void> {
    await setStringAsync(messages.find(({ id }) => id === selectedMessageId)?.body ?? '');
    toast.showSuccess(t('network.thread.copied'));
  }

  const copyAction = { label: t('network.thread.copy'), icon: Copy, onPress: copySelectedMessage };
  const reportAction = {
    label: t('safety.report.targets.message'),
    icon: Flag,
    onPress: () => setOpenModal('report'),
  };

  return (
    <>
      {/* FlashList 2.0 has no `inverted`, which keeps the last message above an opening keyboard. */}
      <FlatList
        ref={ref}
        inverted
        data={messages}
        renderItem={renderMessage}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={query.hasNextPage ? earlierMessagesButton : null}
        onEndReached={requestNextPage}
        onEndReachedThreshold={0.3}
      />
      <ActionMenu
        visible={openModal === 'menu'}
        title={t('network.thread.input')}
        actions={[copyAction, reportAction]}
        onClose={() => setOpenModal(null)}
      />
      <ReportDialog
        visible={openModal === 'report'}
        targetType="message"
        targetId={selectedMessageId}
        onClose={() => setOpenModal(null)}
      />
    </>
  );
}
