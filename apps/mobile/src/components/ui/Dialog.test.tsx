import { render } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { Dialog } from './Dialog';

function mockFocusedInput({ top }: { top: number }) {
  const input: Pick<TextInput, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, 48),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as TextInput);
}

function emitKeyboardDidShow() {
  for (const [eventName, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
    if (eventName === 'keyboardDidShow') listener(KeyboardController.state());
  }
}

it('scrolls to the focused input once the keyboard has opened', () => {
  mockFocusedInput({ top: 400 });
  render(<Dialog visible title="Report" onClose={jest.fn()} />);

  emitKeyboardDidShow();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 384 });
});
