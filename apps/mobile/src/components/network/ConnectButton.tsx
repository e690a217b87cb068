import type { ContactRefusalReason } from '@lucarne/contracts';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowError } from '@/components/form/useShowError';
import { useRefetchOnScreenFocus } from '@/components/query/useRefetchOnScreenFocus';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { hasErrorCode, isUnavailableError } from '@/services/http/apiError';
import {
  useGetConnectionStateQuery,
  useRequestConnectionMutation,
} from '@/services/network/connectionsApi';
import { requestAlertPermission } from '@/services/notifications/alerts';
import { useAppDispatch } from '@/store/hooks';

import { RequestAnswerButtons } from './RequestAnswerButtons';
import { useEndConnection } from './useEndConnection';

/** Why the two users cannot connect, and the step that can change it. */
function RefusalNotice({ reason }: { reason: ContactRefusalReason }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (reason === 'connection_not_allowed')
    return <Notice message={t('network.connect.notAllowed')} />;

  const nextSteps = {
    profile_incomplete: () => navigation.navigate('ProfileEditor'),
    guardian_consent_required: () =>
      navigation.navigate('ProfileEditor', { field: 'guardianConsent' }),
    verification_required: () => navigation.navigate('Verification'),
    professional_not_verified: () => navigation.push('Directory', { isVerified: true }),
  };
  return (
    <Notice
      message={t(`verification.refusals.${reason}.message`)}
      action={{ label: t(`verification.refusals.${reason}.action`), onPress: nextSteps[reason] }}
    />
  );
}

interface ConnectButtonProps {
  userId: string;
  variant?: 'primary' | 'secondary';
}

/** The next step with a user: connect, answer or write. Renders nothing for an unreachable user. */
export function ConnectButton({ userId, variant = 'secondary' }: ConnectButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const query = useGetConnectionStateQuery(userId);
  const [requestConnection, { isLoading: isRequesting }] = useRequestConnectionMutation();
  const withdrawRequest = useEndConnection('withdraw');
  useRefetchOnScreenFocus(query);
  const { state, connectionId, resendAt, refusalReason } = query.currentData ?? {};

  async function sendRequest(): Promise<void> {
    const { error } = await requestConnection({ toUserId: userId });
    // After a lost response, the retry finds the request that it meant to send.
    if (error && !hasErrorCode(error, 'connection_already_exists')) showError(error);
    else await dispatch(requestAlertPermission());
  }

  if (isUnavailableError(query.error)) return null;
  if (state === 'not_allowed')
    return <RefusalNotice reason={refusalReason ?? 'connection_not_allowed'} />;
  if (state === 'outgoing' && connectionId) {
    const action = {
      label: t('network.withdraw.action'),
      onPress: () => withdrawRequest(connectionId),
    };
    return <Notice icon={Clock} message={t('network.connect.outgoing')} action={action} />;
  }
  if (state === 'declined' && resendAt) {
    const date = formatDate(resendAt, 'long');
    return <Notice icon={Clock} message={t('network.connect.declined', { date })} />;
  }
  if (state === 'incoming' && connectionId) {
    return (
      <View className="gap-2">
        <Notice icon={UserRoundPlus} message={t('network.connect.incoming')} />
        <RequestAnswerButtons connectionId={connectionId} />
      </View>
    );
  }
  if (state === 'connected' && connectionId) {
    return (
      <Button
        variant={variant}
        icon={MessageSquare}
        label={t('network.connect.message')}
        onPress={() => navigation.navigate('MessageThread', { connectionId })}
      />
    );
  }
  return (
    <Button
      variant={variant}
      icon={UserRoundPlus}
      label={t('network.connect.action')}
      busy={isRequesting || query.isFetching}
      onPress={sendRequest}
    />
  );
}
