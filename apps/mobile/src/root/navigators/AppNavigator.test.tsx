import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestAccount } from '../../../testing/fixtures/account';
import { getScreenOrientation } from '../../../testing/getScreenOrientation';
import { renderApp } from '../../../testing/renderApp';

function getTabLabels(): unknown[] {
  return screen.getAllByRole('tab').map((tab): unknown => tab.props.accessibilityLabel);
}

it.each([
  ['player', ['Profile', 'Opportunities', 'Applications', 'Network', 'Settings']],
  ['scout', ['Search', 'Shortlists', 'Network', 'Settings']],
  ['agent', ['Search', 'Shortlists', 'Network', 'Settings']],
  ['club', ['Club', 'Opportunities', 'Applicants', 'Search', 'Settings']],
] as const)('shows the tabs of the %s role', async (role, expectedLabels) => {
  await renderApp({ account: createTestAccount({ role }) });

  expect(getTabLabels()).toEqual(expectedLabels);
});

it('gives a club a header action for Network on its Club tab', async () => {
  await renderApp({ account: createTestAccount({ role: 'club' }) });

  expect(screen.getByRole('button', { name: 'Network' })).toBeOnTheScreen();
});

it('gives a club a header action for Shortlists on its Search tab', async () => {
  await renderApp({ account: createTestAccount({ role: 'club' }) });

  await userEvent.press(screen.getByRole('tab', { name: 'Search' }));

  expect(screen.getByRole('button', { name: 'Shortlists' })).toBeOnTheScreen();
});

it('shows the Offline banner when the connection is lost', async () => {
  const { device } = await renderApp();

  act(() => device.emitConnectivity({ isOnline: false, isCellular: false }));

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('returns to Welcome on sign-out', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('requests portrait by default on Android only', async () => {
  await renderApp();

  expect(getScreenOrientation()).toBe(Platform.select({ android: 'portrait_up' }));
});
