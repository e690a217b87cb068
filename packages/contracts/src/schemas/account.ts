import { z } from 'zod';

import { createLineSchema } from '../validation/text-fields';
import { cityIdSchema, geoSchema, timestampSchema } from './common';
import { languageSchema, roleSchema } from './enums';

export const MAX_NAME_LENGTH = 80;

/** Whether the operator has verified a club, scout or agent. It is false for a player. */
export const isVerifiedSchema = z.boolean().default(false);

export const createAccountInputSchema = z.object({
  role: roleSchema,
  displayName: createLineSchema(MAX_NAME_LENGTH),
  cityId: cityIdSchema,
  language: languageSchema,
});
export type CreateAccountInput = z.output<typeof createAccountInputSchema>;

/** An omitted or null field keeps its value. */
export const updateAccountInputSchema = z.object({
  displayName: createAccountInputSchema.shape.displayName.nullish(),
  cityId: cityIdSchema.nullish(),
  language: languageSchema.nullish(),
});
export type UpdateAccountInput = z.output<typeof updateAccountInputSchema>;

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: roleSchema,
  displayName: z.string(),
  isVerified: isVerifiedSchema,
  country: z.string(),
  city: z.string(),
  cityId: z.int(),
  geo: geoSchema,
  language: languageSchema,
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;
