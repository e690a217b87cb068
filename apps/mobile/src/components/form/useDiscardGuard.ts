import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from '@/components/ui/useConfirm';

/**
 * Asks before the screen closes with unsaved edits, by Back, a swipe or Android's back button.
 * After a save, call the returned function before navigating away.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean, onDiscard?: () => unknown): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  async function confirmNavigation(action: NavigationAction): Promise<void> {
    if (!isDisabledRef.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(action);
  }
  usePreventRemove(hasUnsavedEdits, ({ data }) => void confirmNavigation(data.action));

  return useCallback(function disableGuard() {
    isDisabledRef.current = true;
  }, []);
}
