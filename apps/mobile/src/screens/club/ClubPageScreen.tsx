import { useTranslation } from 'react-i18next';

import { ClubHeader } from '@/components/club/ClubHeader';
import { OpenOpportunities } from '@/components/club/OpenOpportunities';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ConnectButton } from '@/components/network/ConnectButton';
import { QueryScreen } from '@/components/query/QueryScreen';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { Text } from '@/components/ui/Text';
import { TextSection } from '@/components/ui/TextSection';
import { useAccount } from '@/context/AccountContext';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetClubQuery } from '@/services/club/clubApi';

export function ClubPageScreen({ route }: StackScreenProps<'ClubPage'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useGetClubQuery(route.params.clubId);
  const actions = query.currentData && (
    <SafetyMenu userId={query.currentData.ownerUserId} displayName={query.currentData.name} />
  );

  return (
    <QueryScreen header={<ScreenHeader title={t('club.title')} actions={actions} />} query={query}>
      {(club) => (
        <>
          <ClubHeader club={club} />
          {club.ownerUserId !== account.id && <ConnectButton userId={club.ownerUserId} />}
          <TextSection title={t('club.about')} text={club.description} />
          {club.hasSafetyWarning && <SafetyWarning targetType="user" targetId={club.ownerUserId} />}
          <OpenOpportunities
            clubId={club.id}
            emptyState={<Text color="foreground-secondary">{t('club.opportunities.empty')}</Text>}
          />
        </>
      )}
    </QueryScreen>
  );
}
