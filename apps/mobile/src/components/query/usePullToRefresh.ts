import { useState } from 'react';

import type { RefreshProps } from '@/components/ui/useRefreshControl';

/** Only a pull shows the indicator; a background refetch does not. */
export function usePullToRefresh(refetch: () => unknown): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    try {
      await refetch();
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh };
}
