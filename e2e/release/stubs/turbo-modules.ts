import { pathToFileURL } from 'node:url';

import { getBundlePath } from '../bundles';
import type { Gestures } from './gestures';
import { createStub, type Host, SCREEN } from './host';
import { createNetworking } from './networking';
import type { ViewTree } from './view-tree';

// Optional modules that a release build does not have, or whose JavaScript fallback suffices.
const ABSENT_MODULE_NAMES = [
  'EXDevLauncher',
  'NativePerformanceCxx',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
];

type StorageCallback = (error: null, result?: unknown) => void;

function createAsyncStorage() {
  const values = new Map<string, string>();
  return {
    getAllKeys: (callback: StorageCallback) => callback(null, [...values.keys()]),
    multiGet: (keys: string[], callback: StorageCallback) =>
      callback(
        null,
        keys.map((key) => [key, values.get(key) ?? null]),
      ),
    multiSet(entries: [string, string][], callback: StorageCallback) {
      for (const [key, value] of entries) values.set(key, value);
      callback(null);
    },
    multiRemove(keys: string[], callback: StorageCallback) {
      for (const key of keys) values.delete(key);
      callback(null);
    },
  };
}

function defineConstants(constants: object) {
  return { ...constants, getConstants: () => constants };
}

/** Returns the function through which React Native looks up a native module by its name. */
export function createTurboModuleProxy(host: Host, viewTree: ViewTree, gestures: Gestures) {
  const isIos = host.platform === 'ios';
  const membersByName: Record<string, object> = {
    AppState: defineConstants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: defineConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    [isIos ? 'LinkingManager' : 'IntentAndroid']: { getInitialURL: () => Promise.resolve(null) },
    NativeDOMCxx: viewTree.measurements,
    NativeMicrotasksCxx: { queueMicrotask },
    Networking: createNetworking(host),
    PlatformConstants: defineConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      ...(isIos ? { osVersion: '27.0' } : { Version: 36 }),
    }),
    RNCAsyncStorage: createAsyncStorage(),
    RNCNetInfo: { getCurrentState: () => Promise.resolve({ type: 'wifi', isConnected: true }) },
    RNGestureHandlerModule: gestures.nativeModule,
    SourceCode: defineConstants({
      scriptURL: isIos ? pathToFileURL(getBundlePath('ios')).href : 'assets://index.android.bundle',
    }),
  };

  return (name: string) =>
    name.startsWith('Expo') || ABSENT_MODULE_NAMES.includes(name)
      ? null
      : createStub({ ...defineConstants({}), ...membersByName[name] });
}
