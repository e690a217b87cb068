import compact from 'lodash/compact';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { AccountContext } from '@/context/AccountContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useBlockUserMutation } from '@/services/safety/safetyApi';

import { ReportDialog, type ReportTarget } from './ReportDialog';

interface SafetyMenuProps {
  /** For a club, its `ownerUserId`. */
  userId: string;
  displayName: string;
  /** The user's video or opportunity on screen, which can then be reported too. */
  content?: ReportTarget;
  /** For a list row. By default a block closes the screen, whose subject it hides. */
  keepsScreenOpen?: boolean;
}

/** The action that reports or blocks a user. Renders nothing signed out, or for oneself. */
export function SafetyMenu({ userId, displayName, content, keepsScreenOpen }: SafetyMenuProps) {
  const { t } = useTranslation();
  const account = use(AccountContext);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();
  const [blockUser, { isLoading: isBlocking }] = useBlockUserMutation();
  const [openModal, setOpenModal] = useState<'menu' | 'report' | null>(null);
  const userTarget: ReportTarget = { targetType: 'user', targetId: userId };
  const [reportTarget, setReportTarget] = useState(userTarget);

  if (account === null || account.id === userId) return null;

  function openReport(target: ReportTarget): void {
    setReportTarget(target);
    setOpenModal('report');
  }

  async function blockWhenConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('safety.block.title', { name: displayName }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await blockUser(userId);
    if (error) return showError(error);
    toast.showSuccess(t('safety.block.success', { name: displayName }));
    if (!keepsScreenOpen && navigation.isFocused()) navigation.goBack();
  }

  const reportActions = compact([content, userTarget]).map((target) => ({
    label: t(`safety.report.targets.${target.targetType}`),
    icon: Flag,
    onPress: () => openReport(target),
  }));
  const blockAction = {
    label: t('safety.block.action'),
    icon: Ban,
    destructive: true,
    onPress: blockWhenConfirmed,
  };

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('safety.menu')}
        disabled={isBlocking}
        onPress={() => setOpenModal('menu')}
      />
      <ActionMenu
        visible={openModal === 'menu'}
        title={displayName}
        actions={[...reportActions, blockAction]}
        onClose={() => setOpenModal(null)}
      />
      <ReportDialog
        {...reportTarget}
        visible={openModal === 'report'}
        onClose={() => setOpenModal(null)}
      />
    </>
  );
}
