/** The part of a query hook's result that the query views read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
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
