import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
} from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

function createPosition(latitude: number, longitude: number) {
  return { coords: { latitude, longitude } } as LocationObject;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null);
});

it('rounds a fix to two decimals', async () => {
  jest.mocked(getCurrentPositionAsync).mockResolvedValue(createPosition(5.359952, -4.008256));

  expect(await location.getPosition()).toEqual({ lat: 5.36, lng: -4.01 });
});

it('uses a recent fix without requesting a new one', async () => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(createPosition(45.75, 4.85));

  expect(await location.getPosition()).toEqual({ lat: 45.75, lng: 4.85 });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('returns null when no fix arrives within 8 s', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const result = location.getPosition();
  jest.advanceTimersByTime(8_000);

  expect(await result).toBeNull();
});

it('returns null when location services are off', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location is unavailable'));

  expect(await location.getPosition()).toBeNull();
});
