import type { Message } from '@lucarne/contracts';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import differenceBy from 'lodash/differenceBy';
import { useMemo } from 'react';

import { useAccount } from '@/context/AccountContext';
import { messageWrite } from '@/services/messages/messageWrite';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Queues messages, and returns the thread with those that `loadedMessages` does not have yet. */
export function useMessageOutbox(connectionId: string, loadedMessages: Message[]) {
  const dispatch = useAppDispatch();
  const { id: senderId } = useAccount();
  const entries = useAppSelector(messageWrite.selectEntries);

  function sendText(body: string): void {
    const sentAt = dayjs().toISOString();
    const message = { id: randomUUID(), connectionId, senderId, body, sentAt };
    void dispatch(messageWrite.enqueue({ ...message, hasSafetyWarning: false }));
  }

  const messages = useMemo(() => {
    const unsentMessages = entries
      .map(({ payload }) => payload)
      .filter((message) => message.connectionId === connectionId);
    return [...differenceBy(unsentMessages, loadedMessages, 'id').reverse(), ...loadedMessages];
  }, [connectionId, entries, loadedMessages]);

  return { messages, sendText };
}
