import type { PlayerSearchResult } from '@lucarne/contracts';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, type PagedQueryResult } from '@/components/query/PagedList';
import { SaveToShortlistDialog } from '@/components/shortlists/SaveToShortlistDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';

import { PlayerRow } from './PlayerRow';
import { useOpenPlayer } from './useOpenPlayer';

interface ResultRowProps {
  player: PlayerSearchResult;
  onSave: (player: PlayerSearchResult) => void;
}

const ResultRow = memo(function ResultRow({ player, onSave }: ResultRowProps) {
  const { t } = useTranslation();
  const saveButton = (
    <IconButton
      icon={BookmarkPlus}
      label={t('shortlists.save.action')}
      accessibilityHint={player.displayName}
      onPress={() => onSave(player)}
    />
  );
  return <PlayerRow player={player} trailing={saveButton} onPress={useOpenPlayer()} />;
});

interface PlayerSearchResultsProps {
  query: PagedQueryResult<PlayerSearchResult>;
  /** The searched name, when the results are only close to it. */
  unmatchedName: string | undefined;
  emptyState: ReactElement;
}

export function PlayerSearchResults({ unmatchedName, ...listProps }: PlayerSearchResultsProps) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<{ player: PlayerSearchResult; visible: boolean }>();
  const openDialog = useCallback(
    (player: PlayerSearchResult) => setDialog({ player, visible: true }),
    [],
  );

  return (
    <>
      <PagedList
        {...listProps}
        divided
        ListHeaderComponent={
          unmatchedName ? (
            <Notice message={t('search.closeMatches', { name: unmatchedName })} />
          ) : null
        }
        renderItem={({ item }) => <ResultRow player={item} onSave={openDialog} />}
      />
      {dialog && (
        <SaveToShortlistDialog
          {...dialog}
          onClose={() => setDialog({ ...dialog, visible: false })}
        />
      )}
    </>
  );
}
