import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Avatar } from './Avatar';

it.each([
  ['Awa', 'A'],
  [' émile  Konan N’Guessan ', 'ÉN'],
  ['⚽ Moussa (Diop)', 'MD'],
])('shows the initials of "%s" as %s', (name, expected) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('caches the image under its URL without the signature', () => {
  render(<Avatar name="Awa" uri="https://lucarne.test/media/7?signature=abc" />);

  expect(screen.UNSAFE_getByType(Image)).toHaveProperty(
    'props.source.cacheKey',
    'https://lucarne.test/media/7',
  );
});
