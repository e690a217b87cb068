import type { OpportunitySummary } from '@lucarne/contracts';
import dayjs from 'dayjs';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CancelOpportunityDialog } from './CancelOpportunityDialog';
import { useCloseOpportunity } from './useCloseOpportunity';

interface OpportunityMenuProps {
  opportunity: Pick<OpportunitySummary, 'id' | 'title' | 'status' | 'isCancelled' | 'eventDate'>;
}

/** The header action with which a club edits, closes or cancels its published opportunity. */
export function OpportunityMenu({ opportunity }: OpportunityMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeOpportunity = useCloseOpportunity();
  const [openModal, setOpenModal] = useState<'menu' | 'cancellation' | null>(null);

  const editAction: MenuAction = {
    label: t('common.actions.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('OpportunityEditor', { opportunityId: opportunity.id }),
  };
  const closeAction: MenuAction = {
    label: t('opportunities.close.action'),
    description: t('opportunities.close.description'),
    icon: Lock,
    onPress: () => closeOpportunity(opportunity.id),
  };
  const cancelAction: MenuAction = {
    label: t('opportunities.cancel.action'),
    description: t('opportunities.cancel.description'),
    icon: Ban,
    destructive: true,
    onPress: () => setOpenModal('cancellation'),
  };

  const isEventPast =
    opportunity.status === 'closed' && dayjs().isAfter(opportunity.eventDate, 'day');
  const actions =
    opportunity.status === 'open'
      ? [editAction, closeAction, cancelAction]
      : [editAction, cancelAction];

  return (
    <>
      {opportunity.status !== 'draft' && !opportunity.isCancelled && !isEventPast && (
        <IconButton
          icon={EllipsisVertical}
          label={t('common.actions.more')}
          onPress={() => setOpenModal('menu')}
        />
      )}
      <ActionMenu
        visible={openModal === 'menu'}
        title={opportunity.title}
        actions={actions}
        onClose={() => setOpenModal(null)}
      />
      <CancelOpportunityDialog
        opportunityId={opportunity.id}
        visible={openModal === 'cancellation'}
        onClose={() => setOpenModal(null)}
      />
    </>
  );
}
