// Package name prefixes that publish ES modules, JSX or Flow, which Jest cannot load as they are.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack-ui',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'immer',
  'react-redux',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/setupNativeMocks.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/testing/setupGuards.ts',
      '<rootDir>/testing/setupLanguage.ts',
      '<rootDir>/testing/setupTimers.ts',
    ],
    // With real timers, FlashList and the tab navigator can set state outside act().
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.(css|tsv)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Only components and device adapters differ by platform, so the other tests run once, on Android.
const PLATFORM_TEST_PATTERNS = ['**/*.test.tsx', '**/adapters/**/*.test.ts'];

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    { ...createProject('ios'), testMatch: PLATFORM_TEST_PATTERNS },
    createProject('android'),
  ],
  // The default reserves one core, which leaves a single worker on a 2-core machine.
  // The `test` script limits each worker's heap: releasing a larger one can take longer than the
  // 500 ms that Jest allows a worker to exit.
  maxWorkers: '100%',
  // With an empty cache, the first render in a file also transpiles React Native's lazy imports.
  testTimeout: 120_000,
};
