import { useTranslation } from 'react-i18next';

import { ClubHeader } from '@/components/club/ClubHeader';
import { OpenOpportunities } from '@/components/club/OpenOpportunities';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Text } from '@/components/ui/Text';
import { TextSection } from '@/components/ui/TextSection';
import type { StackScreenProps } from '@/navigation/routes';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useGetClubQuery } from '@/services/clubApi';

export function ClubPageScreen({ route }: StackScreenProps<'ClubPage'>) {
  const { t } = useTranslation();
  const query = useGetClubQuery(route.params.clubId);

  return (
    <QueryScreen header={<ScreenHeader title={t('club.title')} />} query={query}>
      {(club) => (
        <>
          <ClubHeader club={club} />
          <TextSection title={t('club.about')} text={club.description} />
          <OpenOpportunities
            clubId={club.id}
            emptyState={<Text color="foreground-secondary">{t('club.opportunities.empty')}</Text>}
          />
        </>
      )}
    </QueryScreen>
  );
}
