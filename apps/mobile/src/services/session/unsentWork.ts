import { selectHasProfileInput } from '@/services/profile/profileInputSlice';
import { selectVideoDraft } from '@/services/videos/drafts/videoDraftSlice';
import type { RootState } from '@/store/RootState';

export function selectHasUnsentWork(state: RootState): boolean {
  return (
    state.outbox.length > 0 || selectHasProfileInput(state) || selectVideoDraft(state) !== null
  );
}
