import damerauLevenshtein from 'damerau-levenshtein';

/** Spellings that passports, keyboards and transliterations use for the same sound. */
const SPELLING_VARIANTS: [RegExp, string][] = [
  [/([aou])e/g, '$1'], // Mueller, Müller
  [/dj/g, 'd'], // Djordjevic, Đorđević
  [/ou/g, 'u'], // Moussa, Musa
  [/ph/g, 'f'], // Moustapha, Mustafa
  [/y/g, 'i'], // Keyta, Keïta
  [/(.)\1/g, '$1'], // Odegaard, Ødegård
];

/** Gives the usual variants of a word the same form. `word` is a result of normalizeSearchText. */
export function foldSpelling(word: string): string {
  return SPELLING_VARIANTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}

function getMaxEditCount(wordLength: number): number {
  if (wordLength < 4) return 0;
  return wordLength < 8 ? 1 : 2;
}

const MAX_LENGTH_DIFFERENCE = 3;

/**
 * Returns a function that gives the distance from `typedWord` to a candidate, or null when they are
 * not close. Each typo counts 1, and a spelling variant a fraction, so 0 means equal.
 */
export function createSpellingMatcher(typedWord: string): (candidate: string) => number | null {
  const foldedWord = foldSpelling(typedWord);
  const maxEditCount = getMaxEditCount(typedWord.length);
  return (candidate) => {
    if (Math.abs(candidate.length - typedWord.length) > MAX_LENGTH_DIFFERENCE) return null;
    const editCount = damerauLevenshtein(foldedWord, foldSpelling(candidate)).steps;
    if (editCount > maxEditCount) return null;
    return editCount + damerauLevenshtein(typedWord, candidate).relative;
  };
}
