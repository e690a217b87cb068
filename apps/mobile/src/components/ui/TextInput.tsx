import { type Ref, use, useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { useThemeColors } from '@/theme/ThemeProvider';

import { IsWindowShownContext } from './overlay/ThemedModal';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput | null>;
}

export function TextInput({ ref, autoFocus, ...props }: TextInputProps) {
  const colors = useThemeColors();
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(ref, () => inputRef.current);

  // Android opens no keyboard for an input that takes the focus before its modal is shown.
  const isWindowShown = use(IsWindowShownContext);
  useEffect(() => {
    if (autoFocus && isWindowShown) inputRef.current?.focus();
  }, [autoFocus, isWindowShown]);

  return (
    <NativeTextInput
      ref={inputRef}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors['foreground-secondary']}
      cursorColor={colors.primary}
      {...props}
    />
  );
}
