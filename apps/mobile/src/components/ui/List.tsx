import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlashListCell } from './FlashListCell';
import { Notice } from './Notice';
import { SkeletonList } from './Skeleton';
import { Spinner } from './Spinner';
import { type RefreshProps, useRefreshControl } from './useRefreshControl';

const CONTENT_STYLE = { padding: 16 };
// By default FlashList anchors the first visible row, which hides a row inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

export interface ListProps<Item>
  extends Omit<FlashListProps<Item>, keyof RefreshProps>, RefreshProps {
  emptyState: ReactElement;
  /** Shows skeletons while `data` is empty, and otherwise a spinner under the last row. */
  loading?: boolean;
  /** Full-width rows between dividers, for a dense list, instead of cards. */
  divided?: boolean;
  /** Shows under the last row. */
  errorMessage?: string;
  onRetry?: () => unknown;
}

function CardSeparator() {
  return <View className="h-3" />;
}

function RowDivider() {
  return <View className="h-px bg-border" />;
}

/** A virtualized list with its loading, empty and error states. */
export function List<Item>({
  emptyState,
  loading,
  divided,
  errorMessage,
  onRetry,
  refreshing,
  onRefresh,
  ...listProps
}: ListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl({ refreshing, onRefresh });

  const hasRows = Boolean(listProps.data?.length);

  function renderStatus() {
    if (loading) return <Spinner className="mt-4" />;
    if (errorMessage === undefined) return null;
    const action = onRetry && { label: t('common.actions.retry'), onPress: () => onRetry() };
    return <Notice tone="error" message={errorMessage} action={action} className="mt-3" />;
  }

  const footer = (
    <View className={divided ? 'border-t border-border px-4 pb-4' : ''}>{renderStatus()}</View>
  );

  return (
    <FlashList
      contentContainerStyle={divided && hasRows ? undefined : CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      CellRendererComponent={FlashListCell}
      ItemSeparatorComponent={divided ? RowDivider : CardSeparator}
      ListEmptyComponent={loading ? <SkeletonList /> : emptyState}
      ListFooterComponent={hasRows ? footer : null}
      {...listProps}
    />
  );
}
