// The app has no worklet, and Gesture Handler runs without Reanimated's several hundred modules.
jest.mock('react-native-reanimated', () => ({}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList renders no item without a measured size, and its own jestSetup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// The toast's transition sets state from a timer, outside act().
jest.mock('@gluestack-ui/toast/lib/OverlayAnimatePresence', () => ({
  OverlayAnimatePresence: ({ visible, children }: { visible?: boolean; children: unknown }) =>
    visible ? children : null,
}));

jest.mock('expo-video', () => jest.requireActual<object>('./fakeExpoVideo'));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } =
    jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    ...jest.requireActual<object>('expo-crypto'),
    randomUUID,
    digestStringAsync: (algorithm: string, text: string, options: { encoding: 'hex' | 'base64' }) =>
      Promise.resolve(createHash(algorithm).update(text).digest(options.encoding)),
  };
});
