import { CONNECTION_RESEND_DELAY_DAYS, type ConnectionAnswerInput } from '@lucarne/contracts';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useFormatters } from '@/hooks/useFormatters';
import { useAnswerConnectionMutation } from '@/services/network/connectionsApi';
import { useMarkNotificationsReadMutation } from '@/services/notifications/notificationsApi';

interface RequestAnswerButtonsProps {
  connectionId: string;
  /** Called at the tap, before the response. */
  onAnswer?: () => void;
}

export function RequestAnswerButtons({ connectionId, onAnswer }: RequestAnswerButtonsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();
  const [answerConnection, { isLoading, originalArgs }] = useAnswerConnectionMutation();
  const [markRead] = useMarkNotificationsReadMutation();
  const pendingStatus = isLoading ? originalArgs?.status : undefined;

  async function sendAnswer(status: ConnectionAnswerInput['status']): Promise<void> {
    onAnswer?.();
    const { data, error } = await answerConnection({ connectionId, status });
    if (!data) return showError(error);
    void markRead({ connectionId });
    toast.showSuccess(t(`network.answer.${status}`, { name: data.otherUser.displayName }));
  }

  async function confirmDecline(): Promise<void> {
    const resendAt = dayjs().add(CONNECTION_RESEND_DELAY_DAYS, 'day').toISOString();
    const isConfirmed = await confirm({
      title: t('network.answer.declineTitle'),
      message: t('network.answer.declineMessage', { date: formatDate(resendAt, 'long') }),
      confirmLabel: t('network.answer.declineConfirm'),
      destructive: true,
    });
    if (isConfirmed) await sendAnswer('declined');
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className="min-w-[40%] grow"
        label={t('network.answer.decline')}
        busy={pendingStatus === 'declined'}
        disabled={pendingStatus === 'accepted'}
        onPress={confirmDecline}
      />
      <Button
        className="min-w-[40%] grow"
        label={t('network.answer.accept')}
        busy={pendingStatus === 'accepted'}
        disabled={pendingStatus === 'declined'}
        onPress={() => sendAnswer('accepted')}
      />
    </View>
  );
}
