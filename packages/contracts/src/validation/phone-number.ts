import { withMessage } from './issues';
import { trimmedStringSchema } from './text-fields';

// E.164 allows 15 digits, and the prefix "00" adds two.
const COMPACT_NUMBER_PATTERN = /^\+?\p{Nd}{6,17}$/u;
const SEPARATORS = /[ ()./\p{Pd}]/gu;
const MAX_PHONE_NUMBER_LENGTH = 40;

/** Keeps the user's grouping of the digits, which differs by country. */
export const phoneNumberSchema = trimmedStringSchema
  .overwrite((text) => text.normalize('NFKC').replace(/\s+/g, ' '))
  .max(MAX_PHONE_NUMBER_LENGTH)
  .refine(
    (text) => COMPACT_NUMBER_PATTERN.test(text.replace(SEPARATORS, '')),
    withMessage({ key: 'phoneNumber' }),
  );
