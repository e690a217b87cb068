import type { PlayerSummary } from '@lucarne/contracts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { SaveToShortlistDialog } from './SaveToShortlistDialog';
import { usePlayerShortlists } from './usePlayerShortlists';

export function SaveToShortlistButton({ player }: { player: PlayerSummary }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { shortlists } = usePlayerShortlists(player.id);
  const savedCount = shortlists.filter(({ playerItemId }) => playerItemId !== null).length;

  return (
    <>
      <Button
        icon={savedCount > 0 ? BookmarkCheck : Bookmark}
        label={
          savedCount > 0
            ? t('shortlists.save.savedCount', { count: savedCount })
            : t('shortlists.save.action')
        }
        onPress={() => setIsOpen(true)}
      />
      <SaveToShortlistDialog visible={isOpen} player={player} onClose={() => setIsOpen(false)} />
    </>
  );
}
