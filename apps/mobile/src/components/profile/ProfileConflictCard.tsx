import type { PlayerProfile } from '@lucarne/contracts';
import uniq from 'lodash/uniq';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useLanguage } from '@/i18n/useLanguage';
import { resolveConflicts } from '@/services/profile/profileEditing';
import { type Conflict, getEditKey, mergeEdits } from '@/services/profile/profileMerge';
import { RESTRICTIONS, selectProfileEdit } from '@/services/profile/profileWrites';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { formatFieldValue } from './formatFieldValue';
import { useEditedProfile } from './useEditedProfile';

const VERSIONS = ['local', 'remote'] as const;
type Version = (typeof VERSIONS)[number];

function PhotoComparison({ savedProfile }: { savedProfile: PlayerProfile }) {
  const { t } = useTranslation();
  const profiles = { local: useEditedProfile(savedProfile), remote: savedProfile };

  return (
    <View className="flex-row gap-4">
      {VERSIONS.map((version) => (
        <View key={version} className="shrink gap-1">
          <Avatar
            variant="portrait"
            name={savedProfile.displayName}
            uri={profiles[version].photoUrl}
            size={88}
          />
          <Text variant="caption">{t(`profile.conflict.versions.${version}`)}</Text>
        </View>
      ))}
    </View>
  );
}

interface ConflictChoiceProps {
  conflict: Conflict;
  value: Version;
  onChange: (version: Version) => void;
}

function ConflictChoice({ conflict, ...groupProps }: ConflictChoiceProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name } = conflict.edit;
  const options = VERSIONS.map((value) => {
    const source = t(`profile.conflict.versions.${value}`);
    if (name === 'photoId') return { value, label: source };
    return { value, label: formatFieldValue(name, conflict[value], language), description: source };
  });

  return <RadioGroup label={t(`profile.fields.${name}`)} options={options} {...groupProps} />;
}

/** Shows both values of each field that two phones changed. The other fields are already saved. */
export function ProfileConflictCard({ savedProfile }: { savedProfile: PlayerProfile }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const edits = useAppSelector(selectProfileEdit)?.payload.edits ?? [];
  const { conflicts } = mergeEdits(savedProfile, edits);
  const [versionsByKey, setVersionsByKey] = useState<Record<string, Version>>({});

  // A later save by the other phone can end every conflict.
  const hasConflicts = conflicts.length > 0;
  useEffect(() => {
    if (!hasConflicts) void dispatch(resolveConflicts([]));
  }, [dispatch, hasConflicts]);

  /** A profile that the other phone hid stays hidden unless the player selects otherwise. */
  function getVersion({ edit }: Conflict): Version {
    return versionsByKey[getEditKey(edit)] ?? (edit.name in RESTRICTIONS ? 'remote' : 'local');
  }

  const choices = conflicts.map((conflict) => ({
    ...conflict,
    value: conflict[getVersion(conflict)],
  }));
  const [firstVersion = 'local', otherVersion] = uniq(conflicts.map(getVersion));

  return (
    <Card className={TONES.warning.boxClasses}>
      <Text role="alert" variant="heading">
        {t('profile.conflict.title')}
      </Text>
      <Text>{t('profile.conflict.message')}</Text>
      {conflicts.map((conflict) => {
        const key = getEditKey(conflict.edit);
        return (
          <View key={key} className="gap-1">
            <ConflictChoice
              conflict={conflict}
              value={getVersion(conflict)}
              onChange={(version) => setVersionsByKey({ ...versionsByKey, [key]: version })}
            />
            {key === 'photoId' && <PhotoComparison savedProfile={savedProfile} />}
          </View>
        );
      })}
      <Button
        label={t(`profile.conflict.keep.${otherVersion ? 'selection' : firstVersion}`)}
        onPress={() => dispatch(resolveConflicts(choices))}
      />
    </Card>
  );
}
