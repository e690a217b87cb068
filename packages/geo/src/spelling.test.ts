import { expect, it } from 'vitest';

import { createSpellingMatcher } from './spelling';

it('gives an equal word a distance of 0', () => {
  expect(createSpellingMatcher('diallo')('diallo')).toBe(0);
});

it.each([
  ['mueller', 'muller'],
  ['djordjevic', 'dordevic'],
  ['moustapha', 'mustafa'],
  ['odegaard', 'odegard'],
])('counts %s and its variant %s as less than one typo apart', (typedWord, candidate) => {
  expect(createSpellingMatcher(typedWord)(candidate)).toBeLessThan(1);
});

it('counts two swapped letters as one typo', () => {
  expect(createSpellingMatcher('dailo')('diallo')).toBeLessThan(2);
});

it.each([
  ['sow', 'sox'],
  ['diallo', 'diarra'],
])('does not match %s with %s', (typedWord, candidate) => {
  expect(createSpellingMatcher(typedWord)(candidate)).toBeNull();
});
