import type { Opportunity } from '@lucarne/contracts';
import { screen } from '@testing-library/react-native';

import { createTestOpportunity } from '../../../testing/fixtures/opportunity';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ShareOpportunityScreen } from './ShareOpportunityScreen';

function renderShareScreen(fields: Partial<Opportunity> = {}) {
  return renderScreen(ShareOpportunityScreen, {
    params: { opportunityId: 'trial' },
    handlers: { 'GET /opportunities/trial': createTestOpportunity(fields) },
  });
}

it('sends the link with the title, the club and the date', async () => {
  const { device } = await renderShareScreen({
    title: 'U17 trial',
    shareUrl: 'https://lucarne.test/o/1',
  });

  await pressButtons('Send the link');

  expect(device.share.shareLink).toHaveBeenCalledWith({
    url: 'https://lucarne.test/o/1',
    message: 'U17 trial, with AS Confluence, on 20 June 2099. Free: apply on Lucarne.',
  });
});

it('shares the poster as an image', async () => {
  const { device } = await renderShareScreen();

  await pressButtons('Share the poster');

  expect(device.share.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///cache/view.png', mimeType: 'image/png' }),
  );
});

it('keeps the contact off the poster', async () => {
  await renderShareScreen({ contactName: 'Awa Diop', contactPhone: '77 123 45 67' });

  await screen.findByRole('img', { name: /^QR code/ });
  expect(screen.queryByText(/Awa Diop|77 123/)).toBeNull();
});

it('offers nothing to share once applications are closed', async () => {
  await renderShareScreen({ status: 'closed', shareUrl: null });

  expect(await screen.findByText('Only an open opportunity can be shared.')).toBeOnTheScreen();
});
