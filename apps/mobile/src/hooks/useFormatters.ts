import { useMemo } from 'react';

import { useLanguage } from '@/i18n/useLanguage';
import { createFormatters } from '@/utils/format';

export function useFormatters() {
  const language = useLanguage();
  return useMemo(() => createFormatters(language), [language]);
}
