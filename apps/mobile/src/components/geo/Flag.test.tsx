import { render, screen } from '@testing-library/react-native';

import { Flag } from './Flag';

it('gives screen readers the name of the country', () => {
  render(<Flag country="XK" />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Kosovo');
});

it('renders nothing for an unknown country', () => {
  render(<Flag country="ZZ" />);

  expect(screen.toJSON()).toBeNull();
});
