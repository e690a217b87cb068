import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { ListCell, ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WifiOnlySwitch } from '@/components/videos/WifiOnlySwitch';
import { useAccount } from '@/context/AccountContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, selectPreferences } from '@/store/preferencesSlice';

export function DataUseSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playbackQuality } = useAppSelector(selectPreferences);
  const { role } = useAccount();
  const label = t('settings.quality.label');

  return (
    <Section title={t('settings.dataUse')}>
      <ListGroup>
        {role === 'player' && (
          <ListCell>
            <WifiOnlySwitch />
          </ListCell>
        )}
        <ListCell>
          <Field label={label} hint={t(`settings.quality.hints.${playbackQuality}`)}>
            <SegmentedControl
              label={label}
              options={[
                { value: 'auto', label: t('settings.quality.auto') },
                { value: '360p', label: '360p' },
                { value: '720p', label: '720p' },
              ]}
              value={playbackQuality}
              onChange={(quality) => dispatch(preferencesChanged({ playbackQuality: quality }))}
            />
          </Field>
        </ListCell>
      </ListGroup>
    </Section>
  );
}
