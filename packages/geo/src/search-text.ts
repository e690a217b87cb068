// Letters that NFKD does not decompose, including those of Mande, Fula and Hausa names.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ŋ: 'n',
  ɲ: 'n',
  ƴ: 'y',
  ς: 'σ',
};
const REPLACEABLE_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const APOSTROPHES = /['`‘’ʹʻʼʾʿ′]/g;
// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs and invisible formatting.
// The marks of other scripts, such as Devanagari vowels, distinguish words and are kept.
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f\ufe0f]|\u0640|\p{Cf}/gu;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/**
 * Reduces `text` to lowercase, unaccented words separated by one space. Apostrophes are removed
 * ("N’Djaména" becomes "ndjamena"); other punctuation separates words.
 */
export function normalizeSearchText(text: string): string {
  return (
    text
      // NFKD would turn the acute accent, often typed as an apostrophe, into a space.
      .replace(/´/g, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(APOSTROPHES, '')
      .replace(OPTIONAL_MARKS, '')
      .replace(REPLACEABLE_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
      .replace(SEPARATORS, ' ')
      .trim()
  );
}
