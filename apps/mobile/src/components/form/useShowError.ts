import { useCallback } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useToast } from '@/components/ui/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isApiError } from '@/services/http/apiError';

import { applyFieldErrors } from './applyFieldErrors';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** Returns a function that shows an error beside the fields of `form` it names, or in a toast. */
export function useShowError() {
  const toast = useToast();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    <Values extends FieldValues>(error: unknown, form?: Form<Values>): void => {
      if (form && isApiError(error) && applyFieldErrors(form, error.fieldErrors)) return;
      toast.showError(getErrorMessage(error));
    },
    [getErrorMessage, toast],
  );
}
