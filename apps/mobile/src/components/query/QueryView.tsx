import type { ReactNode } from 'react';

import { SkeletonList } from '@/components/ui/Skeleton';
import { isUnavailableError } from '@/services/http/apiError';

import { QueryErrorState } from './QueryErrorState';
import { getSettledError, type QueryResult } from './queryResult';
import { StaleDataNotice } from './StaleDataNotice';
import { UnavailableState } from './UnavailableState';
import { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';

export interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  /** Replaces the content, cached or not, after a 403 or a 404. */
  unavailableState?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Renders the data of one query, or its loading, error or unavailable state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList rowCount={3} />,
  unavailableState = <UnavailableState error={query.error} />,
  children,
}: QueryViewProps<Data>) {
  useRefetchOnScreenFocus(query);

  if (isUnavailableError(query.error)) return unavailableState;
  if (query.currentData !== undefined) {
    return (
      <>
        {query.error !== undefined && <StaleDataNotice onRetry={query.refetch} />}
        {children?.(query.currentData)}
      </>
    );
  }
  const error = getSettledError(query);
  if (error === undefined) return skeleton;
  return <QueryErrorState error={error} onRetry={query.refetch} />;
}
