import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { ClubHeader } from '@/components/club/ClubHeader';
import { IncompleteClubNotice } from '@/components/club/IncompleteClubNotice';
import { OpenOpportunities } from '@/components/club/OpenOpportunities';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useCreateOpportunityAction } from '@/components/opportunities/owner/useCreateOpportunityAction';
import { QueryScreen } from '@/components/query/QueryScreen';
import { EmptySlot } from '@/components/ui/EmptySlot';
import { IconButton } from '@/components/ui/IconButton';
import { TextSection } from '@/components/ui/TextSection';
import { UnverifiedClubNotice } from '@/components/verification/VerificationHint';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGetOwnClubQuery } from '@/services/club/clubApi';

export function ClubScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createAction = useCreateOpportunityAction();
  const query = useGetOwnClubQuery();
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('club.edit')}
      onPress={() => navigation.navigate('ClubEditor')}
    />
  );

  return (
    <QueryScreen
      header={<ScreenHeader title={t('navigation.tabs.Club')} actions={editButton} />}
      query={query}
    >
      {(club) => (
        <>
          <ClubHeader club={club} />
          {club.kind === null ? <IncompleteClubNotice /> : <UnverifiedClubNotice />}
          <TextSection title={t('club.about')} text={club.description} />
          <OpenOpportunities
            clubId={club.id}
            emptyState={
              <EmptySlot {...createAction} description={t('club.opportunities.ownerHint')} />
            }
          />
        </>
      )}
    </QueryScreen>
  );
}
