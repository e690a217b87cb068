import { z } from 'zod';

import { createTextSchema } from '../validation/text-fields';
import { MAX_NAME_LENGTH } from './account';
import { countryCodeSchema } from './common';
import { professionalRoleSchema } from './enums';
import { booleanFilterSchema, createMultiValueFilterSchema, pageQuerySchema } from './lists';
import { hasSafetyWarningSchema } from './safety';
import { userSummarySchema } from './user-summary';

/** `GET /professionals` lists a `UserSummary` for every other scout, agent and club. */
export const professionalQuerySchema = pageQuerySchema.extend({
  displayName: createTextSchema(MAX_NAME_LENGTH).optional(),
  role: createMultiValueFilterSchema(professionalRoleSchema),
  isVerified: booleanFilterSchema,
  country: createMultiValueFilterSchema(countryCodeSchema),
});
export type ProfessionalQuery = z.output<typeof professionalQuerySchema>;

/** `GET /professionals/:id`, by user ID. A club's `bio` is its description. */
export const professionalSchema = userSummarySchema.extend({
  hasSafetyWarning: hasSafetyWarningSchema,
  city: z.string(),
  regions: z.array(z.string()),
  bio: z.string(),
});
export type Professional = z.infer<typeof professionalSchema>;
