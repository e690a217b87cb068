import { selectShortlists } from '@/services/shortlists/ownShortlists';
import { useListPlayerShortlistsInfiniteQuery } from '@/services/shortlists/shortlistsApi';
import { useAppSelector } from '@/store/hooks';

/** The user's shortlists with the unsent changes. Each says whether it holds `profileId`. */
export function usePlayerShortlists(profileId: string) {
  const query = useListPlayerShortlistsInfiniteQuery(profileId);
  const shortlists = useAppSelector((state) =>
    selectShortlists(state, query.currentData, profileId),
  );
  return { query, shortlists };
}
