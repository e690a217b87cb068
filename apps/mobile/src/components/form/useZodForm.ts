import { zodResolver } from '@hookform/resolvers/zod';
import { createErrorMap } from '@lucarne/contracts';
import { useForm, type FieldValues, type UseFormProps } from 'react-hook-form';
import type { z } from 'zod';

import { useLanguage } from '@/i18n/useLanguage';

/**
 * Fields hold the input of `schema`, and `handleSubmit` passes on its output. A failed submission
 * shows messages in the current language and moves to the first invalid field.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options?: Omit<UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>, 'resolver'>,
) {
  const language = useLanguage();
  return useForm<Input, unknown, Output>({
    ...options,
    resolver: zodResolver(schema, { error: createErrorMap(language) }),
  });
}
