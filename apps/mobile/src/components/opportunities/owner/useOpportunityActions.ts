import { getOpportunityGroup, type OpportunitySummary } from '@lucarne/contracts';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePublishOpportunityMutation } from '@/services/opportunities/opportunitiesApi';

import { useCloseOpportunity } from './useCloseOpportunity';

/** Returns a function that resolves to true when the club wants to take applications again. */
export function useConfirmReopening() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return ({ isDeadlinePassed = false } = {}) =>
    confirm({
      title: t('opportunities.reopen.title'),
      message: t(`opportunities.reopen.${isDeadlinePassed ? 'deadlineMessage' : 'message'}`),
      confirmLabel: t(`opportunities.reopen.${isDeadlinePassed ? 'editDeadline' : 'action'}`),
      cancelLabel: t('opportunities.reopen.keepClosed'),
    });
}

/** What a club can do with its published opportunity, the most likely first. */
export function useOpportunityActions(opportunity: OpportunitySummary): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const showError = useShowError();
  const closeOpportunity = useCloseOpportunity();
  const confirmReopening = useConfirmReopening();
  const [publishOpportunity] = usePublishOpportunityMutation();
  const opportunityId = opportunity.id;

  function openEditor(): void {
    navigation.navigate('OpportunityEditor', { opportunityId });
  }

  async function requestReopening(): Promise<void> {
    if (!(await confirmReopening(opportunity))) return;
    if (opportunity.isDeadlinePassed) return openEditor();
    const { error } = await publishOpportunity(opportunityId);
    if (error) showError(error);
    else toast.showSuccess(t('opportunities.reopen.success'));
  }

  const editAction = { label: t('common.actions.edit'), icon: Pencil, onPress: openEditor };
  const closeAction = {
    label: t('opportunities.close.action'),
    description: t('opportunities.close.description'),
    icon: Lock,
    onPress: () => closeOpportunity(opportunityId),
  };
  const reopenAction = {
    label: t('opportunities.reopen.action'),
    icon: LockOpen,
    onPress: requestReopening,
  };
  const duplicateAction = {
    label: t('opportunities.duplicate.action'),
    description: t('opportunities.duplicate.description'),
    icon: Copy,
    onPress: () => navigation.navigate('OpportunityEditor', { opportunityId, isCopy: true }),
  };

  if (getOpportunityGroup(opportunity) === 'past') return [duplicateAction];
  return [editAction, opportunity.status === 'open' ? closeAction : reopenAction, duplicateAction];
}
