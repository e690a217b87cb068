import { describe, expect, it } from 'vitest';

import { getFieldErrorKeys } from '../testing/field-errors';
import { createCareerEntryInputSchema } from './career-entry';

const schema = createCareerEntryInputSchema('2030-06-15');

describe('createCareerEntryInputSchema', () => {
  it('reads a blank toYear as the current club', () => {
    const entry = schema.parse({ clubName: 'ASEC', fromYear: '2028', toYear: '' });

    expect(entry).toMatchObject({ fromYear: 2028, toYear: null });
  });

  it('reads null positions as an empty list', () => {
    expect(schema.parse({ clubName: 'ASEC', fromYear: 2028, positions: null }).positions).toEqual(
      [],
    );
  });

  it('accepts a season that starts in the current year and ends in the next', () => {
    expect(schema.safeParse({ clubName: 'ASEC', fromYear: 2030, toYear: 2031 }).success).toBe(true);
  });

  it('distinguishes a statistic of zero from an omitted one', () => {
    const entry = schema.parse({ clubName: 'ASEC', fromYear: 2028, goalCount: '0' });

    expect(entry).toMatchObject({ goalCount: 0, assistCount: null });
  });

  it.each([
    [{ fromYear: 2031 }, { fromYear: 'futureYear' }],
    [{ fromYear: 28 }, { fromYear: 'range' }],
    [{ fromYear: 2028, toYear: 2027 }, { toYear: 'yearOrder' }],
    [{ fromYear: 2028, goalCount: -1 }, { goalCount: 'range' }],
  ])('reports %j as %j', (fields, expected) => {
    expect(getFieldErrorKeys(schema, { clubName: 'ASEC', ...fields })).toEqual(expected);
  });
});
