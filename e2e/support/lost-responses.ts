import type { Page } from '@playwright/test';

import type { Backend } from './backend';

/** The API handles each request but the app gets no response, until the returned function runs. */
export async function dropResponses(page: Page, server: Backend): Promise<() => Promise<void>> {
  await page.route(`${server.config.publicUrl}/**`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  return () => page.unrouteAll({ behavior: 'wait' });
}
