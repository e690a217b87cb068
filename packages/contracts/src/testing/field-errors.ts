import type { z } from 'zod';

import { getIssueMessage } from '../validation/issues';

/** The message key of each invalid field's first issue, by dotted path. */
export function getFieldErrorKeys(schema: z.ZodType, input: unknown): Record<string, string> {
  const errorKeys: Record<string, string> = {};
  for (const issue of schema.safeParse(input, { reportInput: true }).error?.issues ?? []) {
    errorKeys[issue.path.join('.')] ??= getIssueMessage(issue).key;
  }
  return errorKeys;
}
