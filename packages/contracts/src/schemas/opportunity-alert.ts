import { z } from 'zod';

import { withMessage } from '../validation/issues';
import { isOrdered } from '../validation/number-fields';
import { opportunityQuerySchema } from './opportunity';

/** Filters of `GET /opportunities`. No position is stored: the radius is around the player's city. */
export const alertFiltersSchema = z
  .object(opportunityQuerySchema.shape)
  .pick({
    type: true,
    position: true,
    minAge: true,
    maxAge: true,
    level: true,
    genderCategory: true,
    country: true,
    radiusKm: true,
  })
  .extend({ fitsProfile: z.boolean().optional() })
  .refine(
    (filters) => isOrdered(filters.minAge, filters.maxAge),
    withMessage({ key: 'rangeOrder' }, 'maxAge'),
  );
export type AlertFilters = z.output<typeof alertFiltersSchema>;

/** `filters` is null when the player has no alert. */
export const opportunityAlertSchema = z.object({
  filters: z.record(z.string(), z.union([z.array(z.string()), z.number(), z.boolean()])).nullable(),
});
export type OpportunityAlert = z.infer<typeof opportunityAlertSchema>;
