import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/store/hooks';

/** The screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isAppActive = useAppSelector((state) => state.api.config.focused);
  return useIsFocused() && isAppActive;
}
