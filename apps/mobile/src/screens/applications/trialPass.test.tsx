import type { Application } from '@lucarne/contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestApplication } from '../../../testing/fixtures/application';
import { createTestOpportunity } from '../../../testing/fixtures/opportunity';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ApplicationDetailScreen } from './ApplicationDetailScreen';

const OPPORTUNITY = createTestOpportunity({
  eventDate: '2090-07-20',
  startTime: '09:00',
  venueAddress: 'Stade de Gerland',
  requirements: 'Boots & <shin pads>',
  contactName: 'Coach Martin',
  contactPhone: '+33 6 12 34 56 78',
});

function renderApplication(overrides: Partial<Application> = {}, isVerified = true) {
  const application = createTestApplication({
    status: 'accepted',
    opportunity: { ...OPPORTUNITY, isRemoved: false, club: { ...OPPORTUNITY.club, isVerified } },
    arrivalTime: '14:30',
    trialPassUrl: 'https://lucarne.test/pass/abc',
    trialPassCode: 'KXT-BHR',
    ...overrides,
  });
  return renderScreen(ApplicationDetailScreen, {
    params: { applicationId: 'application' },
    handlers: { 'GET /applications/application': application },
  });
}

async function exportPass(isVerified: boolean): Promise<string | undefined> {
  const { device } = await renderApplication({}, isVerified);
  await pressButtons('Export PDF');
  await waitFor(() => expect(device.print.createPdf).toHaveBeenCalled());
  return jest.mocked(device.print.createPdf).mock.lastCall?.[0].html;
}

it('shows the date, own time, venue, requirements, contact and code on the pass', async () => {
  await renderApplication();
  await screen.findByRole('img', { name: 'QR code of the pass' });

  const texts = [
    '20 Jul 2090',
    '14:30',
    /^Stade de Gerland, /,
    'Boots & <shin pads>',
    /Coach Martin\s\+33/,
    'KXT-BHR',
  ];

  expect(texts.filter((text) => screen.queryByText(text) === null)).toEqual([]);
});

it('warns on the pass of an unverified club', async () => {
  await renderApplication({}, false);

  expect(await screen.findByText(/^Lucarne has not checked this club/)).toBeOnTheScreen();
});

it.each([
  [false, true],
  [true, false],
])('with isVerified %s, leads the PDF with "Not verified": %s', async (isVerified, expected) => {
  const document = await exportPass(isVerified);

  expect(/<body>(\s|<[^>]*>)*Not verified/.test(document ?? '')).toBe(expected);
});

it('prints the requirements as text', async () => {
  expect(await exportPass(true)).toContain('Boots &amp; &lt;shin pads&gt;');
});

it('shows no pass to a player who declined', async () => {
  await renderApplication({
    attendanceStatus: 'declined',
    trialPassUrl: null,
    trialPassCode: null,
  });
  await screen.findByText('Not attending');

  expect(screen.queryByText('Trial pass')).toBeNull();
});

it('replaces the pass with the outcome', async () => {
  await renderApplication({ outcome: 'called_back' });
  await screen.findByRole('heading', { name: 'Called back' });

  expect(screen.queryByText('Trial pass')).toBeNull();
});

it('offers to report a flagged announcement', async () => {
  const announcement = {
    id: '1',
    body: 'Send 200 euros',
    hasSafetyWarning: true,
    createdAt: '2026-02-04T10:00:00.000Z',
  };

  await renderApplication({ announcements: [announcement] });

  expect(await screen.findByText('Send 200 euros')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
});
