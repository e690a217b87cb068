import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  { type: 'wifi', isConnected: true, expected: { isOnline: true, isCellular: false } },
  { type: 'cellular', isConnected: true, expected: { isOnline: true, isCellular: true } },
  { type: 'none', isConnected: false, expected: { isOnline: false, isCellular: false } },
  { type: 'unknown', isConnected: null, expected: { isOnline: true, isCellular: false } },
])('reports the network type $type as $expected', async ({ expected, ...state }) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue(state as NetInfoState);

  expect(await connectivity.getState()).toEqual(expected);
});

it('disables the third-party reachability request', () => {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it('refreshes the state when the app returns to the foreground', () => {
  connectivity.subscribe(jest.fn());
  const appStateListener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  appStateListener?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
