import { EMPTY_FORM_VALUES, filterFormSchema } from './filterForm';

it('parses an untouched form as no filters', () => {
  expect(filterFormSchema.parse(EMPTY_FORM_VALUES)).toStrictEqual({});
});

it.each([
  ['spaces', ' 16 '],
  ['non-breaking spaces', '\u00a016\u202f'],
])('converts a bound typed between %s to a number', (_description, minAge) => {
  expect(filterFormSchema.parse({ ...EMPTY_FORM_VALUES, minAge })).toStrictEqual({ minAge: 16 });
});

it('omits a blank bound', () => {
  expect(filterFormSchema.parse({ ...EMPTY_FORM_VALUES, maxAge: ' ' })).toStrictEqual({});
});

it.each([
  [{ minAge: '19', maxAge: '16' }, 'maxAge'],
  [{ minHeightCm: '190', maxHeightCm: '170' }, 'maxHeightCm'],
  [{ minHeightCm: '1,85' }, 'minHeightCm'],
  [{ minAge: '2008' }, 'minAge'],
])('rejects %j with an error on %s', (bounds, fieldName) => {
  const { error } = filterFormSchema.safeParse({ ...EMPTY_FORM_VALUES, ...bounds });

  expect(error?.issues.map((issue) => issue.path)).toEqual([[fieldName]]);
});
