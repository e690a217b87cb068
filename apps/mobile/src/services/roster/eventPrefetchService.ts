import dayjs from 'dayjs';

import { applicationsApi } from '@/services/applications/applicationsApi';
import type { PagedData } from '@/services/http/pagedQuery';
import { opportunitiesApi } from '@/services/opportunities/opportunitiesApi';
import type { AccountService } from '@/store/AccountService';
import type { AppStore } from '@/store/AppStore';
import { observeStore } from '@/store/observeStore';
import type { RootState } from '@/store/RootState';
import { selectAccount } from '@/store/sessionSlice';

import { rosterApi } from './rosterApi';

const ROSTER_PREFETCH_DAYS = 14;

interface Subscription {
  unsubscribe: () => void;
}

/** Calls `subscribeToRow` for each row of a list until it returns subscriptions. Returns the clean-up. */
function subscribeToRows<Row extends { id: string }>(
  store: AppStore,
  listSubscription: Subscription,
  selectList: (state: RootState) => { data?: PagedData<Row> },
  subscribeToRow: (row: Row) => Subscription[],
): () => void {
  const rowSubscriptions = new Map<string, Subscription[]>();
  const stopObserving = observeStore(
    store,
    (state) => selectList(state).data,
    (list) => {
      for (const row of list?.pages.flatMap((page) => page.items) ?? []) {
        if (!rowSubscriptions.get(row.id)?.length)
          rowSubscriptions.set(row.id, subscribeToRow(row));
      }
    },
  );
  return () => {
    stopObserving();
    const subscriptions = [listSubscription, ...rowSubscriptions.values()].flat();
    for (const subscription of subscriptions) subscription.unsubscribe();
  };
}

function subscribeToPasses(store: AppStore): () => void {
  const { listOwnApplications, getApplication } = applicationsApi.endpoints;
  return subscribeToRows(
    store,
    store.dispatch(listOwnApplications.initiate()),
    listOwnApplications.select(undefined),
    ({ id, status, opportunity }) =>
      status === 'accepted' && !opportunity.isEventPast
        ? [store.dispatch(getApplication.initiate(id))]
        : [],
  );
}

function subscribeToRosters(store: AppStore): () => void {
  const { listClubOpportunities, getClubOpportunity } = opportunitiesApi.endpoints;
  const params = { group: 'upcoming' } as const;
  return subscribeToRows(
    store,
    store.dispatch(listClubOpportunities.initiate(params)),
    listClubOpportunities.select(params),
    ({ id, eventDate, applicantCounts }) => {
      const isNear = dayjs(eventDate).diff(dayjs(), 'day') < ROSTER_PREFETCH_DAYS;
      if (!isNear || applicantCounts.filledPlaceCount === 0) return [];
      return [
        store.dispatch(getClubOpportunity.initiate(id)),
        store.dispatch(rosterApi.endpoints.getRoster.initiate(id)),
      ];
    },
  );
}

/** Keeps passes and rosters stored and current, so that they open offline even if never opened. */
export const eventPrefetchService: AccountService = {
  start(store) {
    const role = selectAccount(store.getState())?.role;
    if (role === 'player') return subscribeToPasses(store);
    return role === 'club' ? subscribeToRosters(store) : () => undefined;
  },
};
