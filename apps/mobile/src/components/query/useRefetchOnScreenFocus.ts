import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useForegroundListener } from '@/hooks/useForegroundListener';

import { type QueryResult, refetchQuery } from './queryResult';

/**
 * Refetches a result of at least `minAgeMs` when the user returns to the screen, from another
 * screen or another app. RTK Query's `refetchOnFocus` would also refetch every hidden screen.
 */
export function useRefetchOnScreenFocus(query: QueryResult<unknown>, minAgeMs = 0): void {
  const navigation = useNavigation();

  function refetchWhenOutdated(): void {
    const isOutdated = Date.now() - (query.fulfilledTimeStamp ?? 0) >= minAgeMs;
    if (isOutdated && navigation.isFocused() && !query.isFetching) refetchQuery(query);
  }

  const handleFocus = useEffectEvent(refetchWhenOutdated);
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
  useForegroundListener(refetchWhenOutdated);
}
