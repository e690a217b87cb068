import type { ApplicationSummary } from '@lucarne/contracts';

import { useAppSelector } from '@/store/hooks';
import { selectQueuedNote } from '@/store/privateNoteQueueSlice';

/** The club's note on `application`: the queued text, or else the server's. */
export function usePrivateNote(application: ApplicationSummary) {
  const queuedNote = useAppSelector((state) => selectQueuedNote(state, application.id));
  return {
    privateNote: queuedNote ?? application.privateNote ?? '',
    isQueued: queuedNote !== undefined,
  };
}
