import { selectHasProfileDraft } from '@/services/profile/profileDraftSlice';
import type { RootState } from '@/store/RootState';

export function selectHasUnsentWork(state: RootState): boolean {
  return state.outbox.length > 0 || [selectHasProfileDraft].some((selector) => selector(state));
}
