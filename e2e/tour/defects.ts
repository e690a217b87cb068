import type { Page } from '@playwright/test';

import { findAccessibilityViolations } from '../support/accessibility';
import { TRANSLATIONS } from './translations';

// A translation key, an interpolation that got no value, or a missing value turned into a string.
const UNTRANSLATED_PATTERN = new RegExp(
  `\\b(${Object.keys(TRANSLATIONS.en).join('|')})\\.[a-z][\\w.]+|\\{\\{\\w*|\\b(undefined|NaN)\\b`,
  'g',
);

/** Runs in the page. */
function findLayoutDefects(): string[] {
  const viewportWidth = document.documentElement.clientWidth;

  function isInHorizontalScroller(element: Element | null): boolean {
    if (element === null) return false;
    const { overflowX } = getComputedStyle(element);
    return overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
  }

  function isOverflowing(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > viewportWidth + 1) && !isInHorizontalScroller(element);
  }

  function isClippedLabel(element: Element): boolean {
    const isLabel = element.closest('button, [role=button], [role=tab], [role=radio]') !== null;
    return isLabel && element.scrollWidth > element.clientWidth;
  }

  // Covered screens and inactive tabs stay in the DOM, under aria-hidden. A map crops its labels.
  const textElements = [
    ...document.body.querySelectorAll(':not([aria-hidden=true] *, [role=img] *)'),
  ].filter(
    (element) =>
      element.childElementCount === 0 && element.textContent && element.checkVisibility(),
  );
  return [
    ...(document.documentElement.scrollWidth > viewportWidth ? ['horizontal page scroll'] : []),
    ...textElements.filter(isOverflowing).map((element) => `overflow: ${element.textContent}`),
    ...textElements
      .filter(isClippedLabel)
      .map((element) => `clipped label: ${element.textContent}`),
  ];
}

/** Returns one line for each accessibility, translation or layout defect of the current screen. */
export async function findDefects(page: Page): Promise<string[]> {
  const untranslatedTexts = (await page.locator('body').innerText()).match(UNTRANSLATED_PATTERN);
  return [
    ...(untranslatedTexts ?? []).map((text) => `untranslated: ${text}`),
    ...(await page.evaluate(findLayoutDefects)),
    ...(await findAccessibilityViolations(page)),
  ];
}
