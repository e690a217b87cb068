import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { discardVideoDraft } from '@/services/videos/drafts/videoDraftActions';
import type { VideoDraft } from '@/services/videos/drafts/videoDraftSlice';
import { useAppDispatch } from '@/store/hooks';

/** Asks on Back whether to keep a whole clip. A reel is always kept: Back returns to its moments. */
export function LeaveDraftMenu({ draft }: { draft: VideoDraft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [menu, setMenu] = useState<{ visible: boolean; backAction: NavigationAction }>();
  const subject = draft.source.origin === 'camera' ? 'recording' : 'draft';

  usePreventRemove(draft.moments.length === 0, ({ data: { action } }) => {
    // The form's own buttons leave with `popTo`.
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setMenu({ visible: true, backAction: action });
  });

  function discardAndLeave() {
    void dispatch(discardVideoDraft());
    navigation.popTo('VideoManager');
  }

  if (menu === undefined) return null;
  return (
    <ActionMenu
      visible={menu.visible}
      title={t('videos.draft.leaveTitle')}
      actions={[
        {
          label: t('videos.draft.keep'),
          description: t('videos.draft.keepHint'),
          icon: Save,
          onPress: () => navigation.dispatch(menu.backAction),
        },
        {
          label: t(`videos.discard.${subject}.action`),
          description: t(`videos.discard.${subject}.message`),
          icon: Trash,
          destructive: true,
          onPress: discardAndLeave,
        },
      ]}
      onClose={() => setMenu({ ...menu, visible: false })}
    />
  );
}
