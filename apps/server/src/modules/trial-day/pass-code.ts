import { createHash } from 'node:crypto';

// Consonants only: they spell no word, and none is mistaken for a digit or read as a number by Excel.
const CODE_ALPHABET = 'BCDFGHJKMNPRTVWX';
const CODE_LENGTH = 6;

/** A code such as `KXT-BHR`. It derives from a hash, so it reveals no part of `token`. */
export function createPassCode(token: string): string {
  const bytes = createHash('sha256').update(token).digest().subarray(0, CODE_LENGTH);
  const letters = [...bytes].map((byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
  return `${letters.slice(0, CODE_LENGTH / 2)}-${letters.slice(CODE_LENGTH / 2)}`;
}
