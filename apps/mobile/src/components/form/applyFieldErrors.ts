import has from 'lodash/has';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Shows the server's `fieldErrors`, keyed by dotted path, and moves to the first one.
 * Returns false when no path belongs to `form`; the caller must then show the failure itself.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldErrors: Record<string, string> | null | undefined,
): boolean {
  const paths = Object.keys(fieldErrors ?? {}).filter((path): path is FieldPath<Values> =>
    has(form.getValues(), path),
  );
  paths.forEach((path, index) => {
    form.setError(
      path,
      { type: 'server', message: fieldErrors?.[path] },
      { shouldFocus: index === 0 },
    );
  });
  return paths.length > 0;
}
