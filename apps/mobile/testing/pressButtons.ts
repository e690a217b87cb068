import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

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

/** For buttons that share a name. A negative `index` counts from the last one. */
export async function pressButtonAtIndex(name: string, index: number): Promise<void> {
  const button = (await screen.findAllByRole('button', { name })).at(index);
  if (!button) throw new Error(`No button named "${name}" is at index ${index}`);
  await fireEventAsync.press(button);
}
