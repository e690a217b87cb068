import { MAX_PAGE_SIZE } from '@lucarne/contracts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getPagedItems } from '@/services/http/pagedQuery';
import { useListShortlistsInfiniteQuery } from '@/services/shortlists/shortlistsApi';

import { SaveToShortlistDialog } from './SaveToShortlistDialog';

export function SaveToShortlistButton({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const query = useListShortlistsInfiniteQuery({
    playerProfileId: profileId,
    limit: MAX_PAGE_SIZE,
  });
  const shortlists = getPagedItems(query.currentData);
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
      <SaveToShortlistDialog
        visible={isOpen}
        profileId={profileId}
        query={query}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
