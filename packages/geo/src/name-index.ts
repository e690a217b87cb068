import { normalizeSearchText } from './search-text';

/** Several names joined into strings, so that a query tests all of them with `includes`. */
type SearchKey = {
  /** "|saintetienne|stetienne|" */
  unspacedNames: string;
  /** " saint etienne st etienne" */
  words: string;
};

type SearchPattern = { wholeName: string; namePrefix: string; wordPrefixes: string[] };

export type IndexEntry<Item> = { item: Item; nameKey: SearchKey; combinedKey: SearchKey };

/** `names` and `aliases` must be results of normalizeSearchText. */
export function createIndexEntry<Item>(
  item: Item,
  names: readonly string[],
  aliases: readonly string[],
): IndexEntry<Item> {
  const nameKey = createSearchKey(names);
  const combinedKey = aliases.length > 0 ? createSearchKey([...names, ...aliases]) : nameKey;
  return { item, nameKey, combinedKey };
}

/**
 * Ranks the matches of `query`: whole name, whole alias, prefix of a name or of its words, then
 * the same for aliases. Equal ranks, and the results of a blank query, keep the order of `index`.
 */
export function searchIndex<Item>(index: readonly IndexEntry<Item>[], query: string): Item[] {
  const pattern = createSearchPattern(query);
  const itemsByRank: [Item[], Item[], Item[], Item[]] = [[], [], [], []];
  for (const entry of index) {
    if (isMatch(entry.combinedKey, pattern)) {
      itemsByRank[getRank(entry, pattern)].push(entry.item);
    }
  }
  return itemsByRank.flat();
}

function createSearchKey(names: readonly string[]): SearchKey {
  return {
    unspacedNames: `|${names.join('|').replaceAll(' ', '')}|`,
    words: ` ${names.join(' ')}`,
  };
}

function createSearchPattern(query: string): SearchPattern {
  const words = normalizeSearchText(query).split(' ');
  const namePrefix = `|${words.join('')}`;
  return { wholeName: `${namePrefix}|`, namePrefix, wordPrefixes: words.map((word) => ` ${word}`) };
}

function isMatch(key: SearchKey, pattern: SearchPattern): boolean {
  return (
    key.unspacedNames.includes(pattern.namePrefix) ||
    pattern.wordPrefixes.every((prefix) => key.words.includes(prefix))
  );
}

function getRank(entry: IndexEntry<unknown>, pattern: SearchPattern): 0 | 1 | 2 | 3 {
  if (entry.nameKey.unspacedNames.includes(pattern.wholeName)) return 0;
  if (entry.combinedKey.unspacedNames.includes(pattern.wholeName)) return 1;
  return isMatch(entry.nameKey, pattern) ? 2 : 3;
}
