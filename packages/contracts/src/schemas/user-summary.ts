import { z } from 'zod';

import { isVerifiedSchema } from './account';
import { levelSchema, roleSchema } from './enums';

/** A user of any role in a list. `id` is the user ID. A club has the club's name and logo. */
export const userSummarySchema = z.object({
  id: z.string(),
  role: roleSchema,
  displayName: z.string(),
  isVerified: isVerifiedSchema,
  country: z.string(),
  /** Null for a player. */
  city: z.string().nullable().default(null),
  /** A club's level. */
  level: levelSchema.nullable().default(null),
  /** The small variant. Null for a player whose profile is hidden. */
  photoUrl: z.string().nullable(),
  organisation: z.string().nullable(),
  clubId: z.string().nullable(),
  /** Null unless the caller can open this player's profile. */
  playerProfileId: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;
