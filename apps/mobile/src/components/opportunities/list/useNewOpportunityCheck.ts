import type { OpportunitySummary } from '@lucarne/contracts';
import max from 'lodash/max';
import { useEffect, useState } from 'react';

import { useForegroundListener } from '@/hooks/useForegroundListener';
import { publicationSeen } from '@/services/opportunities/seenOpportunitiesSlice';
import { useAppStore } from '@/store/hooks';

/** Returns whether an opportunity is new. A visit lasts until the app leaves the foreground. */
export function useNewOpportunityCheck(opportunities: OpportunitySummary[]) {
  const store = useAppStore();
  const getSeenUntil = () => store.getState().seenOpportunities.latestPublishedAt;
  const [seenUntil, setSeenUntil] = useState(getSeenUntil);
  useForegroundListener(() => setSeenUntil(getSeenUntil()));

  const latestPublishedAt = max(opportunities.map(({ publishedAt }) => publishedAt));
  useEffect(() => {
    if (latestPublishedAt) store.dispatch(publicationSeen(latestPublishedAt));
  }, [latestPublishedAt, store]);

  return ({ publishedAt }: OpportunitySummary) =>
    seenUntil !== null && publishedAt !== null && publishedAt > seenUntil;
}
