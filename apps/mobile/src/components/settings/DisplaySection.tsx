import { useTranslation } from 'react-i18next';

import { ListCell, ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, selectPreferences } from '@/store/preferencesSlice';
import { THEME_PREFERENCES } from '@/theme/ThemeProvider';

import { LanguageSwitch } from './LanguageSwitch';

export function DisplaySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const themeOptions = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));

  return (
    <Section title={t('settings.display')}>
      <ListGroup>
        <ListCell>
          <Text variant="label">{t('settings.language')}</Text>
          <LanguageSwitch />
        </ListCell>
        <ListCell>
          <Text variant="label">{t('settings.theme')}</Text>
          <SegmentedControl
            label={t('settings.theme')}
            options={themeOptions}
            value={preferences.theme}
            onChange={(theme) => dispatch(preferencesChanged({ theme }))}
          />
        </ListCell>
      </ListGroup>
    </Section>
  );
}
