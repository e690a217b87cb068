import { Button } from '@/components/ui/Button';

import { pressButtons } from '../../../testing/pressButtons';
import { renderWithStore } from '../../../testing/renderScreen';
import { useSignOut } from './useSignOut';

function SignOutButton() {
  return <Button label="Sign out" onPress={useSignOut()} />;
}

function renderWithUnsentWork() {
  const privateNoteQueue = [{ applicationId: '1', privateNote: 'Unsent' }];
  return renderWithStore(<SignOutButton />, { preloadedState: { privateNoteQueue } });
}

it('stays signed in when the unsent work warning is cancelled', async () => {
  const { store } = await renderWithUnsentWork();

  await pressButtons('Sign out', 'Cancel');

  expect(store.getState().session.status).toBe('authenticated');
});

it('signs out when the unsent work warning is confirmed', async () => {
  const { store } = await renderWithUnsentWork();

  await pressButtons('Sign out', 'Sign out anyway');

  expect(store.getState().session.status).toBe('signedOut');
});
