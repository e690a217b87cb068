import { NavigationContext } from '@react-navigation/native';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';

/** The height of the focused screen's footer and tab bar, without the safe area. */
export const ToastOffsetContext = createContext(0);

/** Null inside a modal, because toasts are drawn under it. */
export const SetToastOffsetContext = createContext<((offset: number) => void) | null>(null);

export function ToastOffsetProvider({ children }: PropsWithChildren) {
  const [offset, setOffset] = useState(0);
  return (
    <SetToastOffsetContext value={setOffset}>
      <ToastOffsetContext value={offset}>{children}</ToastOffsetContext>
    </SetToastOffsetContext>
  );
}

/** Keeps toasts `offset` points above the bottom safe area while the calling screen has the focus. */
export function useToastOffset(offset: number): void {
  const navigation = use(NavigationContext);
  const setOffset = use(SetToastOffsetContext);
  useEffect(() => {
    if (navigation?.isFocused()) setOffset?.(offset);
    return navigation?.addListener('focus', () => setOffset?.(offset));
  }, [navigation, offset, setOffset]);
}
