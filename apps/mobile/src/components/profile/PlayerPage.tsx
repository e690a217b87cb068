import type { PlayerDetail } from '@lucarne/contracts';
import FileDown from 'lucide-react-native/icons/file-down';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ConnectButton } from '@/components/network/ConnectButton';
import { InviteButton } from '@/components/opportunities/owner/InviteButton';
import type { QueryResult } from '@/components/query/queryResult';
import { QueryScreen } from '@/components/query/QueryScreen';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { SaveToShortlistButton } from '@/components/shortlists/SaveToShortlistButton';
import { Button } from '@/components/ui/Button';
import { AccountContext } from '@/context/AccountContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { isUnavailableError } from '@/services/http/apiError';

import { PlayerProfileView } from './PlayerProfileView';
import { ProfileSkeleton } from './ProfileSkeleton';
import { UnavailableProfileState } from './UnavailableProfileState';

function ProfessionalActions({ player }: { player: PlayerDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <SaveToShortlistButton player={player} />
      </View>
      <Button
        variant="secondary"
        icon={FileDown}
        label={t('profile.cv')}
        aria-label={t('profile.downloadCv')}
        onPress={() => navigation.navigate('CvPreview', { profileId: player.id })}
      />
    </View>
  );
}

/** A screen for someone else's profile. Its actions depend on who is signed in, if anyone is. */
export function PlayerPage({ query }: { query: QueryResult<PlayerDetail> }) {
  const { t } = useTranslation();
  const account = use(AccountContext);
  const isProfessional = account !== null && account.role !== 'player';
  const shownPlayer = isUnavailableError(query.error) ? undefined : query.currentData;
  const safetyMenu = shownPlayer && (
    <SafetyMenu userId={shownPlayer.userId} displayName={shownPlayer.displayName} />
  );

  return (
    <QueryScreen
      header={<ScreenHeader title={t('profile.playerTitle')} actions={safetyMenu} />}
      query={query}
      renderFooter={(player) => isProfessional && <ProfessionalActions player={player} />}
      skeleton={<ProfileSkeleton />}
      unavailableState={<UnavailableProfileState error={query.error} />}
    >
      {(player) => (
        <PlayerProfileView player={player}>
          {account?.role === 'club' && <InviteButton player={player} />}
          {isProfessional && <ConnectButton userId={player.userId} />}
        </PlayerProfileView>
      )}
    </QueryScreen>
  );
}
