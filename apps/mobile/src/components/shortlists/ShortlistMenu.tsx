import type { Shortlist } from '@lucarne/contracts';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { deleteShortlist } from '@/services/shortlists/ownShortlists';
import { shortlistWrite } from '@/services/shortlists/shortlistWrites';
import { useAppDispatch } from '@/store/hooks';

import { ShortlistNameDialog } from './ShortlistNameDialog';

/** The header action that renames or deletes a shortlist. */
export function ShortlistMenu({ shortlist }: { shortlist: Shortlist }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const [openModal, setOpenModal] = useState<'menu' | 'rename' | null>(null);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('shortlists.delete.title', { name: shortlist.name }),
      message: t('shortlists.delete.message'),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteShortlist(shortlist));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.actions.more')}
        onPress={() => setOpenModal('menu')}
      />
      <ActionMenu
        visible={openModal === 'menu'}
        title={shortlist.name}
        actions={[
          { label: t('shortlists.rename'), icon: Pencil, onPress: () => setOpenModal('rename') },
          {
            label: t('shortlists.delete.action'),
            icon: Trash,
            destructive: true,
            onPress: confirmDeletion,
          },
        ]}
        onClose={() => setOpenModal(null)}
      />
      <ShortlistNameDialog
        visible={openModal === 'rename'}
        title={t('shortlists.rename')}
        submitLabel={t('common.actions.save')}
        name={shortlist.name}
        onSubmit={({ name }) =>
          dispatch(shortlistWrite.enqueue({ shortlist: { ...shortlist, name } }))
        }
        onClose={() => setOpenModal(null)}
      />
    </>
  );
}
