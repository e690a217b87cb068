import { getIssueMessage, type ErrorCode, type ValidationMessage } from '@lucarne/contracts';
import type { z } from 'zod';

/** An error response. `extensions` become additional members of the problem document. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly extensions: Record<string, string | number> = {},
  ) {
    super(`${code} ${JSON.stringify(extensions)}`);
  }
}

/** `fieldMessages` is keyed by dotted field path. */
export class ValidationError extends AppError {
  constructor(readonly fieldMessages: Record<string, ValidationMessage>) {
    super('invalid_input');
  }
}

export function createNotFoundError(): AppError {
  return new AppError('not_found');
}

/** Keeps the first issue of each field. */
export function createValidationError(error: z.ZodError): ValidationError {
  const fieldMessages: Record<string, ValidationMessage> = {};
  for (const issue of error.issues) {
    fieldMessages[issue.path.join('.')] ??= getIssueMessage(issue);
  }
  return new ValidationError(fieldMessages);
}

/** For a schema that depends on the caller or the date, and so cannot be declared on the route. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
