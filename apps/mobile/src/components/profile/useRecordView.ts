import { useEffect } from 'react';

import { profileViewsApi } from '@/services/profile/profileViewsApi';
import { useAppDispatch } from '@/store/hooks';

/** Tells the player that they were looked at. Pass `id` only once the profile is on screen. */
export function useRecordView(
  collection: 'players' | 'applications',
  id: string | undefined,
): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (id === undefined) return;
    void dispatch(
      profileViewsApi.endpoints.recordView.initiate({ collection, id }, { track: false }),
    );
  }, [collection, dispatch, id]);
}
