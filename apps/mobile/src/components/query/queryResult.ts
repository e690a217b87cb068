import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** The part of a query hook's result that the query views read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}

/** RTK Query keeps the previous error during a retry, when the views show progress instead. */
export function getSettledError(query: QueryResult<unknown>): unknown {
  return query.isFetching ? undefined : query.error;
}

/** `refetch` throws for a skipped query. */
export function refetchQuery(query: QueryResult<unknown>): unknown {
  return query.isUninitialized ? undefined : query.refetch();
}

/** A tab or a covered screen stays mounted, so returning to it causes no refetch on mount. */
export function useRefetchOnScreenFocus(query: QueryResult<unknown>, isEnabled = true): void {
  const navigation = useNavigation();
  const handleFocus = useEffectEvent(() => {
    if (isEnabled && !query.isFetching) refetchQuery(query);
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}
