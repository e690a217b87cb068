import { describe, expect, it } from 'vitest';

import { getFieldErrorKeys } from '../testing/field-errors';
import { createPlayerProfileInputSchema } from './player-profile';

const schema = createPlayerProfileInputSchema('2030-06-15');

const REQUIRED_FIELDS = {
  birthDate: '2010-01-20',
  nationality: 'CI',
  positions: ['CB'],
  strongFoot: 'left',
  level: 'academy',
  available: true,
  visibility: 'public',
};

describe('createPlayerProfileInputSchema', () => {
  it('reports exactly the required fields of an empty profile', () => {
    expect(Object.keys(getFieldErrorKeys(schema, {}))).toEqual(Object.keys(REQUIRED_FIELDS));
  });

  it.each([
    ['weightKg', '72,5', 73],
    ['weightKg', 35, 35],
    ['heightCm', ' 182 ', 182],
    ['heightCm', 230, 230],
    ['heightCm', '', null],
    ['nationality', 'xk', 'XK'],
    ['positions', ['W', 'ST', 'AM'], ['W', 'ST', 'AM']],
    ['birthDate', '2017-06-15', '2017-06-15'],
    ['careerEntries', null, []],
  ])('parses %s %j as %j', (field, value, expected) => {
    expect(schema.parse({ ...REQUIRED_FIELDS, [field]: value })).toHaveProperty(field, expected);
  });

  it.each([
    ['heightCm', '1,82', 'heightUnit'],
    ['heightCm', 119, 'heightRange'],
    ['heightCm', 250, 'heightRange'],
    ['weightKg', 151, 'weightRange'],
    ['birthDate', '2017-06-16', 'minimumAge'],
    ['birthDate', '2010-02-30', 'date'],
    ['birthDate', '2010-01-20T00:00:00Z', 'date'],
    ['nationality', 'ZZ', 'country'],
    ['positions', [], 'minItems'],
    ['positions', ['GK', 'CB', 'FB', 'DM'], 'maxItems'],
    ['positions', ['ST', 'ST'], 'duplicateItem'],
  ])('reports %s %j as %s', (field, value, expected) => {
    const errorKeys = getFieldErrorKeys(schema, { ...REQUIRED_FIELDS, [field]: value });

    expect(errorKeys).toEqual({ [field]: expected });
  });

  it("requires the guardian's name with a consent", () => {
    const input = { ...REQUIRED_FIELDS, guardianConsent: { guardianName: ' ' } };

    expect(getFieldErrorKeys(schema, input)).toEqual({
      'guardianConsent.guardianName': 'required',
    });
  });
});
