import { render, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('mounts a failed child again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn((): ReactNode => {
    throw new Error('render failed');
  });
  render(<Child />, { wrapper: ErrorBoundary });
  Child.mockReturnValue(<Text>Profile</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Profile')).toBeOnTheScreen();
});
