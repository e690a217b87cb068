import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getFieldErrorKeys } from '../testing/field-errors';
import { createLineSchema, createTextSchema, makeOptional } from './text-fields';

describe('createTextSchema', () => {
  it.each([
    ['removes control characters', 'a\u0000b\u001b', 'ab'],
    ['converts CRLF to LF', 'a\r\nb', 'a\nb'],
    ['converts other line breaks to LF', 'a\rb\vc\u2028d', 'a\nb\nc\nd'],
    ['composes accents', 'Traore\u0301', 'Traor\u00e9'],
  ])('%s', (_description, text, expected) => {
    expect(createTextSchema(100).parse(text)).toBe(expected);
  });

  it.each([
    ['markup', '<b>Awa</b>'],
    ['a curly apostrophe', 'N’Golo'],
    ['Arabic text with a direction mark', 'محمد\u200f'],
    ['an emoji sequence', '🏃\u200d♀️'],
  ])('keeps %s', (_description, text) => {
    expect(createTextSchema(100).parse(text)).toBe(text);
  });

  it('counts a surrogate pair as one character', () => {
    expect(createTextSchema(3).parse('🥅🥅🥅')).toBe('🥅🥅🥅');
  });

  it('measures the length after trimming', () => {
    expect(createTextSchema(3).parse('  abc  ')).toBe('abc');
  });

  it('leaves its own output unchanged', () => {
    const schema = createTextSchema(1000);
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(schema.parse(schema.parse(text))).toBe(schema.parse(text));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('createLineSchema', () => {
  it('collapses whitespace to single spaces', () => {
    expect(createLineSchema(80).parse(' AS \t Douanes\nDakar ')).toBe('AS Douanes Dakar');
  });

  it('converts a non-breaking space to a space', () => {
    expect(createLineSchema(80).parse('Awa\u00a0Diop')).toBe('Awa Diop');
  });

  it.each([
    ['whitespace', ' \n '],
    ['zero-width characters', '\u200b \u200e'],
  ])('reports text that has only %s as required', (_description, text) => {
    expect(getFieldErrorKeys(createLineSchema(80), text)).toEqual({ '': 'required' });
  });
});

describe('makeOptional', () => {
  it.each([undefined, null, '', '  '])('converts %j to null', (value) => {
    expect(makeOptional(createLineSchema(80)).parse(value)).toBeNull();
  });
});
