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
    setupFilesAfterEnv: ['<rootDir>/testing/setupGuards.ts', '<rootDir>/testing/setupLanguage.ts'],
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

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first render in a file also transpiles React Native's lazy imports.
  testTimeout: 60_000,
};
