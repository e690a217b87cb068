import { getOpportunityGroup, type OpportunitySummary } from '@lucarne/contracts';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';

import { CancelOpportunityDialog } from './CancelOpportunityDialog';
import { useOpportunityActions } from './useOpportunityActions';

/** The header action with which a club manages its published opportunity. */
export function OpportunityMenu({ opportunity }: { opportunity: OpportunitySummary }) {
  const { t } = useTranslation();
  const actions = useOpportunityActions(opportunity);
  const [openModal, setOpenModal] = useState<'menu' | 'cancellation' | null>(null);
  const group = getOpportunityGroup(opportunity);

  const cancelAction: MenuAction = {
    label: t('opportunities.cancel.action'),
    description: t('opportunities.cancel.description'),
    icon: Ban,
    destructive: true,
    onPress: () => setOpenModal('cancellation'),
  };

  return (
    <>
      {group !== 'draft' && (
        <IconButton
          icon={EllipsisVertical}
          label={t('common.actions.more')}
          onPress={() => setOpenModal('menu')}
        />
      )}
      <ActionMenu
        visible={openModal === 'menu'}
        title={opportunity.title}
        actions={group === 'upcoming' ? [...actions, cancelAction] : actions}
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
