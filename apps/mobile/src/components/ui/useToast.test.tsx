import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { OverlayProvider } from './OverlayProvider';
import { useToast } from './useToast';

it('replaces the previous toast', () => {
  const { result } = renderHook(useToast, { wrapper: OverlayProvider });

  act(() => result.current.showError('Not saved'));
  act(() => result.current.showSuccess('Profile saved'));

  expect(screen.getByText('Profile saved')).toBeOnTheScreen();
  expect(screen.queryByText('Not saved')).toBeNull();
});

it('hides a short toast after 4 seconds', () => {
  const { result } = renderHook(useToast, { wrapper: OverlayProvider });
  act(() => result.current.showSuccess('Profile saved'));

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Profile saved')).toBeNull();
});

it('runs its action and closes', () => {
  const onPress = jest.fn();
  const { result } = renderHook(useToast, { wrapper: OverlayProvider });
  act(() => result.current.showSuccess('Accepted', { action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Accepted')).toBeNull();
});
