import type { ShortlistItem } from '@lucarne/contracts';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OutboxEntryList } from '@/components/outbox/OutboxEntryList';
import { PagedRowList } from '@/components/query/PagedList';
import { ShortlistExportButton } from '@/components/shortlists/ShortlistExportButton';
import { ShortlistItemRow } from '@/components/shortlists/ShortlistItemRow';
import { ShortlistMenu } from '@/components/shortlists/ShortlistMenu';
import { ShortlistNoteDialog } from '@/components/shortlists/ShortlistNoteDialog';
import { useShortlist } from '@/components/shortlists/useShortlist';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { StackScreenProps } from '@/navigation/routes';
import { shortlistItemWrite, shortlistWrite } from '@/services/shortlists/shortlistWrites';

export function ShortlistDetailScreen({ navigation, route }: StackScreenProps<'ShortlistDetail'>) {
  const { t } = useTranslation();
  const { shortlistId } = route.params;
  const { shortlist, items, itemsQuery } = useShortlist(shortlistId);
  const [noteDialog, setNoteDialog] = useState<{ item: ShortlistItem; visible: boolean }>();
  const editNote = useCallback((item: ShortlistItem) => setNoteDialog({ item, visible: true }), []);

  const header = (
    <ScreenHeader
      title={shortlist?.name ?? t('shortlists.fallbackTitle')}
      subtitle={shortlist && t('shortlists.playerCount', { count: shortlist.itemCount })}
      actions={
        shortlist && (
          <>
            <ShortlistExportButton name={shortlist.name} items={items} />
            <ShortlistMenu shortlist={shortlist} />
          </>
        )
      }
    />
  );

  const unsentChanges = (
    <>
      <OutboxEntryList
        writes={[shortlistWrite]}
        isListed={({ payload }) => payload.shortlist.id === shortlistId}
        cardClassName="m-3"
      />
      <OutboxEntryList
        writes={[shortlistItemWrite]}
        isListed={({ payload }) =>
          payload.item.shortlistId === shortlistId && payload.isSaved === false
        }
        cardClassName="m-3"
      />
    </>
  );

  return (
    <Screen header={header}>
      <PagedRowList
        divided
        query={itemsQuery}
        rows={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={unsentChanges}
        renderItem={({ item }) => <ShortlistItemRow item={item} onEditNote={editNote} />}
        emptyState={
          <EmptyState
            icon={UserRoundSearch}
            title={t('shortlists.noPlayers.title')}
            message={t('shortlists.noPlayers.message')}
            action={{
              label: t('shortlists.findPlayers'),
              onPress: () => navigation.popTo('Home', { screen: 'PlayerSearch' }),
            }}
          />
        }
      />
      {noteDialog && (
        <ShortlistNoteDialog
          {...noteDialog}
          onClose={() => setNoteDialog({ ...noteDialog, visible: false })}
        />
      )}
    </Screen>
  );
}
