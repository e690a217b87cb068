import type { Message } from '@lucarne/contracts';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessageComposer } from '@/components/messages/MessageComposer';
import { MessageList } from '@/components/messages/MessageList';
import { ThreadHeader } from '@/components/messages/ThreadHeader';
import { UnavailableThread } from '@/components/messages/UnavailableThread';
import { useMessageOutbox } from '@/components/messages/useMessageOutbox';
import { useMessageThread } from '@/components/messages/useMessageThread';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { QueryErrorState } from '@/components/query/QueryErrorState';
import { getSettledError } from '@/components/query/queryResult';
import { StaleDataNotice } from '@/components/query/StaleDataNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import type { StackScreenProps } from '@/navigation/routes';
import { isUnavailableError } from '@/services/http/apiError';

function MessageThread({ connectionId }: { connectionId: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Message>>(null);
  const { connectionQuery, historyQuery, messages: history } = useMessageThread(connectionId);
  const { messages, sendText } = useMessageOutbox(connectionId, history);
  const otherUser = connectionQuery.currentData?.otherUser;
  const defaultHeader = <ScreenHeader title={t('network.thread.title')} />;

  if (isUnavailableError(connectionQuery.error)) {
    return (
      <Screen header={defaultHeader}>
        <UnavailableThread connectionId={connectionId} error={connectionQuery.error} />
      </Screen>
    );
  }

  function sendAndScroll(body: string): void {
    sendText(body);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderPlaceholder() {
    const error = getSettledError(historyQuery);
    if (error) return <QueryErrorState error={error} onRetry={historyQuery.refetch} />;
    if (historyQuery.currentData === undefined) return <Spinner className="flex-1" />;
    return (
      <EmptyState
        icon={MessageSquare}
        title={t('network.thread.emptyTitle')}
        message={t('network.thread.emptyMessage')}
      />
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen
        header={
          otherUser ? <ThreadHeader connectionId={connectionId} user={otherUser} /> : defaultHeader
        }
        footer={<MessageComposer onSend={sendAndScroll} />}
      >
        {history.length > 0 && connectionQuery.error !== undefined && (
          <StaleDataNotice className="mx-4 mt-4" onRetry={connectionQuery.refetch} />
        )}
        {messages.length === 0 ? (
          renderPlaceholder()
        ) : (
          <MessageList ref={listRef} messages={messages} query={historyQuery} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

/** A tapped alert can change the params. The key keeps one thread's text out of the next. */
export function MessageThreadScreen({ route }: StackScreenProps<'MessageThread'>) {
  const { connectionId } = route.params;
  return <MessageThread key={connectionId} connectionId={connectionId} />;
}
