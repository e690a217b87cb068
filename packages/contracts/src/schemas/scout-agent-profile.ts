import { z } from 'zod';

import {
  createDefaultedTextSchema,
  createLineSchema,
  makeOptional,
} from '../validation/text-fields';
import { MAX_NAME_LENGTH } from './account';
import { createDefaultedListSchema, createUniqueListSchema } from './common';

export const MAX_BIO_LENGTH = 1000;
const MAX_REGION_COUNT = 300;

export const scoutAgentProfileInputSchema = z.object({
  organisation: makeOptional(createLineSchema(MAX_NAME_LENGTH)),
  /** Country codes, or the names of other areas. */
  regions: createDefaultedListSchema(
    createUniqueListSchema(createLineSchema(MAX_NAME_LENGTH)).max(MAX_REGION_COUNT),
  ),
  bio: createDefaultedTextSchema(MAX_BIO_LENGTH),
});
export type ScoutAgentProfileInput = z.output<typeof scoutAgentProfileInputSchema>;

/** The profile of a scout or an agent. */
export const scoutAgentProfileSchema = z.object({
  id: z.string(),
  userId: z.string(),
  organisation: z.string().nullable(),
  regions: z.array(z.string()),
  bio: z.string(),
});
export type ScoutAgentProfile = z.infer<typeof scoutAgentProfileSchema>;
