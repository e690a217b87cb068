import { messageSchema } from '@lucarne/contracts';

import { i18n } from '@/i18n';
import { QueuedWrite } from '@/services/offline/QueuedWrite';

import { insertSentMessage, messagesApi } from './messagesApi';

export const messageWrite = new QueuedWrite({
  type: 'message',
  /** `sentAt` is the time of writing, on the phone's clock. */
  schema: messageSchema,
  tab: 'Network',
  getKey: ({ id }) => id,
  getLabel: ({ body }) => i18n.t('outbox.labels.message', { text: body }),
  getSequenceKey: ({ connectionId }) => connectionId,
  async send({ id, connectionId, body }, { store: { dispatch } }) {
    const request = messagesApi.endpoints.sendMessage.initiate(
      { id, connectionId, body },
      { track: false },
    );
    dispatch(insertSentMessage(await dispatch(request).unwrap()));
  },
});
