import { OverlayProvider as PortalProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import type { PropsWithChildren } from 'react';

import { ConfirmProvider } from './overlay/ConfirmProvider';
import { ToastOffsetProvider } from './overlay/ToastOffset';

/** Serves `useToast` and `useConfirm`. It needs the safe-area, keyboard and theme providers. */
export function OverlayProvider({ children }: PropsWithChildren) {
  return (
    <ToastOffsetProvider>
      <PortalProvider>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </PortalProvider>
    </ToastOffsetProvider>
  );
}
