import { filterFormSchema } from './filterForm';

it('parses empty fields as no filters', () => {
  expect(
    filterFormSchema.parse({ level: [], minAge: '', radiusKm: null, hasVideo: false }),
  ).toStrictEqual({});
});

it.each([
  ['spaces', ' 16 '],
  ['non-breaking spaces', '\u00a016\u202f'],
])('converts a bound typed between %s to a number', (_description, minAge) => {
  expect(filterFormSchema.parse({ minAge })).toStrictEqual({ minAge: 16 });
});

it('omits a blank bound', () => {
  expect(filterFormSchema.parse({ maxAge: ' ' })).toStrictEqual({});
});

it.each([
  [{ minAge: '19', maxAge: '16' }, 'maxAge'],
  [{ minHeightCm: '190', maxHeightCm: '170' }, 'maxHeightCm'],
  [{ minHeightCm: '1,85' }, 'minHeightCm'],
  [{ minAge: '2008' }, 'minAge'],
])('rejects %j with an error on %s', (bounds, fieldName) => {
  const { error } = filterFormSchema.safeParse(bounds);

  expect(error?.issues.map((issue) => issue.path)).toEqual([[fieldName]]);
});
