import type { ApplicationSummary } from '@lucarne/contracts';

import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';
import { decisionWrite } from '@/services/applicants/decisionWrite';
import { useAppSelector } from '@/store/hooks';

/** The status and the private note of `application`: this phone's unsent values, or the server's. */
export function useUnsentChanges(application: ApplicationSummary) {
  const { id } = application;
  const changeEntry = useAppSelector((state) => applicantChangeWrite.selectEntry(state, id));
  const decisionEntry = useAppSelector((state) => decisionWrite.selectEntry(state, id));
  const pendingDecision = decisionEntry?.status === 'refused' ? undefined : decisionEntry?.payload;

  return {
    status: pendingDecision?.status ?? application.status,
    privateNote: changeEntry?.payload.privateNote ?? application.privateNote ?? '',
    changeEntry,
    decisionEntry,
  };
}
