import { useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastOffset } from './overlay/ToastOffset';
import { SCREEN_CONTENT_CLASSES, ScreenFooter, type ScreenProps } from './Screen';
import { ScrollContent } from './ScrollContent';

// Space under the caret for the rest of the input and its error message.
const CARET_MARGIN = 56;

/** A stack or modal screen whose focused input and footer stay above the keyboard. */
export function FormScreen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset(footerHeight);

  return (
    <View className="flex-1 bg-background">
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <ScrollContent scrollViewRef={scrollViewRef} className={SCREEN_CONTENT_CLASSES}>
          {children}
        </ScrollContent>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
      <View className={footer ? 'bg-header' : 'bg-background'} style={{ height: insets.bottom }} />
    </View>
  );
}
