import { z } from 'zod';

// PostgreSQL cannot store U+0000. Tab and line feed are the only control characters kept.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F]/g;

function normalizeText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').normalize('NFC').trim();
}

/** Multi-line text, possibly empty. */
export function createTextSchema(maxLength: number) {
  return z.string().overwrite(normalizeText).max(maxLength);
}

/** Required single-line text, such as a name or a title. Runs of whitespace become one space. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => normalizeText(text).replace(/\s{2,}|[\t\n]/g, ' '))
    .min(1)
    .max(maxLength);
}

/** Omitted, null and blank values all become null. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess(
      (value: z.input<Schema> | null) =>
        typeof value === 'string' && normalizeText(value) === '' ? null : value,
      schema.nullable(),
    )
    .default(null);
}

/** Multi-line text in which omitted and null become the empty string. */
export function createDefaultedTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text ?? '');
}
