import type { BlockedUser } from '@lucarne/contracts';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowText } from '@/components/ui/RowText';
import { useConfirm } from '@/components/ui/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useUnblockUserMutation } from '@/services/safety/safetyApi';

import { ReportDialog } from './ReportDialog';

export const BlockedUserRow = memo(function BlockedUserRow({ user }: { user: BlockedUser }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const showError = useShowError();
  const [unblockUser, { isLoading, originalArgs: pendingUserId }] = useUnblockUserMutation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const name = user.displayName ?? t(`football.roles.${user.role}`);

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('safety.unblock.title', { name }),
      message: t('safety.unblock.message'),
      confirmLabel: t('safety.unblock.confirm'),
    });
    if (!isConfirmed) return;
    const { error } = await unblockUser(user.id);
    if (error) showError(error);
  }

  return (
    <Card className="p-3">
      <RowText
        title={name}
        description={t('safety.blockedUsers.blockedOn', { date: formatDate(user.blockedAt) })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={Flag}
          label={t('safety.report.action')}
          accessibilityHint={name}
          className="min-w-[40%] grow"
          onPress={() => setIsReportOpen(true)}
        />
        <Button
          variant="secondary"
          label={t('safety.unblock.action')}
          accessibilityHint={name}
          busy={isLoading && pendingUserId === user.id}
          className="min-w-[40%] grow"
          onPress={confirmUnblock}
        />
      </View>
      <ReportDialog
        targetType="user"
        targetId={user.id}
        visible={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </Card>
  );
});
