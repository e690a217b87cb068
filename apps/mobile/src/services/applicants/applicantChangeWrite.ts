import { z } from 'zod';

import { i18n } from '@/i18n';
import { QueuedWrite } from '@/services/offline/QueuedWrite';

import { applicantsApi } from './applicantsApi';

/** The fields of an application that only its club sees. */
export const applicantChangeWrite = new QueuedWrite({
  type: 'applicantChange',
  schema: z.object({ id: z.string(), privateNote: z.string() }),
  tab: 'Applicants',
  getKey: ({ id }) => id,
  getLabel: ({ privateNote }) => i18n.t('outbox.labels.note', { text: privateNote }),
  async send(change, { store }) {
    const { updateApplicant } = applicantsApi.endpoints;
    await store.dispatch(updateApplicant.initiate(change, { track: false })).unwrap();
  },
});
