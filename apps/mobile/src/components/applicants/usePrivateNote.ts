import type { ApplicationSummary } from '@lucarne/contracts';

import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';
import { useAppSelector } from '@/store/hooks';

/** The club's note on `application`: the unsent text, or else the server's. */
export function usePrivateNote(application: ApplicationSummary) {
  const entry = useAppSelector((state) => applicantChangeWrite.selectEntry(state, application.id));
  return { privateNote: entry?.payload.privateNote ?? application.privateNote ?? '', entry };
}
