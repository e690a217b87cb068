import type { PlayerProfile } from '@lucarne/contracts';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { SearchFilters, UpdateFilters } from '@/utils/searchFilters';

import { usePlayerProfileQuery } from '../usePlayerProfileQuery';

function createProfileFilters({
  age,
  positions,
  level,
  genderCategory,
}: PlayerProfile): SearchFilters {
  return {
    position: positions,
    ...(age !== null && { minAge: age, maxAge: age }),
    ...(level !== null && { level: [level] }),
    ...(genderCategory !== null && { genderCategory: [genderCategory, 'mixed'] }),
  };
}

/** Sets the filters to the signed-in player's positions, age, level and gender category. */
export function ProfileFilterChip({ onChange }: { onChange: UpdateFilters }) {
  const { t } = useTranslation();
  const { data: profile } = usePlayerProfileQuery();
  if (!profile?.isSaved) return null;

  return (
    <Chip
      icon={Target}
      label={t('opportunities.list.profileFilters')}
      onPress={() => onChange(() => createProfileFilters(profile))}
    />
  );
}
