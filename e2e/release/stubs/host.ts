import type { Platform } from '../bundles';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };

/** What the stubs need from the simulated phone that they are part of. */
export interface Host {
  platform: Platform;
  /** Holds the app's document and cache directories. */
  storageDirectory: string;
  /** What the gallery and the document picker return. */
  galleryVideo: { filePath: string; durationSec: number };
  /** Aborted when the app is closed. */
  signal: AbortSignal;
  emitDeviceEvent: (name: string, payload: unknown) => void;
  /** Copies bytes into the app's realm, where `instanceof Uint8Array` must hold. */
  copyBytes: (bytes: Uint8Array) => Uint8Array;
  /** Completes the hosted sign-in page, and returns the URL that it redirects to. */
  completeSignIn: (authorizeUrl: string) => Promise<string>;
}

/** A native module whose other methods do nothing. */
export function createStub<Members extends object>(members: Members): Members {
  return new Proxy(members, {
    get: (target, name): unknown =>
      name in target || typeof name === 'symbol' || ['then', '__esModule'].includes(name)
        ? Reflect.get(target, name)
        : () => (name.endsWith('Async') ? Promise.resolve(null) : undefined),
  });
}
