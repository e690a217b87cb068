import { z } from 'zod';

import {
  createDefaultedTextSchema,
  createLineSchema,
  makeOptional,
} from '../validation/text-fields';
import { isVerifiedSchema, MAX_NAME_LENGTH } from './account';
import { cityIdSchema, geoSchema, idSchema } from './common';
import { levelSchema } from './enums';
import { hasSafetyWarningSchema } from './safety';

export const MAX_CLUB_DESCRIPTION_LENGTH = 2000;

export const CLUB_KINDS = ['club', 'academy'] as const;
const clubKindSchema = z.enum(CLUB_KINDS);
export type ClubKind = z.infer<typeof clubKindSchema>;

export const clubInputSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH),
  kind: clubKindSchema,
  cityId: cityIdSchema,
  level: levelSchema,
  description: createDefaultedTextSchema(MAX_CLUB_DESCRIPTION_LENGTH),
  logoId: makeOptional(idSchema),
});
export type ClubInput = z.output<typeof clubInputSchema>;

/** A club in a list. `logoUrl` is the small variant. */
export const clubSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  isVerified: isVerifiedSchema,
  logoUrl: z.string().nullable(),
});
export type ClubSummary = z.infer<typeof clubSummarySchema>;

/** `kind` and `level` are null until the first save. */
export const clubSchema = clubSummarySchema.extend({
  ownerUserId: z.string(),
  kind: clubKindSchema.nullable(),
  level: levelSchema.nullable(),
  logoId: z.string().nullable(),
  description: z.string(),
  hasSafetyWarning: hasSafetyWarningSchema,
  country: z.string(),
  city: z.string(),
  cityId: z.int(),
  geo: geoSchema,
  /** From 0 to 1. Null while the club has too few applications for the rate to be shown. */
  responseRate: z.number().nullable(),
});
export type Club = z.infer<typeof clubSchema>;
