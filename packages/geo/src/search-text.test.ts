import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeSearchText } from './search-text';

const unicodeText = fc.string({ unit: 'grapheme' });

describe('normalizeSearchText', () => {
  it.each([
    ['THIÈS', 'thies'],
    ['Thie\u0300s', 'thies'],
    ['  Saint - Étienne ', 'saint etienne'],
    ['St. Gallen', 'st gallen'],
    ['Gießen', 'giessen'],
    ['Tromsø', 'tromso'],
    ['Łódź', 'lodz'],
    ['İzmir Bayındır', 'izmir bayindir'],
    ['Marcq-en-Barœul', 'marcq en baroeul'],
    ['Ɗanjuma', 'danjuma'],
    ['Ɲuman', 'numan'],
    ['Schalke 04 ⚽️', 'schalke 04'],
    ['\u200eLyon\u00a0', 'lyon'],
    ['Москва', 'москва'],
    ['ΒΌΛΟΣ', 'βολοσ'],
    ['مُحَمَّد', 'محمد'],
    ['東京', '東京'],
    ['%_\\', ''],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it.each(["N'Golo", 'N’Golo', 'N´Golo', 'N`Golo', 'NʼGolo'])(
    'removes the apostrophe of %s',
    (text) => {
      expect(normalizeSearchText(text)).toBe('ngolo');
    },
  );

  it('is idempotent', () => {
    fc.assert(
      fc.property(unicodeText, (text) => {
        const normalizedText = normalizeSearchText(text);
        expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns only words separated by single spaces', () => {
    fc.assert(
      fc.property(unicodeText, (text) => {
        expect(normalizeSearchText(text)).not.toMatch(/^ | $| {2}|[^\p{L}\p{M}\p{N} ]/u);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
