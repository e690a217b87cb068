import type { BlockedUser } from '@lucarne/contracts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowText } from '@/components/ui/RowText';
import { useConfirm } from '@/components/ui/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useUnblockUserMutation } from '@/services/safety/safetyApi';

export const BlockedUserRow = memo(function BlockedUserRow({ user }: { user: BlockedUser }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const showError = useShowError();
  const [unblockUser, { isLoading, originalArgs: pendingUserId }] = useUnblockUserMutation();
  const name = user.displayName ?? t(`football.roles.${user.role}`);

  async function unblockWhenConfirmed(): Promise<void> {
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
    <Card className="flex-row items-center p-3">
      <RowText
        title={name}
        description={t('safety.blockedUsers.blockedOn', { date: formatDate(user.blockedAt) })}
      />
      <Button
        variant="secondary"
        label={t('safety.unblock.action')}
        accessibilityHint={name}
        busy={isLoading && pendingUserId === user.id}
        className="max-w-[50%]"
        onPress={unblockWhenConfirmed}
      />
    </Card>
  );
});
