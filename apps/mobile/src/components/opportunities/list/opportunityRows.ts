import type { OpportunitySummary } from '@lucarne/contracts';
import groupBy from 'lodash/groupBy';

export type OpportunityRow =
  | { type: 'heading'; id: string; date: string }
  | { type: 'opportunity'; id: string; opportunity: OpportunitySummary };

/** Inserts a heading before each event date. `opportunities` are already sorted by that date. */
export function createOpportunityRows(opportunities: OpportunitySummary[]) {
  const rows: OpportunityRow[] = [];
  const headingIndices: number[] = [];
  for (const [date, group] of Object.entries(groupBy(opportunities, 'eventDate'))) {
    headingIndices.push(rows.length);
    rows.push({ type: 'heading', id: date, date });
    for (const opportunity of group)
      rows.push({ type: 'opportunity', id: opportunity.id, opportunity });
  }
  return { rows, headingIndices };
}
