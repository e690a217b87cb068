import type { OpportunityStatus } from '@lucarne/contracts';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

import { createTestClubOpportunity } from '../../../testing/fixtures/application';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ClosingPrompt } from './ClosingPrompt';

const PROMPT_TITLE = 'Reject the remaining applicants?';

function PromptUnderDialog() {
  const [status, setStatus] = useState<OpportunityStatus>('open');
  const [isDialogOpen, setIsDialogOpen] = useState(true);
  return (
    <>
      <ClosingPrompt opportunity={{ ...createTestClubOpportunity({ submitted: 3 }), status }} />
      <Dialog visible={isDialogOpen} title="Other dialog" onClose={() => setIsDialogOpen(false)}>
        <Button label="Set status to closed" onPress={() => setStatus('closed')} />
      </Dialog>
    </>
  );
}

it('opens no dialog while another modal is open', async () => {
  await renderScreen(PromptUnderDialog);

  await pressButtons('Set status to closed');

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it('opens the due dialog once the other modal has closed', async () => {
  await renderScreen(PromptUnderDialog);

  await pressButtons('Set status to closed', 'Close');

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
});
