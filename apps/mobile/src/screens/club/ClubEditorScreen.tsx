import { useTranslation } from 'react-i18next';

import { ClubEditor } from '@/components/club/ClubEditor';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { QueryScreen } from '@/components/query/QueryScreen';
import { useGetOwnClubQuery } from '@/services/club/clubApi';

export function ClubEditorScreen() {
  const { t } = useTranslation();
  const query = useGetOwnClubQuery();
  const header = <ScreenHeader title={t('club.editor.title')} />;

  if (query.currentData === undefined) return <QueryScreen header={header} query={query} />;
  return <ClubEditor header={header} club={query.currentData} />;
}
