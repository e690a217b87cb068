import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, TextInput, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { ScrollContent, useScrollToView } from '../ScrollContent';
import { Text } from '../Text';

export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      className="absolute inset-0 bg-black/60"
      onPress={onPress}
    />
  );
}

export function TitleBar({ title, onClose }: { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-b border-border py-1 pl-4 pr-1">
      <Text role="heading" variant="heading" numberOfLines={3} className="flex-1 py-2">
        {title}
      </Text>
      <IconButton
        icon={X}
        label={t('common.actions.close')}
        color="foreground-secondary"
        onPress={() => onClose()}
      />
    </View>
  );
}

/** The keyboard shrinks the panel, after which iOS leaves the focused input outside the viewport. */
function FocusedInputScroller() {
  const scrollToView = useScrollToView();
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const focusedInput = TextInput.State.currentlyFocusedInput();
      if (focusedInput) scrollToView?.(focusedInput);
    });
    return () => subscription.remove();
  }, [scrollToView]);
  return null;
}

interface DialogPanelProps {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function DialogPanel({ title, footer, onClose, children }: DialogPanelProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'center' }}>
      {/* A stray tap must not close a dialog that holds typed text. */}
      <Backdrop onPress={() => Keyboard.dismiss()} />
      <View
        className="w-[92%] max-w-md shrink self-center border border-border bg-surface"
        style={{ marginTop: insets.top + 8, marginBottom: insets.bottom + 8 }}
        onAccessibilityEscape={onClose}
      >
        <TitleBar title={title} onClose={onClose} />
        <ScrollView
          ref={scrollViewRef}
          className="grow-0"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <ScrollContent scrollViewRef={scrollViewRef} className="gap-4 p-4">
            {children}
            <FocusedInputScroller />
          </ScrollContent>
        </ScrollView>
        {Boolean(footer) && (
          <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
