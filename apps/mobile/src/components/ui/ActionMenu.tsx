import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './Button';
import { ListRow } from './ListRow';
import { Backdrop, TitleBar } from './overlay/DialogPanel';
import { ModalWindow } from './overlay/ModalWindow';
import type { ModalProps } from './overlay/ThemedModal';

const DISMISS_SWIPE_DISTANCE = 24;

export interface MenuAction extends Action {
  description?: string;
  destructive?: boolean;
}

interface ActionMenuProps extends Pick<ModalProps, 'visible' | 'title' | 'onClose'> {
  actions: readonly MenuAction[];
}

/** A downward swipe closes the menu. On Android, a modal needs a gesture root of its own. */
function SwipeableTitleBar({ title, onClose }: Pick<ModalProps, 'title' | 'onClose'>) {
  const swipe = Gesture.Pan()
    .withTestId('dismissSwipe')
    .activeOffsetY(DISMISS_SWIPE_DISTANCE)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <TitleBar title={title} onClose={onClose} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

/** The selected action runs after the menu has closed, so it can open a modal or a system picker. */
export function ActionMenu({ visible, title, actions, onClose }: ActionMenuProps) {
  const insets = useSafeAreaInsets();
  const selectedActionRef = useRef<MenuAction>(null);

  function selectAction(action: MenuAction) {
    selectedActionRef.current = action;
    onClose();
  }

  function runSelectedAction() {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <ModalWindow
      visible={visible}
      title={title}
      animationType="fade"
      onClose={onClose}
      onClosed={runSelectedAction}
    >
      <Backdrop onPress={onClose} />
      <View
        className="mt-auto max-h-[80%] border-t border-border bg-surface"
        style={{ paddingBottom: insets.bottom }}
        onAccessibilityEscape={onClose}
      >
        <SwipeableTitleBar title={title} onClose={onClose} />
        <ScrollView alwaysBounceVertical={false}>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              description={action.description}
              icon={action.icon}
              destructive={action.destructive}
              trailing={null}
              onPress={() => selectAction(action)}
            />
          ))}
        </ScrollView>
      </View>
    </ModalWindow>
  );
}
