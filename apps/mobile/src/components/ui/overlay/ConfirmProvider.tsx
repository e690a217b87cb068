import uniqueId from 'lodash/uniqueId';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  id: string;
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

interface OutletState {
  dialog: ReactNode;
  topOutletId: string | undefined;
  registerOutlet: (outletId: string) => () => void;
}

export const ConfirmContext = createContext<Confirm | null>(null);
const OutletContext = createContext<OutletState | null>(null);

/**
 * iOS presents a modal over another only when it is that modal's descendant. The confirmation
 * therefore renders in the `ConfirmOutlet` of the topmost modal, or here when no modal is open.
 */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ id: uniqueId(), options, resolve })),
    [],
  );

  // A request that a newer one replaces counts as cancelled. A settled promise ignores this call.
  useEffect(() => () => request?.resolve(false), [request]);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  const dialog = request && (
    <ConfirmDialog
      key={request.id}
      {...request.options}
      onResult={(isConfirmed) => {
        request.resolve(isConfirmed);
        setRequest((currentRequest) => (currentRequest === request ? null : currentRequest));
      }}
    />
  );

  return (
    <ConfirmContext value={confirm}>
      <OutletContext value={{ dialog, topOutletId: outletIds.at(-1), registerOutlet }}>
        {children}
      </OutletContext>
      {outletIds.length === 0 && dialog}
    </ConfirmContext>
  );
}

/** True until the last modal has left the screen; iOS cannot present a sibling modal before that. */
export function useHasOpenModal(): boolean {
  const { dialog, topOutletId } = use(OutletContext) ?? {};
  return topOutletId !== undefined || Boolean(dialog);
}

/** While its modal is closing, the outlet stays registered and so delays the confirmation. */
export function ConfirmOutlet({ isClosing }: { isClosing: boolean }) {
  const outletId = useId();
  const { dialog, topOutletId, registerOutlet } = use(OutletContext) ?? {};

  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  return topOutletId === outletId && !isClosing ? dialog : null;
}
