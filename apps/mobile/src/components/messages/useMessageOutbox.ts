import type { Message } from '@lucarne/contracts';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useShowError } from '@/components/form/useShowError';
import { useAccount } from '@/context/AccountContext';
import {
  messageDequeued,
  messageQueued,
  selectUnsentMessages,
} from '@/services/messages/messageOutboxSlice';
import { useSendMessageMutation } from '@/services/messages/messagesApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export interface ThreadMessage extends Message {
  /** Undefined once the server has stored the message. */
  sendStatus?: 'sending' | 'failed';
}

/** Sends messages, and returns the thread with those that `loadedMessages` does not have yet. */
export function useMessageOutbox(connectionId: string, loadedMessages: Message[]) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const { id: senderId } = useAccount();
  const unsentMessages = useAppSelector(selectUnsentMessages);
  const [postMessage] = useSendMessageMutation();
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  const [acknowledgedMessages, setAcknowledgedMessages] = useState<Message[]>([]);

  // After a lost response, the server has a message that is still in the outbox.
  useEffect(() => {
    for (const { id } of intersectionBy(unsentMessages, loadedMessages, 'id')) {
      dispatch(messageDequeued(id));
    }
  }, [dispatch, loadedMessages, unsentMessages]);

  /** Every attempt has the same `id`, so the server stores the message once. */
  const sendMessage = useCallback(
    async ({ id, body }: Message) => {
      setSendingIds((ids) => [...ids, id]);
      const { data: message, error } = await postMessage({ id, connectionId, body });
      setSendingIds((ids) => ids.filter((sendingId) => sendingId !== id));
      if (!message) return showError(error);
      setAcknowledgedMessages((messages) => [message, ...messages]);
      dispatch(messageDequeued(id));
    },
    [connectionId, dispatch, postMessage, showError],
  );

  function sendText(body: string): void {
    const sentAt = dayjs().toISOString();
    const message = {
      id: randomUUID(),
      connectionId,
      senderId,
      body,
      sentAt,
      hasSafetyWarning: false,
    };
    void sendMessage(message);
    dispatch(messageQueued(message));
  }

  const messages = useMemo((): ThreadMessage[] => {
    const loadedUntil = loadedMessages[0]?.sentAt ?? 0;
    const storedMessages = [
      ...acknowledgedMessages.filter(({ sentAt }) => dayjs(sentAt).isAfter(loadedUntil)),
      ...loadedMessages,
    ];
    const pendingMessages = differenceBy(unsentMessages, storedMessages, 'id')
      .filter((message) => message.connectionId === connectionId)
      .map((message): ThreadMessage => ({
        ...message,
        sendStatus: sendingIds.includes(message.id) ? 'sending' : 'failed',
      }));
    return [...pendingMessages, ...storedMessages];
  }, [acknowledgedMessages, connectionId, loadedMessages, sendingIds, unsentMessages]);

  return { messages, sendText, retryMessage: sendMessage };
}
