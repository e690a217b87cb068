import { setMaxListeners } from 'node:events';
import { format } from 'node:util';
import vm from 'node:vm';

import { readBundle } from './bundles';
import { createExpoGlobal } from './stubs/expo-modules';
import { createGestures } from './stubs/gestures';
import { createStub, type Host } from './stubs/host';
import { createTurboModuleProxy } from './stubs/turbo-modules';
import { createViewTree } from './stubs/view-tree';
import { createWorkletGlobals } from './stubs/worklets';

// V8 has these, and Hermes does not. A new context already lacks Node's and the web's globals.
const MISSING_BUILT_INS = [
  ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
    (name) => `Intl.${name}`,
  ),
  ...['Array.prototype.toSorted', 'Object.groupBy', 'Map.groupBy'],
  ...['WebAssembly', 'SharedArrayBuffer', 'Atomics'],
];
const FRAME_INTERVAL_MS = 16;

interface AppGlobals {
  Object: ObjectConstructor;
  Uint8Array: Uint8ArrayConstructor;
  __rctDeviceEventEmitter: { emit: Host['emitDeviceEvent'] };
  RN$AppRegistry: { runApplication: (name: string, parameters: object) => void };
}

/** Timers with numeric IDs, as on a phone, that stop when `signal` aborts. */
function createTimers(signal: AbortSignal) {
  const wrapScheduler =
    (schedule: typeof setTimeout | typeof setInterval) =>
    (callback: () => void, delayMs?: number) =>
      Number(schedule(() => signal.aborted || callback(), delayMs).unref());
  const scheduleTimeout = wrapScheduler(setTimeout);
  return {
    setTimeout: scheduleTimeout,
    setInterval: wrapScheduler(setInterval),
    requestAnimationFrame: (callback: (timeMs: number) => void) =>
      scheduleTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

type LaunchOptions = Pick<
  Host,
  'platform' | 'storageDirectory' | 'galleryVideo' | 'completeSignIn'
>;

/** Runs a release bundle from its entry point, in a context that has only a phone's globals. */
export async function launchApp(apiUrl: string, options: LaunchOptions) {
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(0, signal);
  const errorMessages: string[] = [];
  const recordError = (...values: unknown[]) => errorMessages.push(format(...values));
  const viewTree = createViewTree();
  const host: Host = {
    ...options,
    signal,
    emitDeviceEvent: (name, payload) => appGlobals.__rctDeviceEventEmitter.emit(name, payload),
    copyBytes: (bytes) => new appGlobals.Uint8Array(bytes),
  };

  const gestures = createGestures(host);
  const getTurboModule = createTurboModuleProxy(host, viewTree, gestures);
  const context = vm.createContext({
    ...createTimers(signal),
    ...{ TextEncoder, atob, btoa },
    console: createStub({ error: recordError }),
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$handleException: recordError,
    RN$registerCallableModule: () => undefined,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    nativeFabricUIManager: viewTree.uiManager,
    nativeModuleProxy: new Proxy({}, { get: (_modules, name) => getTurboModule(String(name)) }),
    nativePerformanceNow: () => performance.now(),
    __nativeComponentRegistry__hasComponent: () => true,
    ...createWorkletGlobals(() => new appGlobals.Object()),
    expo: createExpoGlobal(host),
  });
  const appGlobals = vm.runInContext('globalThis', context) as AppGlobals;
  for (const name of MISSING_BUILT_INS) vm.runInContext(`delete globalThis.${name}`, context);

  const source = await readBundle(host.platform, apiUrl);
  // With the real path, Playwright spends a minute formatting the bundle's source for each error.
  vm.runInContext(source, context, { filename: `${host.platform}/main.jsbundle` });
  if (errorMessages.length > 0) throw new Error(`The bundle failed to load: ${errorMessages[0]}`);
  appGlobals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  return { viewTree, gestures, appGlobals, errorMessages, close: () => abortController.abort() };
}

export type RunningApp = Awaited<ReturnType<typeof launchApp>>;
