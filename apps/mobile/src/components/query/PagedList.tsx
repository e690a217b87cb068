import { type ReactNode, useMemo } from 'react';

import { List, type ListProps } from '@/components/ui/List';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isUnavailableError } from '@/services/http/apiError';
import { getPagedItems, type PagedData } from '@/services/http/pagedQuery';

import { QueryErrorState } from './QueryErrorState';
import { getSettledError, type QueryResult, refetchQuery } from './queryResult';
import { StaleDataNotice } from './StaleDataNotice';
import { UnavailableState } from './UnavailableState';
import { useNextPageRequest } from './useNextPageRequest';
import { usePullToRefresh } from './usePullToRefresh';
import { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';

const LONG_LIST_PAGE_COUNT = 6;
const LONG_LIST_REFETCH_AGE_MS = 60_000;

export interface PagedQueryResult<Item> extends QueryResult<PagedData<Item>> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

type QueryListProps<Row> = Omit<ListProps<Row>, 'data' | 'loading' | 'errorMessage' | 'onRetry'> & {
  /** Replaces the list, cached or not, after a 403 or a 404. */
  unavailableState?: ReactNode;
};

/** The items of an infinite query, with pull to refresh, infinite scroll and every list state. */
export function PagedList<Item extends { id: string }>(
  props: QueryListProps<Item> & { query: PagedQueryResult<Item> },
) {
  const { currentData } = props.query;
  const items = useMemo(() => getPagedItems(currentData), [currentData]);
  return <PagedRowList rows={items} keyExtractor={getItemKey} {...props} />;
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

/** Like `PagedList`, for `rows` derived from the items, such as items under date headings. */
export function PagedRowList<Row>({
  query,
  rows,
  emptyState,
  unavailableState = <UnavailableState error={query.error} />,
  ...listProps
}: QueryListProps<Row> & { query: PagedQueryResult<unknown>; rows: Row[] }) {
  const getErrorMessage = useErrorMessage();
  const refreshProps = usePullToRefresh(() => refetchQuery(query));
  const requestNextPage = useNextPageRequest(query);
  const pageCount = query.currentData?.pages.length ?? 0;
  // A refetch requests every loaded page again, which is too costly for each return to a long list.
  useRefetchOnScreenFocus(query, pageCount >= LONG_LIST_PAGE_COUNT ? LONG_LIST_REFETCH_AGE_MS : 0);

  if (isUnavailableError(query.error)) return unavailableState;

  const error = getSettledError(query);
  const isStale = error !== undefined && pageCount > 0 && !query.isFetchNextPageError;

  return (
    <>
      {isStale && <StaleDataNotice className="mx-4 mt-4" onRetry={query.refetch} />}
      <List
        data={rows}
        emptyState={
          error !== undefined && pageCount === 0 ? (
            <QueryErrorState error={error} onRetry={query.refetch} />
          ) : (
            emptyState
          )
        }
        loading={query.isFetchingNextPage || (pageCount === 0 && error === undefined)}
        errorMessage={error === undefined || isStale ? undefined : getErrorMessage(error)}
        onRetry={query.fetchNextPage}
        onEndReached={requestNextPage}
        {...refreshProps}
        {...listProps}
      />
    </>
  );
}
