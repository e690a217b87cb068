import { z } from 'zod';

export const PROFILE_VIEW_DAY_COUNT = 30;

/** How many accounts of each role displayed the profile in the last `PROFILE_VIEW_DAY_COUNT` days. */
export const profileViewCountsSchema = z.object({
  clubCount: z.int(),
  scoutCount: z.int(),
  agentCount: z.int(),
});
export type ProfileViewCounts = z.infer<typeof profileViewCountsSchema>;
