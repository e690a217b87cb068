import { fileURLToPath } from 'node:url';

import type { Page } from '@playwright/test';

import type { AppOptions } from './fixtures';

const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../../.data/screenshots', import.meta.url));

/** Together they cover both languages, both themes and the narrowest and widest phones. */
export const SCREENSHOT_VARIANTS = [
  { language: 'fr', theme: 'dark', width: 320 },
  { language: 'en', theme: 'light', width: 430 },
] satisfies AppOptions[];

/** Writes `.data/screenshots/<name>-<width>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const path = `${SCREENSHOT_DIRECTORY}/${name}-${page.viewportSize()?.width}.png`;
  await page.screenshot({ path, animations: 'disabled' });
}
