import { rosterFieldsSchema } from '@lucarne/contracts';
import omit from 'lodash/omit';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { QueuedWrite } from '@/services/offline/QueuedWrite';

import { applicantsApi } from './applicantsApi';

/** The fields of an application that only its club sees. An entry has only those that changed. */
export const applicantChangeWrite = new QueuedWrite({
  type: 'applicantChange',
  schema: rosterFieldsSchema
    .extend({ playerName: z.string(), privateNote: z.string() })
    .partial()
    .extend({ id: z.string() }),
  tab: 'Applicants',
  getKey: ({ id }) => id,
  getLabel: ({ privateNote, playerName = '' }) =>
    privateNote
      ? i18n.t('outbox.labels.note', { text: privateNote })
      : i18n.t('outbox.labels.rosterChange', { name: playerName }),
  async send(change, { store }) {
    const { updateApplicant } = applicantsApi.endpoints;
    await store
      .dispatch(updateApplicant.initiate(omit(change, 'playerName'), { track: false }))
      .unwrap();
  },
});
