import type { Language } from '@lucarne/contracts';
import { getCountryName, getFlagSvg } from '@lucarne/geo';

import { html, type Markup } from '@/services/documents/html';

/** An image, because inline flags all use the same mask ID. */
export function renderFlag(country: string, language: Language): Markup {
  const dataUri = `data:image/svg+xml,${encodeURIComponent(getFlagSvg(country))}`;
  return html`<img class="flag" src="${dataUri}" alt="${getCountryName(country, language)}" />`;
}
