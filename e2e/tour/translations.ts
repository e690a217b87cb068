import { createRequire } from 'node:module';

import type { Language } from '@lucarne/contracts';

import type { en } from '../../apps/mobile/src/i18n/en';

export type Translation = typeof en;

// The app is a CommonJS package, whose named exports Playwright cannot import from an ES module.
const require = createRequire(import.meta.url);

export const TRANSLATIONS = {
  ...require('../../apps/mobile/src/i18n/en/index.ts'),
  ...require('../../apps/mobile/src/i18n/fr/index.ts'),
} as Record<Language, Translation>;
