import type { Subscribe } from './subscription';

export interface ConnectivityState {
  /** A network interface is connected; the server can still be unreachable. */
  isOnline: boolean;
  isCellular: boolean;
}

export interface ConnectivityAdapter {
  getState: () => Promise<ConnectivityState>;
  /** The listener first receives the current state, and can receive a state twice in a row. */
  subscribe: Subscribe<ConnectivityState>;
}
