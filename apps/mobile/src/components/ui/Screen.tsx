import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastOffset } from './overlay/ToastOffset';
import { type RefreshProps, useRefreshControl } from './useRefreshControl';

export const SCREEN_CONTENT_CLASSES = 'grow gap-5 p-4';
/** Without the safe area. */
export const TAB_BAR_HEIGHT = 56;

export interface ScreenProps {
  /** A `Header`, unless the navigator renders one. */
  header?: ReactNode;
  /** Actions pinned under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFooter(props: ViewProps) {
  return <View className="gap-2 border-t border-border bg-header px-4 py-3" {...props} />;
}

/** A screen without scrolling or padding, for a `List` or a custom layout. */
export function Screen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset itself.
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset((footer ? footerHeight : 0) + (hasTabBar ? TAB_BAR_HEIGHT : 0));

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      <View className="flex-1">{children}</View>
      {Boolean(footer) && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
      {!hasTabBar && (
        <View
          className={footer ? 'bg-header' : 'bg-background'}
          style={{ height: insets.bottom }}
        />
      )}
    </View>
  );
}

export function ScrollScreen({
  header,
  footer,
  children,
  ...refreshProps
}: ScreenProps & RefreshProps) {
  const refreshControl = useRefreshControl(refreshProps);
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        contentContainerClassName={SCREEN_CONTENT_CLASSES}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
