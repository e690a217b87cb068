import type { Page } from '@playwright/test';
import axe from 'axe-core';

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // This rule treats the placeholder inside a picker's button as its label, which is above it.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

/** Returns one line for each element of the top screen or dialog that breaks a WCAG A or AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => {
    const topModal = [...document.querySelectorAll('[aria-modal]')].at(-1);
    return (window as unknown as { axe: typeof axe }).axe.run(topModal ?? document, options);
  }, AXE_OPTIONS);
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
