import type { ShortlistItem } from '@lucarne/contracts';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { PlayerRow } from '@/components/players/PlayerRow';
import { useOpenPlayer } from '@/components/players/useOpenPlayer';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RowText } from '@/components/ui/RowText';
import { Text } from '@/components/ui/Text';
import { getItemKey, shortlistItemWrite } from '@/services/shortlists/shortlistWrites';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useConfirmRemoval } from './useConfirmRemoval';

interface ShortlistItemRowProps {
  item: ShortlistItem;
  onEditNote: (item: ShortlistItem) => void;
}

function RemoveButton({ item }: { item: ShortlistItem }) {
  const { t } = useTranslation();
  const confirmRemoval = useConfirmRemoval();
  const dispatch = useAppDispatch();
  const label = item.player?.displayName ?? t('shortlists.unavailable.title');

  async function removeItem() {
    if (!(await confirmRemoval())) return;
    await dispatch(shortlistItemWrite.enqueue({ item, isSaved: false }));
  }

  return (
    <IconButton
      icon={BookmarkX}
      label={t('common.actions.removeItem', { label })}
      color="foreground-secondary"
      onPress={removeItem}
    />
  );
}

function NoteButton({ item, onEditNote }: ShortlistItemRowProps) {
  const { t } = useTranslation();
  const hasNote = item.note !== null;

  return (
    <Pressable
      role="button"
      accessibilityHint={hasNote ? t('shortlists.note.edit') : undefined}
      className="-mt-1 min-h-11 flex-row gap-2 px-4 py-3 active:bg-foreground/10"
      onPress={() => onEditNote(item)}
    >
      <View className="pt-0.5">
        <Icon icon={Pencil} color="primary" size={16} />
      </View>
      <Text color={hasNote ? 'foreground' : 'primary'} numberOfLines={4} className="flex-1">
        {item.note ?? t('shortlists.note.add')}
      </Text>
    </Pressable>
  );
}

export const ShortlistItemRow = memo(function ShortlistItemRow(props: ShortlistItemRowProps) {
  const { t } = useTranslation();
  const openPlayer = useOpenPlayer();
  const { player } = props.item;
  const entry = useAppSelector((state) =>
    shortlistItemWrite.selectEntry(state, getItemKey(props.item)),
  );

  return (
    <View className="bg-surface">
      {player ? (
        <PlayerRow
          player={player}
          trailing={<RemoveButton item={props.item} />}
          onPress={openPlayer}
        />
      ) : (
        <View className="flex-row items-center gap-3 py-2 pl-4 pr-1">
          <Icon icon={EyeOff} />
          <RowText
            title={t('shortlists.unavailable.title')}
            description={t('shortlists.unavailable.message')}
          />
          <RemoveButton item={props.item} />
        </View>
      )}
      <NoteButton {...props} />
      <OutboxStatus write={shortlistItemWrite} entry={entry} className="px-4 pb-3" />
    </View>
  );
});
