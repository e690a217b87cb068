import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { PagedList } from '@/components/query/PagedList';
import { ShortlistNameDialog } from '@/components/shortlists/ShortlistNameDialog';
import { ShortlistRow } from '@/components/shortlists/ShortlistRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import {
  useCreateShortlistMutation,
  useListShortlistsInfiniteQuery,
} from '@/services/shortlists/shortlistsApi';

export function ShortlistsScreen() {
  const { t } = useTranslation();
  const query = useListShortlistsInfiniteQuery();
  const [createShortlist] = useCreateShortlistMutation();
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
      <PagedList
        query={query}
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
        onSubmit={({ name }) => createShortlist({ name, playerProfileId: null }).unwrap()}
        onClose={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}
