import {
  type ArrivalTimeInput,
  type CreateAnnouncementInput,
  createPageSchema,
  type OutcomeInput,
  type Page,
  type Roster,
  type RosterItem,
  rosterSchema,
  type RosterUpdateResult,
  type SentAnnouncement,
  sentAnnouncementSchema,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { hasPlayerId, storeRecent, storeWhole } from '@/services/offline/cachePolicy';
import { createResponseHandler, updateCachedRows } from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

type ForOpportunity<Input> = Input & { opportunityId: string };

function createPostQuery(path: string) {
  return ({ opportunityId, ...body }: ForOpportunity<object>) =>
    ({ url: `/opportunities/${opportunityId}/${path}`, method: 'POST', body }) as const;
}

export function updateCachedRoster(
  applicationIds: string[],
  changes: Partial<RosterItem>,
): AppThunk<void> {
  const ids = new Set(applicationIds);
  return updateCachedRows(rosterApi.endpoints.getRoster, (items) =>
    items.map((item) => (ids.has(item.id) ? { ...item, ...changes } : item)),
  );
}

export const rosterApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRoster: build.query<Roster, string>({
      query: (opportunityId) => ({ url: `/opportunities/${opportunityId}/roster` }),
      extraOptions: storeWhole(rosterSchema, ({ items }, playerId) => ({
        items: items.filter(({ player }) => !hasPlayerId(player, playerId)),
      })),
      providesTags: ['Application', 'Opportunity', 'Player'],
    }),
    setArrivalTime: build.mutation<RosterUpdateResult, ForOpportunity<ArrivalTimeInput>>({
      query: createPostQuery('arrival-times'),
      invalidatesTags: ['Application'],
      onQueryStarted: createResponseHandler((_result, { applicationIds, arrivalTime }) =>
        updateCachedRoster(applicationIds, { arrivalTime }),
      ),
    }),
    setOutcome: build.mutation<RosterUpdateResult, ForOpportunity<OutcomeInput>>({
      query: createPostQuery('outcomes'),
      invalidatesTags: ['Application'],
      onQueryStarted: createResponseHandler((_result, { applicationIds, outcome }) =>
        updateCachedRoster(applicationIds, { outcome }),
      ),
    }),
    listSentAnnouncements: build.infiniteQuery<Page<SentAnnouncement>, string, Cursor>({
      ...createPagedQuery((opportunityId: string) => ({
        url: `/opportunities/${opportunityId}/announcements`,
      })),
      extraOptions: storeRecent(createPageSchema(sentAnnouncementSchema)),
      providesTags: ['Application'],
    }),
    sendAnnouncement: build.mutation<SentAnnouncement, ForOpportunity<CreateAnnouncementInput>>({
      query: createPostQuery('announcements'),
    }),
  }),
});

export const {
  useGetRosterQuery,
  useListSentAnnouncementsInfiniteQuery,
  useSendAnnouncementMutation,
  useSetArrivalTimeMutation,
  useSetOutcomeMutation,
} = rosterApi;
