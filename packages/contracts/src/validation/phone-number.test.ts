import { expect, it } from 'vitest';

import { phoneNumberSchema } from './phone-number';

it.each([
  ['06.12.34.56.78', '06.12.34.56.78'],
  ['+44 (0)20 7946-0958', '+44 (0)20 7946-0958'],
  ['\u202a+221\u00a077\u00a0123\u00a045\u00a067\u202c ', '+221 77 123 45 67'],
  ['＋８１ ９０１２３４５６７８', '+81 9012345678'],
])('reads %j as %j', (input, expected) => {
  expect(phoneNumberSchema.parse(input)).toBe(expected);
});

it.each(['12345', 'coach@example.com', '0612345678 / 0712345678'])('refuses %j', (input) => {
  expect(phoneNumberSchema.safeParse(input).success).toBe(false);
});
