import { z } from 'zod';

import { withMessage } from './issues';
import { trimmedStringSchema } from './text-fields';

const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;
// Arabic-Indic and Persian digits. The last hexadecimal digit of each code point is its value.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** NFKC converts full-width characters. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,\u066b]/, '.')
    .toLowerCase();
}

/** Like `decimalSchema`. `removeUnit` receives lowercase text with ASCII digits and a decimal point. */
export function createQuantitySchema(removeUnit: (text: string) => string) {
  return z
    .union([z.number(), trimmedStringSchema.overwrite(normalizeNumberText).overwrite(removeUnit)])
    .refine((value) => typeof value === 'number' || DECIMAL_PATTERN.test(value), {
      ...withMessage({ key: 'number' }),
      abort: true,
    })
    .transform((value) => Number(value));
}

/** A JSON number, or text from any keyboard, with a decimal comma or point and surrounding spaces. */
export const decimalSchema = createQuantitySchema((text) => text);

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
