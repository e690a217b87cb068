import { createFilterParams, findWiderRadiusKm } from './searchFilters';

it('sends cities by ID', () => {
  const params = createFilterParams({ city: [{ id: 2253354, name: 'Dakar' }] });

  expect(params).toStrictEqual({ cityId: [2253354] });
});

it('trims the name', () => {
  expect(createFilterParams({ displayName: ' Diop ' })).toStrictEqual({ displayName: 'Diop' });
});

it('omits the device position without a radius', () => {
  expect(createFilterParams({ maxAge: 18 }, { lat: 14.72, lng: -17.27 })).toStrictEqual({
    maxAge: 18,
  });
});

it.each([
  [10, 25],
  [100, 500],
])('widens a radius of %i km to %i km', (radiusKm, expectedRadiusKm) => {
  expect(findWiderRadiusKm({ radiusKm })).toBe(expectedRadiusKm);
});

it.each([500, undefined])('finds no wider radius when radiusKm is %s', (radiusKm) => {
  expect(findWiderRadiusKm({ radiusKm })).toBeUndefined();
});
