import { normalizeSearchText } from '@lucarne/geo';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

export type Condition = Expression<SqlBool>;

/** Returns undefined for a filter that the request omits. */
export function applyFilter<Value>(
  value: Value | null | undefined,
  createCondition: (value: Value) => Condition,
): Condition | undefined {
  return value == null ? undefined : createCondition(value);
}

/** The conjunction of the conditions that are defined. */
export function combineFilters(conditions: (Condition | undefined)[]): Condition {
  return expressionBuilder().and(conditions.filter((condition) => condition !== undefined));
}

/** Unlike IN, this sends one parameter for any number of `ids`, including none. */
export function matchesAnyId(column: string, ids: string[]): Condition {
  return sql`${sql.ref(column)} = any(${ids})`;
}

/** "St" and "Ste" also match "Saint" and "Sainte", and the reverse. */
function matchesWord(searchName: Expression<string>, word: string): Condition {
  const eb = expressionBuilder();
  const containsWord = eb(searchName, 'like', `%${word}%`);
  return /^(st|saint)e?$/.test(word)
    ? containsWord.or(searchName, '~', '(^| )(st|saint)e?( |$)')
    : containsWord;
}

/** `searchName` contains every word of `name`, in any order. Normalization removes LIKE wildcards. */
export function matchesName(searchName: Expression<string>, name: string): Condition {
  const eb = expressionBuilder();
  const searchText = normalizeSearchText(name);
  if (searchText === '') return eb.lit(name === '');
  return eb.and(searchText.split(' ').map((word) => matchesWord(searchName, word)));
}
