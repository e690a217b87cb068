import {
  CAREER_STATISTICS,
  type CareerEntry,
  type CareerStatistics,
  formatCareerEntry,
  type Language,
  sortCareerEntries,
  sumCareerStatistics,
} from '@lucarne/contracts';

import { i18n } from '@/i18n';
import { html, type Markup } from '@/services/documents/html';

import type { Cv } from './cvContent';
import { renderFlag } from './cvFlag';

type StatisticName = keyof CareerStatistics;

function renderCounts(statistics: CareerStatistics, columns: StatisticName[]): Markup[] {
  return columns.map((name) => html`<td class="count">${statistics[name] ?? '–'}</td>`);
}

function renderEntry(entry: CareerEntry, columns: StatisticName[], language: Language): Markup {
  const { years, role } = formatCareerEntry(entry, language);
  return html`<tr>
    <td class="years">${years}</td>
    <td>
      ${entry.country && renderFlag(entry.country, language)}<b><bdi>${entry.clubName}</bdi></b>
      <p class="secondary">${role}</p>
      <p class="secondary multiline">${entry.notes}</p>
    </td>
    ${renderCounts(entry, columns)}
  </tr>`;
}

/** A statistic that no entry reports has no column. */
export function renderCareer({ player: { careerEntries }, language }: Cv): Markup | null {
  if (careerEntries.length === 0) return null;
  const t = i18n.getFixedT(language);
  const totals = sumCareerStatistics(careerEntries);
  const columns = CAREER_STATISTICS.filter((name) => totals[name] !== null);

  const totalRow = html`<tr class="total">
    <td>${t('cv.total')}</td>
    <td class="secondary">${t('profile.career.selfReported')}</td>
    ${renderCounts(totals, columns)}
  </tr>`;

  return html`<section>
    <h2>${t('profile.fields.careerEntries')}</h2>
    <table>
      <thead>
        <tr>
          <th class="years">${t('cv.years')}</th>
          <th>${t('cv.club')}</th>
          ${columns.map((name) => html`<th class="count">${t(`football.statistics.${name}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${sortCareerEntries(careerEntries).map((entry) => renderEntry(entry, columns, language))}
        ${columns.length > 0 && totalRow}
      </tbody>
    </table>
  </section>`;
}
