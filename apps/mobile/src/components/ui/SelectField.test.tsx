import { render, screen } from '@testing-library/react-native';

import { SelectField } from './SelectField';

it('gives an invalid field no focus class, which on a phone would block its press', () => {
  render(<SelectField label="Country" value={null} error="Required" onPress={jest.fn()} />);

  expect(JSON.stringify(screen.toJSON())).not.toContain('focus:');
});
