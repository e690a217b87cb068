import type { ApplicationSummary } from '@lucarne/contracts';

import { selectQueuedNote } from '@/services/applicants/privateNoteQueueSlice';
import { useAppSelector } from '@/store/hooks';

/** The club's note on `application`: the queued text, or else the server's. */
export function usePrivateNote(application: ApplicationSummary) {
  const queuedNote = useAppSelector((state) => selectQueuedNote(state, application.id));
  return {
    privateNote: queuedNote ?? application.privateNote ?? '',
    isQueued: queuedNote !== undefined,
  };
}
