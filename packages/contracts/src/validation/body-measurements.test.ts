import { expect, it } from 'vitest';

import { getFieldErrorKeys } from '../testing/field-errors';
import { heightCmSchema, weightKgSchema } from './body-measurements';

it.each(['١٨٢', '１８２', '182 cm', '182CM', '1m82', '1 m 82', '1,82\u00a0m', '1m82cm'])(
  'reads the height %j as 182',
  (text) => {
    expect(heightCmSchema.parse(text)).toBe(182);
  },
);

it.each(['1m8', '182 kg', '6ft'])('rejects the height %j', (text) => {
  expect(getFieldErrorKeys(heightCmSchema, text)).toEqual({ '': 'number' });
});

it.each(['72 kg', '72 kilos', '71,5kg'])('reads the weight %j as 72', (text) => {
  expect(weightKgSchema.parse(text)).toBe(72);
});
