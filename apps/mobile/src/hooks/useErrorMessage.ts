import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/services/http/apiError';

function formatErrorMessage(error: unknown, t: TFunction): string {
  if (!isApiError(error)) return t('requests.errors.unexpected');
  return error.detail ?? t(`requests.errors.${error.kind}`);
}

/** Returns a function that gives the user's sentence for any error: the server's, when it has one. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => formatErrorMessage(error, t), [t]);
}
