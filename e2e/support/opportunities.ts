import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export async function confirmPublication(page: Page): Promise<void> {
  await pressButton(page, 'Publish');
  await pressButton(page, 'Agree and publish');
}

/** Fills in an academy-level trial in the club's city, in English. */
export async function fillNewTrial(page: Page, title: string): Promise<void> {
  await pressButton(page, 'New opportunity');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Description' }).fill('Two sessions and a match.');
  await page.getByLabel('Date', { exact: true }).fill('2090-07-20');
  await page.getByLabel('Application deadline').fill('2090-07-10');
  await page.getByRole('checkbox', { name: 'Academy' }).click();
  await page.getByRole('radio', { name: 'Mixed' }).click();
}

export async function filterOpportunities(
  page: Page,
  { country, level }: { country: string; level: string },
): Promise<void> {
  await openTab(page, 'Opportunities');
  await pressButton(page, /^Filters/);
  await page.getByRole('checkbox', { name: level, exact: true }).click();
  await pressButton(page, 'Countries');
  await page.getByRole('searchbox').fill(country);
  await page.getByRole('checkbox', { name: country }).click();
  await pressButton(page, /^Done/);
  await pressButton(page, 'Show results');
}
