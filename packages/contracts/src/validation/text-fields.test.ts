import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getFieldErrorKeys } from '../testing/field-errors';
import { createLineSchema, createTextSchema, makeOptional } from './text-fields';

describe('createTextSchema', () => {
  it.each([
    { effect: 'removes control characters', text: 'a\u0000b\u001b', expected: 'ab' },
    { effect: 'converts CRLF to LF', text: 'a\r\nb', expected: 'a\nb' },
    { effect: 'composes accents', text: 'Traore\u0301', expected: 'Traor\u00e9' },
    {
      effect: 'keeps markup, Arabic and emoji',
      text: '<b>محمد</b> ⚽',
      expected: '<b>محمد</b> ⚽',
    },
  ])('$effect', ({ text, expected }) => {
    expect(createTextSchema(100).parse(text)).toBe(expected);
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

  it('reports blank text as required', () => {
    expect(getFieldErrorKeys(createLineSchema(80), ' \n ')).toEqual({ '': 'required' });
  });
});

describe('makeOptional', () => {
  it.each([undefined, null, '', '  '])('converts %j to null', (value) => {
    expect(makeOptional(createLineSchema(80)).parse(value)).toBeNull();
  });
});
