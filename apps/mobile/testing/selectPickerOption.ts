import { screen, userEvent } from '@testing-library/react-native';

import { pressButtons } from './pressButtons';

export async function selectPickerOption(fieldName: RegExp, optionName: string): Promise<void> {
  await pressButtons(fieldName);
  await userEvent.paste(screen.getByRole('searchbox'), optionName);
  await userEvent.press(await screen.findByText(optionName));
}
