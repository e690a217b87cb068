import { screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { useThemeScheme } from '@/theme/ThemeProvider';

import { renderWithStore } from '../../../testing/renderScreen';
import { DisplaySection } from './DisplaySection';

function SchemeName() {
  return <Text>Scheme: {useThemeScheme()}</Text>;
}

it('translates the mounted text when French is selected', async () => {
  await renderWithStore(<DisplaySection />);

  await userEvent.press(screen.getByRole('radio', { name: 'Français' }));

  expect(screen.getByRole('heading', { name: 'Affichage' })).toBeOnTheScreen();
});

it('applies the dark theme when it is selected', async () => {
  await renderWithStore(
    <>
      <DisplaySection />
      <SchemeName />
    </>,
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Scheme: dark')).toBeOnTheScreen();
});
