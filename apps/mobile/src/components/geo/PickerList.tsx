import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { FlashListCell } from '@/components/ui/FlashListCell';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';

const MAX_QUERY_LENGTH = 100;

interface PickerListProps<Item> {
  searchLabel: string;
  autoFocus: boolean;
  /** Runs again whenever its identity changes, so memoize it. */
  searchItems: (query: string) => Item[];
  renderRow: (item: Item) => ReactElement;
  noMatchState: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>;
  /** Replaces `noMatchState` while the items are loading or have failed to load. */
  placeholder?: ReactElement;
  /** Controls under the search field. */
  toolbar?: ReactNode;
  /** Shown after the last row. */
  listFooter?: ReactElement;
  /** Actions pinned under the list. */
  footer?: ReactNode;
}

/** The body of a full-screen picker: a search field above its results, clear of the keyboard. */
export function PickerList<Item>({
  searchLabel,
  autoFocus,
  searchItems,
  renderRow,
  noMatchState,
  placeholder,
  toolbar,
  listFooter,
  footer,
}: PickerListProps<Item>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The keyboard covers the bottom inset that Screen reserves.
  const keyboardPadding = Math.max(keyboardHeight - insets.bottom, 0);

  const listRef = useRef<FlashListRef<Item>>(null);
  const [query, setQuery] = useState('');
  // Not deferred: FlashList truncates its layouts while it renders, so an interrupted render throws.
  const items = useMemo(() => searchItems(query), [searchItems, query]);

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const clearAction = { label: t('search.noMatch.clear'), onPress: () => changeQuery('') };

  return (
    <View className="flex-1" style={{ paddingBottom: keyboardPadding }}>
      <Screen footer={footer}>
        <View className="gap-3 border-b border-border px-4 py-3">
          <SearchField
            label={searchLabel}
            value={query}
            autoFocus={autoFocus}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={changeQuery}
          />
          {toolbar}
        </View>
        {/* Rows are stateless, so they are keyed by index and new results update them in place. */}
        <FlashList
          ref={listRef}
          data={items}
          renderItem={({ item }) => renderRow(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          CellRendererComponent={FlashListCell}
          ListEmptyComponent={placeholder ?? <EmptyState {...noMatchState} action={clearAction} />}
          ListFooterComponent={items.length > 0 ? listFooter : null}
        />
      </Screen>
    </View>
  );
}
