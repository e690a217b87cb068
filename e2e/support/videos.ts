import { writeFile } from 'node:fs/promises';

import { type Locator, type Page, test } from '@playwright/test';

import { chooseFile, pressButton } from './actions';

/** Picks `file` from the Video Manager, in English. */
export async function pickVideo(page: Page, file: Buffer): Promise<void> {
  // Playwright takes many seconds to pass a buffer of several megabytes to the page.
  const filePath = test.info().outputPath('clip.mp4');
  await writeFile(filePath, file);

  await pressButton(page, 'Add a highlight');
  await chooseFile(page, /^Choose from gallery/, filePath);
}

/** Submits the details of a picked video, in English. */
export async function submitVideo(page: Page, title: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(page, /^Upload .*MB/);
}

/** `x` and `y` are fractions of the element's size. */
export async function tapAtFraction(locator: Locator, { x, y }: { x: number; y: number }) {
  const { width, height } = await locator.evaluate((element) => element.getBoundingClientRect());
  await locator.click({ position: { x: x * width, y: y * height } });
}
