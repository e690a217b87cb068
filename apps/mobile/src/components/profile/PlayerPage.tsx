import type { PlayerDetail } from '@lucarne/contracts';
import { skipToken } from '@reduxjs/toolkit/query';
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
import { Notice } from '@/components/ui/Notice';
import { AccountContext } from '@/context/AccountContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { isUnavailableError } from '@/services/http/apiError';
import { useGetConnectionStateQuery } from '@/services/network/connectionsApi';

import { PlayerProfileView } from './PlayerProfileView';
import { ProfileSkeleton } from './ProfileSkeleton';
import { UnavailableProfileState } from './UnavailableProfileState';
import { useRecordView } from './useRecordView';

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
  const { error: contactError } = useGetConnectionStateQuery(
    isProfessional && shownPlayer ? shownPlayer.userId : skipToken,
  );
  // A share link can show a child whom this professional may not otherwise see.
  const isLinkOnly = isUnavailableError(contactError);
  const hasActions = isProfessional && !isLinkOnly;
  useRecordView('players', isProfessional ? shownPlayer?.id : undefined);
  const safetyMenu = shownPlayer && (
    <SafetyMenu userId={shownPlayer.userId} displayName={shownPlayer.displayName} />
  );

  return (
    <QueryScreen
      header={<ScreenHeader title={t('profile.playerTitle')} actions={safetyMenu} />}
      query={query}
      renderFooter={(player) => hasActions && <ProfessionalActions player={player} />}
      skeleton={<ProfileSkeleton />}
      unavailableState={<UnavailableProfileState error={query.error} />}
    >
      {(player) => (
        <PlayerProfileView player={player}>
          {isLinkOnly && <Notice message={t('verification.linkOnly')} />}
          {hasActions && account.role === 'club' && <InviteButton player={player} />}
          {hasActions && <ConnectButton userId={player.userId} />}
        </PlayerProfileView>
      )}
    </QueryScreen>
  );
}
