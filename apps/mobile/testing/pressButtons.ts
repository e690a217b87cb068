import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the buttons in order. A handler is not awaited, since it can wait for a later press. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(() => {
      fireEvent.press(button);
      return Promise.resolve();
    });
  }
}
