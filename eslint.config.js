import { readdirSync } from 'node:fs';

import vitest from '@vitest/eslint-plugin';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const TOOLING_DIRECTORIES = ['./dev', './e2e', './bench'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const WORKSPACE_ZONES = [
  { target: './packages', from: ['./apps', ...TOOLING_DIRECTORIES] },
  { target: './apps/server', from: ['./apps/mobile', ...TOOLING_DIRECTORIES] },
  { target: './apps/mobile', from: ['./apps/server', ...TOOLING_DIRECTORIES] },
];

/**
 * Forbids each of `layers` to import an earlier one, so that they form no cycle. A layer is a path
 * under `directory`, or a list of paths that may import each other.
 */
function createLayerZones(directory, layers) {
  const layerPaths = layers.map((layer) => [layer].flat().map((name) => `${directory}/${name}`));
  return layerPaths.slice(1).map((target, index) => ({
    target,
    from: layerPaths.slice(0, index + 1).flat(),
    message: 'A layer imports only the layers listed after it in eslint.config.js.',
  }));
}

/** Makes a layer of every subdirectory. Those that `orderedNames` omits come first. */
function createSubdirectoryZones(directory, orderedNames) {
  const otherNames = readdirSync(new URL(directory, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !orderedNames.includes(entry.name))
    .map((entry) => entry.name);
  return createLayerZones(directory, [...otherNames, ...orderedNames]);
}

const SERVER_ZONES = [
  ...createLayerZones('./apps/server/src', [
    ['server.ts', 'worker.ts', 'admin.ts', 'app.ts', 'routes.ts', 'job-runner.ts'],
    'modules',
    'http',
    'access',
    ['database', 'infrastructure'],
  ]),
  ...createSubdirectoryZones('./apps/server/src/modules', [
    'moderation',
    'personal-data',
    'safety',
    'sharing',
    'shortlists',
    'profiles',
    'applications',
    'trial-day',
    'opportunities',
    'clubs',
    'players',
    'uploads',
    'videos',
    'media',
    'messages',
    'connections',
    'professionals',
    'accounts',
    'verification',
    'safety-warnings',
    'reports',
    'support',
    'notifications',
    'auth',
    'cities',
    'storage',
  ]),
];

const APP_ZONES = [
  ...createSubdirectoryZones('./apps/mobile/src', [
    'root',
    'adapters',
    'screens',
    'components',
    'hooks',
    'services',
    'store',
    'navigation',
    'context',
    'device',
    'theme',
    'utils',
    'i18n',
  ]),
  ...createSubdirectoryZones('./apps/mobile/src/services', [
    'session',
    'applicants',
    'roster',
    'opportunities',
    'applications',
    'videos',
    'profile',
    'media',
    'account',
    'documents',
    'offline',
    'http',
  ]),
  {
    target: './apps/mobile/src/components/ui',
    from: ['./apps/mobile/src/components', './apps/mobile/src/services'],
    except: ['./ui'],
    message: 'The UI kit depends on no feature.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', '**/test-results', 'apps/mobile/{android,ios}']),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'apps/mobile/tsconfig.json', 'dev/preview/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      // TypeScript performs these checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',

      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: WORKSPACE_ZONES }],
    },
  },
  {
    files: ['apps/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...WORKSPACE_ZONES, ...SERVER_ZONES, ...APP_ZONES] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['apps/server/src/**/*.ts'],
    // The city import reads the data files of @lucarne/geo, not the media directory.
    ignores: [...TEST_FILES, 'apps/server/src/infrastructure/**', '**/city-import.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:)?fs(/|$)', message: 'Use infrastructure/file-store.' }] },
      ],
    },
  },
  {
    files: TEST_FILES,
    plugins: { vitest },
    rules: {
      // Asymmetric matchers are typed `any`, and expect() takes unbound mock methods.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
      'vitest/no-focused-tests': 'error',
    },
  },
);
