import { DECISION_STATUSES } from '@lucarne/contracts';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { QueuedWrite } from '@/services/offline/QueuedWrite';

import { applicantsApi } from './applicantsApi';

/** A club's decision on one applicant. */
export const decisionWrite = new QueuedWrite({
  type: 'decision',
  schema: z.object({
    id: z.string(),
    opportunityId: z.string(),
    playerName: z.string(),
    status: z.enum(DECISION_STATUSES),
    note: z.string().nullable(),
  }),
  tab: 'Applicants',
  getKey: ({ id }) => id,
  getLabel: ({ status, playerName }) =>
    i18n.t(`applicants.decisions.${status}.result`, { name: playerName }),
  async send({ id, status, note }, { store }) {
    const { updateApplicant } = applicantsApi.endpoints;
    await store.dispatch(updateApplicant.initiate({ id, status, note }, { track: false })).unwrap();
  },
});
