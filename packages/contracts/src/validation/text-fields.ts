import { z } from 'zod';

// Word processors and PDF readers put these in pasted text instead of a line feed.
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// PostgreSQL cannot store U+0000. Tab and line feed are the only control characters kept.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F]/g;
// Format characters, such as a zero-width space or a direction mark, have no glyph.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

function removeInvisibleCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTERS, '').trim();
}

/** Visible text keeps its format characters, which emoji sequences and Arabic text need. */
function normalizeText(text: string): string {
  const normalizedText = text
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .normalize('NFC')
    .trim();
  return removeInvisibleCharacters(normalizedText) === '' ? '' : normalizedText;
}

/** The base of a value with a fixed syntax, such as a number, a date or an email. */
export const trimmedStringSchema = z.string().overwrite(removeInvisibleCharacters);

/** Multi-line text, possibly empty. */
export function createTextSchema(maxLength: number) {
  return z.string().overwrite(normalizeText).max(maxLength);
}

/** Required single-line text, such as a name or a title. Runs of whitespace become one space. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => normalizeText(text).replace(/\s+/g, ' '))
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
