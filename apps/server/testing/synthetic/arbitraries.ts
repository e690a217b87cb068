import fc from 'fast-check';

export function selectOne<Value>(values: readonly Value[]): fc.Arbitrary<Value> {
  return fc.nat(values.length - 1).map((index) => values[index] as Value);
}

export function selectSome<Value>(
  values: readonly Value[],
  maxLength: number,
): fc.Arbitrary<Value[]> {
  return fc.uniqueArray(selectOne(values), { minLength: 1, maxLength });
}

export function includeInPercent<Filters>(
  percent: number,
  arbitrary: fc.Arbitrary<Filters>,
): fc.Arbitrary<Partial<Filters>> {
  return fc.oneof(
    { weight: percent, arbitrary },
    { weight: 100 - percent, arbitrary: fc.constant({}) },
  );
}

/** Each sample merges one value of every group. */
export function sampleFilters<Filters>(
  groups: fc.Arbitrary<Filters>[],
  count: number,
  seed: number,
): Filters[] {
  return fc
    .sample(fc.tuple(...groups), { numRuns: count, seed, unbiased: true })
    .map((values) => values.reduce((filters, value) => ({ ...filters, ...value })));
}
