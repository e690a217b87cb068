import { formatPositions, type Language, type RosterItem } from '@lucarne/contracts';
import { stringify } from 'csv-stringify/sync';

import { TRIAL_DAY_TEXT } from '../../locales/trial-day';

// Excel splits on its locale's list separator. A `sep=` line would make it ignore the UTF-8 mark.
const DELIMITERS: Record<Language, string> = { en: ',', fr: ';' };

// Excel turns a note such as "4/5" into a date, and "0612" into a number, even between quotes.
const NUMERIC_TEXT_PATTERN = /^\d[\d\s.,:/%e+-]*$/i;

/** Adds the apostrophe that `escape_formulas` adds to a formula. */
function escapeNumericText(text: string): string {
  return NUMERIC_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function createRosterCsv(items: RosterItem[], language: Language): string {
  const { columns, outcomes, yes, no } = TRIAL_DAY_TEXT[language].roster;
  const records = items.map(
    ({ player, ...item }): Record<keyof typeof columns, string | number | null> => ({
      bibNumber: item.bibNumber,
      name: escapeNumericText(player.displayName),
      birthYear: player.birthYear,
      positions: formatPositions(player.positions, language),
      arrivalTime: item.arrivalTime,
      trialPassCode: item.trialPassCode,
      isConfirmed: item.attendanceStatus === 'confirmed' ? yes : no,
      isCheckedIn: item.isCheckedIn ? yes : no,
      rating: item.rating,
      privateNote: item.privateNote && escapeNumericText(item.privateNote),
      outcome: item.outcome && outcomes[item.outcome],
    }),
  );
  return stringify(records, {
    bom: true,
    header: true,
    columns,
    delimiter: DELIMITERS[language],
    record_delimiter: 'windows',
    // A spreadsheet in another locale must not start a new cell or row inside a user's text.
    quoted_match: /[,;\t\n]/,
    escape_formulas: true,
  });
}
