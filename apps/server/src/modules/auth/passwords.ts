import { withMessage } from '@lucarne/contracts';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

// OWASP's recommended costs for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

/** Keyboards differ in whether they send an accented letter as one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export const newPasswordSchema = z
  .string()
  .overwrite(normalizePassword)
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH)
  .refine(
    (password) => !COMMON_PASSWORDS.has(password.toLowerCase()),
    withMessage({ key: 'commonPassword' }),
  );

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Without `passwordHash` it still computes a hash, so timing does not reveal an unknown email. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
