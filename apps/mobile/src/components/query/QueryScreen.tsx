import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/Screen';
import { isUnavailableError } from '@/services/http/apiError';

import { refetchQuery } from './queryResult';
import { QueryView, type QueryViewProps } from './QueryView';
import { usePullToRefresh } from './usePullToRefresh';

interface QueryScreenProps<Data> extends QueryViewProps<Data> {
  header: ReactNode;
  renderFooter?: (data: Data) => ReactNode;
}

/** A scrolling screen for one query, with pull to refresh. */
export function QueryScreen<Data>({ header, renderFooter, ...props }: QueryScreenProps<Data>) {
  const { query } = props;
  const refreshProps = usePullToRefresh(() => refetchQuery(query));
  const data = isUnavailableError(query.error) ? undefined : query.currentData;

  return (
    <ScrollScreen
      header={header}
      footer={data === undefined ? undefined : renderFooter?.(data)}
      {...refreshProps}
    >
      <QueryView {...props} />
    </ScrollScreen>
  );
}
