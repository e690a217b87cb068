import type { ApplicationHistoryEntry, Language, OpportunityChange } from '@lucarne/contracts';

import { getCityNameColumn } from '../../database/city-names';
import type { Database } from '../../database/client';
import { hasSafetyWarning } from '../safety-warnings/scam-signals';

/** A stored `city` change holds city IDs, so that each reader gets the names in their language. */
async function replaceCityIds(
  database: Database,
  changes: OpportunityChange[],
  language: Language,
): Promise<void> {
  const cityChanges = changes.filter((change) => change.field === 'city');
  if (cityChanges.length === 0) return;

  const cityIds = cityChanges.flatMap((change) => [change.oldValue, change.newValue]).map(Number);
  const cities = await database
    .selectFrom('cities')
    .select(['id', `${getCityNameColumn(language)} as name`])
    .where('id', 'in', cityIds)
    .execute();
  const cityNames = new Map(cities.map((city) => [city.id, city.name]));
  for (const change of cityChanges) {
    change.oldValue = cityNames.get(Number(change.oldValue)) ?? null;
    change.newValue = cityNames.get(Number(change.newValue)) ?? null;
  }
}

/** Oldest first. */
export async function listHistoryEntries(
  database: Database,
  applicationId: string,
  language: Language,
): Promise<ApplicationHistoryEntry[]> {
  const entries = await database
    .selectFrom('applicationHistoryEntries')
    .select(['status', 'createdAt as at', 'note', 'changes', 'outcome'])
    .where('applicationId', '=', applicationId)
    .orderBy('id')
    .execute();
  const changes = entries.flatMap((entry) => entry.changes ?? []);
  await replaceCityIds(database, changes, language);
  return entries.map((entry) => {
    const changedTexts = entry.changes?.map((change) => change.newValue) ?? [];
    // The note of a withdrawal is the player's own.
    const clubTexts = entry.status === 'withdrawn' ? [] : [entry.note, ...changedTexts];
    return { ...entry, hasSafetyWarning: hasSafetyWarning(...clubTexts) };
  });
}

/** Removes the text that the two parties wrote. */
export function redactHistory(history: ApplicationHistoryEntry[]): ApplicationHistoryEntry[] {
  return history
    .filter((entry) => entry.changes === null)
    .map((entry) => ({ ...entry, note: null, hasSafetyWarning: false }));
}
