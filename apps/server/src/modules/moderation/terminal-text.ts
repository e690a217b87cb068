// Control characters can run terminal commands or forge a line, and bidi controls reorder one.
const UNSAFE_CHARACTERS =
  /[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}]/gu;

function escapeCharacter(character: string): string {
  if (character === '\n') return '\\n';
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** One `name: value` line per non-null field. Values can hold text that users wrote. */
export function formatRecord(record: Record<string, string | boolean | null>): string {
  return Object.entries(record)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}`.replace(UNSAFE_CHARACTERS, escapeCharacter))
    .join('\n');
}
