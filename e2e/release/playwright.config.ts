import { defineConfig } from '@playwright/test';

import previewConfig from '../playwright.config';

export default defineConfig(previewConfig, { globalSetup: './global-setup.ts', testIgnore: [] });
