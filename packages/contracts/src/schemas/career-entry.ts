import { z } from 'zod';

import { withMessage } from '../validation/issues';
import { createIntegerSchema, isOrdered } from '../validation/number-fields';
import { createLineSchema, createTextSchema, makeOptional } from '../validation/text-fields';
import { MAX_NAME_LENGTH } from './account';
import {
  clientIdSchema,
  countryCodeSchema,
  createDefaultedListSchema,
  createUniqueListSchema,
} from './common';
import { levelSchema, positionSchema } from './enums';

export const MAX_CAREER_ENTRY_COUNT = 40;
export const MAX_CAREER_NOTES_LENGTH = 300;

const yearSchema = createIntegerSchema(1950, 2099);
const statisticSchema = makeOptional(createIntegerSchema(0, 9999));

export function createCareerEntryInputSchema(currentDate: string) {
  const currentYear = Number(currentDate.slice(0, 4));
  return z
    .object({
      /** An entry keeps its `id` across saves. Without one, the server generates it. */
      id: clientIdSchema,
      clubName: createLineSchema(MAX_NAME_LENGTH),
      fromYear: yearSchema.refine(
        (year) => year <= currentYear,
        withMessage({ key: 'futureYear' }),
      ),
      /** Null for a current club with no end date. */
      toYear: makeOptional(yearSchema),
      positions: createDefaultedListSchema(createUniqueListSchema(positionSchema)),
      country: makeOptional(countryCodeSchema),
      level: makeOptional(levelSchema),
      appearanceCount: statisticSchema,
      goalCount: statisticSchema,
      assistCount: statisticSchema,
      cleanSheetCount: statisticSchema,
      notes: makeOptional(createTextSchema(MAX_CAREER_NOTES_LENGTH)),
    })
    .refine(
      (entry) => isOrdered(entry.fromYear, entry.toYear),
      withMessage({ key: 'yearOrder' }, 'toYear'),
    );
}
export type CareerEntryInput = z.output<ReturnType<typeof createCareerEntryInputSchema>>;

export function createCareerInputSchema(currentDate: string) {
  return z
    .array(createCareerEntryInputSchema(currentDate))
    .max(MAX_CAREER_ENTRY_COUNT)
    .refine(
      (entries) => new Set(entries.map((entry) => entry.id ?? entry)).size === entries.length,
      withMessage({ key: 'duplicateItem' }),
    );
}

export const careerEntrySchema = z.object({
  id: z.string(),
  clubName: z.string(),
  fromYear: z.int(),
  toYear: z.int().nullable(),
  positions: z.array(positionSchema),
  country: z.string().nullable(),
  level: levelSchema.nullable(),
  appearanceCount: z.int().nullable(),
  goalCount: z.int().nullable(),
  assistCount: z.int().nullable(),
  cleanSheetCount: z.int().nullable().default(null),
  notes: z.string().nullable(),
});
export type CareerEntry = z.infer<typeof careerEntrySchema>;
