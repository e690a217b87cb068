import type { Application, PlayerDetail } from '@lucarne/contracts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistorySection } from '@/components/applications/HistorySection';
import { ConnectButton } from '@/components/network/ConnectButton';
import { CancellationNotice } from '@/components/opportunities/CancellationNotice';
import { PlayerRow } from '@/components/players/PlayerRow';
import { useOpenPlayer } from '@/components/players/useOpenPlayer';
import { PlayerSections } from '@/components/profile/PlayerSections';
import { useRecordView } from '@/components/profile/useRecordView';
import type { QueryResult } from '@/components/query/queryResult';
import { QueryView } from '@/components/query/QueryView';
import { ListCell, ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { HighlightsSection } from '@/components/videos/HighlightsSection';

import { ApplicantStatusLine } from './ApplicantStatusLine';
import { PrivateNote } from './PrivateNote';

interface ApplicantViewProps {
  application: Application;
  playerQuery: QueryResult<PlayerDetail>;
}

/** A compact row replaces the profile's header, which would push the featured video off screen. */
export function ApplicantView({ application, playerQuery }: ApplicantViewProps) {
  const { t } = useTranslation();
  const openPlayer = useOpenPlayer();
  useRecordView(
    'applications',
    application.player && playerQuery.currentData ? application.id : undefined,
  );
  const unavailableNotice = (
    <Notice
      icon={EyeOff}
      title={t('applicants.unavailable.title')}
      message={t('applicants.unavailable.message')}
    />
  );

  return (
    <>
      {application.opportunity.isCancelled && <CancellationNotice />}
      {application.player ? (
        <View className="border border-border">
          <PlayerRow player={application.player} onPress={openPlayer} />
        </View>
      ) : (
        unavailableNotice
      )}
      <ListGroup>
        <ListCell>
          <ApplicantStatusLine application={application} />
          {application.message !== null && (
            <Text selectable>
              {t('applicants.quotedMessage', { message: application.message })}
            </Text>
          )}
        </ListCell>
        <PrivateNote application={application} />
      </ListGroup>
      {application.player && (
        <QueryView query={playerQuery} unavailableState={unavailableNotice}>
          {(player) => (
            <>
              <HighlightsSection player={player} />
              <PlayerSections player={player} />
            </>
          )}
        </QueryView>
      )}
      {application.player && <ConnectButton userId={application.player.userId} />}
      <HistorySection application={application} />
    </>
  );
}
