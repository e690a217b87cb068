import { describe, expect, it } from 'vitest';

import { getFieldErrorKeys } from '../testing/field-errors';
import { playerSearchQuerySchema } from './player';

describe('playerSearchQuerySchema', () => {
  it('applies no filter and a limit of 20 by default', () => {
    expect(playerSearchQuerySchema.parse({})).toEqual({ limit: 20 });
  });

  it.each([
    [{ country: 'sn' }, { country: ['SN'] }],
    [{ level: ['academy', 'pro'] }, { level: ['academy', 'pro'] }],
    [{ available: 'false' }, { available: false }],
    [{ cityId: '2996944' }, { cityId: [2996944] }],
    [{ radiusKm: '50' }, { radiusKm: 50 }],
  ])('parses %j as %j', (query, expected) => {
    expect(playerSearchQuerySchema.parse(query)).toMatchObject(expected);
  });

  it.each([
    [{ minAge: '19', maxAge: '9' }, { maxAge: 'rangeOrder' }],
    [{ minHeightCm: '190', maxHeightCm: '170' }, { maxHeightCm: 'rangeOrder' }],
    [{ minHeightCm: '1,85' }, { minHeightCm: 'heightUnit' }],
    [{ lat: '45.7' }, { lat: 'coordinatePair' }],
    [{ lat: '91', lng: '0' }, { lat: 'range' }],
    [{ radiusKm: '501' }, { radiusKm: 'range' }],
    [{ limit: '101' }, { limit: 'range' }],
    [{ position: 'XX' }, { 'position.0': 'invalid' }],
  ])('reports %j as %j', (query, expected) => {
    expect(getFieldErrorKeys(playerSearchQuerySchema, query)).toEqual(expected);
  });
});
