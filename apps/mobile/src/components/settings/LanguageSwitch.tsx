import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLanguage } from '@/i18n/useLanguage';
import { changeLanguage } from '@/services/account/changeLanguage';
import { useAppDispatch } from '@/store/hooks';

// Each language has its own name, so that a user who cannot read the current one finds theirs.
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
] as const;

export function LanguageSwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();

  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(nextLanguage) => dispatch(changeLanguage(nextLanguage))}
    />
  );
}
