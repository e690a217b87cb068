import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getFieldErrorKeys } from '../testing/field-errors';
import { createIntegerSchema, decimalSchema } from './number-fields';

describe('decimalSchema', () => {
  it('parses a number typed with a comma or a point and surrounding spaces', () => {
    const property = fc.property(fc.integer(), fc.constantFrom(',', '.'), (cents, separator) => {
      const text = ` ${String(cents / 100).replace('.', separator)}\u00a0`;

      expect(decimalSchema.parse(text)).toBe(cents / 100);
    });

    fc.assert(property, { seed: 1 });
  });

  it('parses a number pasted with direction marks', () => {
    expect(decimalSchema.parse('\u202a182\u202c')).toBe(182);
  });

  it.each(['١٨٢', '۱۸۲', '１８２'])('parses the digits of %s', (text) => {
    expect(decimalSchema.parse(text)).toBe(182);
  });

  it.each(['abc', '1e3', '0x10', '1,2,3', '72 kg', 'Infinity'])('rejects %j', (text) => {
    expect(getFieldErrorKeys(decimalSchema, text)).toEqual({ '': 'number' });
  });
});

describe('createIntegerSchema', () => {
  it.each([1, 99])('accepts the bound %i', (value) => {
    expect(createIntegerSchema(1, 99).parse(value)).toBe(value);
  });

  it.each([
    [0, 'range'],
    ['100', 'range'],
    ['7,5', 'wholeNumber'],
    ['', 'required'],
  ])('reports %j as %s', (value, expected) => {
    expect(getFieldErrorKeys(createIntegerSchema(1, 99), value)).toEqual({ '': expected });
  });
});
