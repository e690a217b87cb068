import { z } from 'zod';

import { applicationStatusSchema } from './application';
import { createMultiValueFilterSchema, pageQuerySchema } from './lists';
import {
  opportunityStatusSchema,
  opportunitySummarySchema,
  type OpportunitySummary,
} from './opportunity';

export const MAX_OPEN_OPPORTUNITIES = { unverified: 10, verified: 100 };

const applicantCountsSchema = z.object({
  /** The sum of `statusCounts`, withdrawn applications included. */
  totalCount: z.int(),
  statusCounts: z.record(applicationStatusSchema, z.int()),
  /** Accepted applications, less those whose player declined to attend. */
  filledPlaceCount: z.int(),
});
export type ApplicantCounts = z.infer<typeof applicantCountsSchema>;

/** A closed opportunity is upcoming until its date ends. A cancelled one is past. */
export const OPPORTUNITY_GROUPS = ['upcoming', 'draft', 'past'] as const;
export type OpportunityGroup = (typeof OPPORTUNITY_GROUPS)[number];

export function getOpportunityGroup(opportunity: OpportunitySummary): OpportunityGroup {
  if (opportunity.status === 'draft') return 'draft';
  return opportunity.isCancelled || opportunity.isEventPast ? 'past' : 'upcoming';
}

export const clubOpportunityQuerySchema = pageQuerySchema.extend({
  group: z.enum(OPPORTUNITY_GROUPS).optional(),
  status: createMultiValueFilterSchema(opportunityStatusSchema),
});
export type ClubOpportunityQuery = z.output<typeof clubOpportunityQuerySchema>;

/** The owner's view, from `GET /club/opportunities` and `GET /club/opportunities/:id`. */
export const clubOpportunitySchema = opportunitySummarySchema.extend({
  applicantCounts: applicantCountsSchema,
});
export type ClubOpportunity = z.infer<typeof clubOpportunitySchema>;
