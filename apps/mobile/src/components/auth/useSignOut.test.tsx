import { Button } from '@/components/ui/Button';
import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';

import { createTestStore } from '../../../testing/createTestStore';
import { pressButtons } from '../../../testing/pressButtons';
import { renderWithStore } from '../../../testing/renderScreen';
import { useSignOut } from './useSignOut';

function SignOutButton() {
  return <Button label="Sign out" onPress={useSignOut()} />;
}

async function renderWithUnsentWork() {
  const context = await createTestStore();
  await context.store.dispatch(applicantChangeWrite.enqueue({ id: '1', privateNote: 'Unsent' }));
  return renderWithStore(<SignOutButton />, { context });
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
