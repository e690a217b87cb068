import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the buttons in order, waiting for each one to appear. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await fireEventAsync.press(await screen.findByRole('button', { name }));
}
