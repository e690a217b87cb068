import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput as NativeTextInput } from 'react-native';

import { ThemedModal } from './overlay/ThemedModal';
import { TextInput } from './TextInput';

it('delays autoFocus until its modal is shown', () => {
  const focus = jest.spyOn(NativeTextInput.prototype, 'focus');
  render(
    <ThemedModal visible title="Note" animationType="fade" onClose={jest.fn()}>
      <TextInput autoFocus />
    </ThemedModal>,
  );
  expect(focus).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('Note'), 'show');

  expect(focus).toHaveBeenCalledTimes(1);
});
