import { useCallback } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { applyFieldErrors } from '@/components/form/applyFieldErrors';
import { useToast } from '@/components/ui/useToast';
import { isApiError } from '@/services/http/apiError';

import { useErrorMessage } from './useErrorMessage';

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
