import type { PlayerProfile } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/useFormatters';
import { discardProfileDraft } from '@/services/profile/draftEditing';
import { draftRebased, type ProfileDraft } from '@/services/profile/profileDraftSlice';
import { listChangedFields } from '@/services/profile/profileFields';
import { useAppDispatch } from '@/store/hooks';

const PROFILE_VERSIONS = ['local', 'remote'] as const;
export type ProfileVersion = (typeof PROFILE_VERSIONS)[number];

interface DraftConflictCardProps {
  draft: ProfileDraft;
  savedProfile: PlayerProfile;
  /** The version that the screen shows, and that the button keeps. */
  version: ProfileVersion;
  onChangeVersion: (version: ProfileVersion) => void;
}

export function DraftConflictCard({
  draft,
  savedProfile,
  version,
  onChangeVersion,
}: DraftConflictCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDateTime } = useFormatters();
  const fieldLabels = listChangedFields(draft.fields, savedProfile).map((name) =>
    t(`profile.fields.${name}`),
  );

  function keepVersion(): void {
    if (version === 'local') dispatch(draftRebased(savedProfile.updatedAt));
    else void dispatch(discardProfileDraft());
  }

  return (
    <Card className={TONES.warning.boxClasses}>
      <Text role="alert" variant="heading">
        {t('profile.conflict.title')}
      </Text>
      <Text>
        {t('profile.conflict.message', {
          time: formatDateTime(savedProfile.updatedAt),
          fields: fieldLabels.join(', '),
        })}
      </Text>
      <Field label={t('profile.conflict.shownVersion')}>
        <SegmentedControl
          label={t('profile.conflict.shownVersion')}
          options={PROFILE_VERSIONS.map((value) => ({
            value,
            label: t(`profile.conflict.versions.${value}`),
          }))}
          value={version}
          onChange={onChangeVersion}
        />
      </Field>
      <Button label={t(`profile.conflict.keep.${version}`)} onPress={keepVersion} />
    </Card>
  );
}
