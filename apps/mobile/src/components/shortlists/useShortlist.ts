import { selectShortlistItems, selectShortlists } from '@/services/shortlists/ownShortlists';
import {
  useListShortlistItemsInfiniteQuery,
  useListShortlistsInfiniteQuery,
} from '@/services/shortlists/shortlistsApi';
import { shortlistWrite } from '@/services/shortlists/shortlistWrites';
import { useAppSelector } from '@/store/hooks';

const NO_ITEMS = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** A shortlist and its items, with the unsent changes. */
export function useShortlist(shortlistId: string) {
  const isNew = useAppSelector(
    (state) => shortlistWrite.selectEntry(state, shortlistId)?.payload.isNew,
  );
  const listsQuery = useListShortlistsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const query = useListShortlistItemsInfiniteQuery(shortlistId, { skip: isNew });
  const currentData = isNew ? NO_ITEMS : query.currentData;
  const items = useAppSelector((state) => selectShortlistItems(state, currentData, shortlistId));
  const shortlist = useAppSelector((state) =>
    selectShortlists(state, listsQuery.currentData).find(({ id }) => id === shortlistId),
  );
  const hasAllItems = currentData !== undefined && !query.hasNextPage;

  return {
    shortlist: shortlist && hasAllItems ? { ...shortlist, itemCount: items.length } : shortlist,
    items,
    itemsQuery: { ...query, currentData },
  };
}
