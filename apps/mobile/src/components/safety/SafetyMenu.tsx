import compact from 'lodash/compact';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { AccountContext } from '@/context/AccountContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BlockDialog } from './BlockDialog';
import { ReportDialog, type ReportTarget } from './ReportDialog';

interface SafetyMenuProps {
  /** For a club, its `ownerUserId`. */
  userId: string;
  displayName: string;
  /** The user's video or opportunity on screen, which can then be reported too. */
  content?: ReportTarget;
  /** For a list row. By default a block closes the screen, whose subject it hides. */
  keepsScreenOpen?: boolean;
  /** Listed first. */
  otherActions?: MenuAction[];
}

/** The action that reports or blocks a user. Renders nothing signed out, or for oneself. */
export function SafetyMenu({
  userId,
  displayName,
  content,
  keepsScreenOpen,
  otherActions = [],
}: SafetyMenuProps) {
  const { t } = useTranslation();
  const account = use(AccountContext);
  const navigation = useAppNavigation();
  const [openModal, setOpenModal] = useState<'menu' | 'report' | 'block' | null>(null);
  const userTarget: ReportTarget = { targetType: 'user', targetId: userId };
  const [reportTarget, setReportTarget] = useState(userTarget);

  if (account === null || account.id === userId) return null;

  function openReport(target: ReportTarget): void {
    setReportTarget(target);
    setOpenModal('report');
  }

  function closeScreen(): void {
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
    onPress: () => setOpenModal('block'),
  };

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('safety.menu')}
        onPress={() => setOpenModal('menu')}
      />
      <ActionMenu
        visible={openModal === 'menu'}
        title={displayName}
        actions={[...otherActions, ...reportActions, blockAction]}
        onClose={() => setOpenModal(null)}
      />
      <ReportDialog
        {...reportTarget}
        visible={openModal === 'report'}
        onClose={() => setOpenModal(null)}
      />
      <BlockDialog
        userId={userId}
        displayName={displayName}
        visible={openModal === 'block'}
        onBlocked={closeScreen}
        onClose={() => setOpenModal(null)}
      />
    </>
  );
}
