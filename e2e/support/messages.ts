import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export async function openThread(page: Page, contactName: RegExp): Promise<void> {
  await openTab(page, 'Network');
  await openTab(page, 'Contacts');
  await pressButton(page, contactName);
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await pressButton(page, 'Send');
}
