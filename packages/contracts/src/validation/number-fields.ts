import { z } from 'zod';

import { withMessage } from './issues';
import { trimmedStringSchema } from './text-fields';

const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?$/;

/** A JSON number, or text with a decimal comma or point and surrounding spaces. */
export const decimalSchema = z
  .union([z.number(), trimmedStringSchema])
  .refine((value) => typeof value === 'number' || DECIMAL_PATTERN.test(value), {
    ...withMessage({ key: 'number' }),
    abort: true,
  })
  .transform((value) => (typeof value === 'number' ? value : Number(value.replace(',', '.'))));

export function createRangeCheck(min: number, max: number) {
  return z.refine<number>(
    (value) => value >= min && value <= max,
    withMessage({ key: 'range', min, max }),
  );
}

export function createDecimalSchema(min: number, max: number) {
  return decimalSchema.check(createRangeCheck(min, max));
}

export function createIntegerSchema(min: number, max: number) {
  return createDecimalSchema(min, max).refine(
    Number.isInteger,
    withMessage({ key: 'wholeNumber' }),
  );
}

/** True when either bound is absent or `lower` does not exceed `upper`. */
export function isOrdered<Value extends number | string>(
  lower: Value | null | undefined,
  upper: Value | null | undefined,
): boolean {
  return lower == null || upper == null || lower <= upper;
}
