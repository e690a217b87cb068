import { createPageSchema, type Page } from '@lucarne/contracts';
import { z } from 'zod';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { storeRecent, storeWhole } from '@/services/offline/cachePolicy';

const sampleSchema = z.object({ id: z.string(), name: z.string() });
export type Sample = z.output<typeof sampleSchema>;

interface SampleFilters {
  country?: string[];
}

/** Endpoints for tests of the data layer itself, independent of any feature. */
export const sampleApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSample: build.query<Sample, string>({
      query: (id) => ({ url: `/samples/${id}` }),
      extraOptions: storeRecent(sampleSchema),
      providesTags: ['Player'],
    }),
    listOwnSamples: build.infiniteQuery<Page<Sample>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/own-samples' })),
      extraOptions: storeWhole(createPageSchema(sampleSchema)),
      providesTags: ['OwnProfile'],
    }),
    getUnstoredSample: build.query<Sample, void>({
      query: () => ({ url: '/unstored-sample' }),
      providesTags: ['Player'],
    }),
    listSamples: build.infiniteQuery<Page<Sample>, SampleFilters, Cursor>({
      ...createPagedQuery((params: SampleFilters) => ({ url: '/samples', params })),
      extraOptions: storeRecent(createPageSchema(sampleSchema)),
      providesTags: ['Player'],
    }),
    createSample: build.mutation<Sample, void>({
      query: () => ({ url: '/samples', method: 'POST' }),
    }),
  }),
});
