import { useCallback } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Returns a stable `onPress` for a memoized `PlayerRow`. */
export function useOpenPlayer(): (profileId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (profileId) => navigation.navigate('PlayerDetail', { profileId }),
    [navigation],
  );
}
