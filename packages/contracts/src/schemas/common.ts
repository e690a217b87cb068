import { isCountryCode } from '@lucarne/geo';
import { z } from 'zod';

import { withMessage } from '../validation/issues';
import { createDecimalSchema, createIntegerSchema } from '../validation/number-fields';
import { trimmedStringSchema } from '../validation/text-fields';

const MAX_POSTGRES_INTEGER = 2_147_483_647;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
/** The optional `id` of a creation. A request that repeats it gets the first one's result. */
export const clientIdSchema = idSchema.nullish();
export const cityIdSchema = createIntegerSchema(1, MAX_POSTGRES_INTEGER);

export const countryCodeSchema = trimmedStringSchema
  .toUpperCase()
  .refine((code): boolean => isCountryCode(code), withMessage({ key: 'country' }));

/** `YYYY-MM-DD`, with no time zone. Two such strings compare in date order. */
export const calendarDateSchema = trimmedStringSchema
  .check(z.iso.date())
  .refine((date) => date >= '1900' && date < '2100', withMessage({ key: 'date' }));

/** `HH:mm`, with no time zone. */
export const timeOfDaySchema = trimmedStringSchema.check(z.iso.time({ precision: -1 }));

/** An ISO 8601 instant in a response. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const latitudeSchema = createDecimalSchema(-90, 90);
export const longitudeSchema = createDecimalSchema(-180, 180);

export const geoSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Geo = z.infer<typeof geoSchema>;

export function createUniqueListSchema<Item extends z.ZodType>(item: Item) {
  return z
    .array(item)
    .refine((items) => new Set(items).size === items.length, withMessage({ key: 'duplicateItem' }));
}

/** A list in which omitted and null become the empty list. */
export function createDefaultedListSchema<Item extends z.ZodType>(list: z.ZodArray<Item>) {
  return list.nullish().transform((items) => items ?? []);
}

/**
 * The fields of `schema` for a partial update. `required` removes their defaults, so an omitted
 * field stays omitted. Rules between fields apply to the merged record, through `schema` itself.
 */
export function createChangesSchema<Shape extends z.ZodRawShape>(schema: z.ZodObject<Shape>) {
  return z.object(schema.shape).required().partial();
}
