import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the buttons in order. It awaits each button, then the promise that its handler returns. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await fireEventAsync.press(await screen.findByRole('button', { name }));
}
