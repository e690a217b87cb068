import type { Language } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/i18n';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage([i18n.language]);
}
