import { render, screen, userEvent, within } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionMenu } from './ActionMenu';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { OverlayProvider } from './OverlayProvider';
import { useConfirm } from './useConfirm';

const CONFIRM_OPTIONS = {
  title: 'Delete the video?',
  message: 'This is final.',
  confirmLabel: 'Delete',
};

function ConfirmButton({ onResult }: { onResult: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm();
  return <Button label="Ask" onPress={() => confirm(CONFIRM_OPTIONS).then(onResult)} />;
}

function ConfirmingDialog() {
  const confirm = useConfirm();
  return <Dialog visible title="Edit video" onClose={() => confirm(CONFIRM_OPTIONS)} />;
}

function ConfirmingMenu() {
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(true);
  const actions = [{ label: 'Remove', onPress: () => confirm(CONFIRM_OPTIONS) }];
  return (
    <ActionMenu
      visible={isVisible}
      title="Video"
      actions={actions}
      onClose={() => setIsVisible(false)}
    />
  );
}

it.each([
  [true, 'Delete'],
  [false, 'Cancel'],
  [false, 'Close'],
])('resolves to %s after a press on %s', async (expected, buttonName) => {
  const onResult = jest.fn();
  render(<ConfirmButton onResult={onResult} />, { wrapper: OverlayProvider });

  await userEvent.press(screen.getByRole('button', { name: 'Ask' }));
  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(onResult.mock.calls).toEqual([[expected]]);
});

it('nests the confirmation in the open modal, as iOS requires', async () => {
  render(<ConfirmingDialog />, { wrapper: OverlayProvider });

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(
    within(screen.getByLabelText('Edit video')).getByText(CONFIRM_OPTIONS.message),
  ).toBeOnTheScreen();
});

it('replaces an action menu with the confirmation of the selected action', async () => {
  render(<ConfirmingMenu />, { wrapper: OverlayProvider });

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(screen.getByText(CONFIRM_OPTIONS.message)).toBeOnTheScreen();
  expect(screen.queryByText('Remove')).toBeNull();
});
