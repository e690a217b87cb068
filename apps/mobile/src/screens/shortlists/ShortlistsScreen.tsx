import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OutboxEntryList } from '@/components/outbox/OutboxEntryList';
import { PagedRowList } from '@/components/query/PagedList';
import { ShortlistNameDialog } from '@/components/shortlists/ShortlistNameDialog';
import { ShortlistRow } from '@/components/shortlists/ShortlistRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { createShortlist, selectShortlists } from '@/services/shortlists/ownShortlists';
import { useListShortlistsInfiniteQuery } from '@/services/shortlists/shortlistsApi';
import { shortlistWrite } from '@/services/shortlists/shortlistWrites';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function ShortlistsScreen() {
  const { t } = useTranslation();
  const query = useListShortlistsInfiniteQuery();
  const dispatch = useAppDispatch();
  const shortlists = useAppSelector((state) => selectShortlists(state, query.currentData));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = () => setIsDialogOpen(true);

  const header = (
    <ScreenHeader
      title={t('navigation.tabs.Shortlists')}
      actions={<IconButton icon={Plus} label={t('shortlists.new')} onPress={openDialog} />}
    />
  );

  return (
    <Screen header={header}>
      <PagedRowList
        query={query}
        rows={shortlists}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <OutboxEntryList
            writes={[shortlistWrite]}
            isListed={({ payload }) => payload.isDeleted === true}
            cardClassName="mb-3"
          />
        }
        renderItem={({ item }) => <ShortlistRow shortlist={item} />}
        emptyState={
          <EmptyState
            icon={Bookmark}
            title={t('shortlists.empty.title')}
            message={t('shortlists.empty.message')}
            action={{ label: t('shortlists.empty.action'), icon: Plus, onPress: openDialog }}
          />
        }
      />
      <ShortlistNameDialog
        visible={isDialogOpen}
        title={t('shortlists.new')}
        submitLabel={t('shortlists.create')}
        onSubmit={({ name }) => dispatch(createShortlist(name))}
        onClose={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}
