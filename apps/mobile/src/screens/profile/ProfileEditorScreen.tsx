import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ProfileEditor } from '@/components/profile/editor/ProfileEditor';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetOwnProfileQuery } from '@/services/profile/profileApi';

export function ProfileEditorScreen({ route }: StackScreenProps<'ProfileEditor'>) {
  const { t } = useTranslation();
  const profileQuery = useGetOwnProfileQuery();
  const profile = profileQuery.currentData;
  const isNew = profile?.isSaved === false;
  const header = (
    <ScreenHeader title={t(isNew ? 'profile.editor.createTitle' : 'profile.editor.editTitle')} />
  );

  if (profile === undefined) return <QueryScreen header={header} query={profileQuery} />;
  return (
    <ProfileEditor header={header} savedProfile={profile} initialField={route.params?.field} />
  );
}
