import uniq from 'lodash/uniq';

import { hasErrorCode } from '@/services/http/apiError';
import { connectionsApi } from '@/services/network/connectionsApi';
import type { AccountService } from '@/store/AccountService';
import { observeStore } from '@/store/observeStore';
import type { RootState } from '@/store/RootState';

import { messageDequeued, selectUnsentMessages } from './messageOutboxSlice';

const { getConnection } = connectionsApi.endpoints;

function subscribeToConnection(connectionId: string) {
  return getConnection.initiate(connectionId, {
    forceRefetch: false,
    subscriptionOptions: { refetchOnFocus: true },
  });
}

function selectUndeliverableMessage(state: RootState) {
  return selectUnsentMessages(state).find(({ connectionId }) =>
    hasErrorCode(getConnection.select(connectionId)(state).error, 'not_found'),
  );
}

/**
 * Deletes the unsent messages of a connection that a block or an account deletion has ended.
 * Its thread no longer opens, so the user can neither retry nor delete them.
 */
export const messageOutboxService: AccountService = {
  start(store) {
    const subscriptions: { unsubscribe: () => void }[] = [];
    const unsubscribeAll = () => subscriptions.splice(0).forEach((item) => item.unsubscribe());

    const stopSubscribing = observeStore(store, selectUnsentMessages, (messages) => {
      unsubscribeAll();
      const connectionIds = uniq(messages.map(({ connectionId }) => connectionId));
      subscriptions.push(...connectionIds.map((id) => store.dispatch(subscribeToConnection(id))));
    });
    const stopDeleting = observeStore(store, selectUndeliverableMessage, (message) => {
      if (message) store.dispatch(messageDequeued(message.id));
    });

    return () => {
      stopSubscribing();
      stopDeleting();
      unsubscribeAll();
    };
  },
};
