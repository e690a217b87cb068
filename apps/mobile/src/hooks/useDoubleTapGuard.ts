import { useCallback, useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * For a control whose action moves another one under the finger. After `blockTaps`, a view that has
 * `guardStyle` ignores the second tap of a double tap.
 */
export function useDoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return {
    guardStyle: { pointerEvents: isBlocking ? 'none' : 'auto' } as const,
    blockTaps: useCallback(() => setIsBlocking(true), []),
  };
}
