import type { Page } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';

export interface Sample {
  id: string;
  name: string;
}

interface SampleFilters {
  country?: string[];
}

/** Endpoints for tests of the data layer itself, independent of any feature. */
export const sampleApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSample: build.query<Sample, string>({
      query: (id) => ({ url: `/samples/${id}` }),
      providesTags: ['Player'],
    }),
    getOwnSample: build.query<Sample, void>({
      query: () => ({ url: '/own-sample' }),
      providesTags: ['OwnProfile'],
    }),
    listSamples: build.infiniteQuery<Page<Sample>, SampleFilters, Cursor>({
      ...createPagedQuery((params: SampleFilters) => ({ url: '/samples', params })),
      providesTags: ['Player'],
    }),
    createSample: build.mutation<Sample, void>({
      query: () => ({ url: '/samples', method: 'POST' }),
    }),
  }),
});
