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
  /** Shows under the last row. */
  errorMessage?: string;
  onRetry?: () => unknown;
}

function CardSeparator() {
  return <View className="h-3" />;
}

/** A virtualized list of cards with its loading, empty and error states. */
export function List<Item>({
  emptyState,
  loading,
  errorMessage,
  onRetry,
  refreshing,
  onRefresh,
  ...listProps
}: ListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl({ refreshing, onRefresh });

  function renderFooter() {
    if (!listProps.data?.length) return null;
    if (loading) return <Spinner className="mt-4" />;
    if (errorMessage === undefined) return null;
    const action = onRetry && { label: t('common.actions.retry'), onPress: () => onRetry() };
    return <Notice tone="error" message={errorMessage} action={action} className="mt-3" />;
  }

  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      CellRendererComponent={FlashListCell}
      ItemSeparatorComponent={CardSeparator}
      ListEmptyComponent={loading ? <SkeletonList /> : emptyState}
      ListFooterComponent={renderFooter()}
      {...listProps}
    />
  );
}
