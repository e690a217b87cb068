import type { Verification } from '@lucarne/contracts';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Handlers } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestClub } from '../../../testing/fixtures/opportunity';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ClubEditorScreen } from '../club/ClubEditorScreen';
import { AccountEditorScreen } from './AccountEditorScreen';
import { ScoutAgentProfileEditorScreen } from './ScoutAgentProfileEditorScreen';
import { VerificationScreen } from './VerificationScreen';

const METHOD_LABEL = 'How can we confirm it?';

function createVerification(fields: Partial<Verification> = {}): Verification {
  return {
    status: 'none',
    licenceNumber: null,
    webPage: null,
    confirmationMethod: null,
    reason: null,
    updatedAt: '2030-06-15T12:00:00.000Z',
    needsEmailConfirmation: false,
    ...fields,
  };
}

function renderVerification(fields: Partial<Verification>, handlers: Handlers = {}) {
  return renderScreen(VerificationScreen, {
    account: createTestAccount({ role: 'scout' }),
    handlers: { 'GET /account/verification': createVerification(fields), ...handlers },
  });
}

describe('a request', () => {
  it('is shown as pending once sent', async () => {
    const { server } = await renderVerification(
      {},
      { 'POST /account/verification': createVerification({ status: 'pending' }) },
    );

    await fireEventAsync.changeText(await screen.findByLabelText(METHOD_LABEL), 'Call the club');
    await pressButtons('Send the request');

    expect(await screen.findByText(/^Request sent on/)).toBeOnTheScreen();
    expect(server.getRequests('POST /account/verification')[0]?.body).toMatchObject({
      confirmationMethod: 'Call the club',
    });
  });

  it('keeps its text when the server cannot be reached', async () => {
    const { server } = await renderVerification({});

    await fireEventAsync.changeText(await screen.findByLabelText(METHOD_LABEL), 'Call the club');
    await pressButtons('Send the request');

    await waitFor(() => expect(server.getRequests('POST /account/verification')).toHaveLength(1));
    expect(screen.getByLabelText(METHOD_LABEL)).toHaveDisplayValue('Call the club');
  });

  it('can be corrected after a refusal, under its reason', async () => {
    await renderVerification({
      status: 'refused',
      reason: 'Unknown licence',
      confirmationMethod: 'Call',
    });

    expect(await screen.findByText(/Unknown licence/)).toBeOnTheScreen();
    expect(screen.getByLabelText(METHOD_LABEL)).toHaveDisplayValue('Call');
  });

  it('opens once the emailed link has been used', async () => {
    const { server } = await renderVerification(
      { needsEmailConfirmation: true },
      { 'POST /account/email-confirmation': {} },
    );
    await pressButtons('Send the link');
    expect(screen.queryByLabelText(METHOD_LABEL)).toBeNull();

    server.setHandlers({ 'GET /account/verification': createVerification() });
    await pressButtons('I have confirmed it');

    expect(await screen.findByLabelText(METHOD_LABEL)).toBeOnTheScreen();
  });
});

describe.each([
  ['Name', 'scout', AccountEditorScreen, 'PATCH /account'],
  ['Organisation', 'scout', ScoutAgentProfileEditorScreen, 'PUT /profile'],
  ['Club name', 'club', ClubEditorScreen, 'PUT /club'],
] as const)('a change of "%s" by a verified %s', (label, role, editorScreen, route) => {
  async function saveChange() {
    const { server } = await renderScreen(editorScreen, {
      account: createTestAccount({ role, isVerified: true }),
      handlers: {
        'GET /account/verification': createVerification({ status: 'verified' }),
        'GET /profile': { organisation: null, regions: [], bio: '' },
        'GET /club': createTestClub(),
      },
    });
    await fireEventAsync.changeText(await screen.findByLabelText(label), 'Paris Saint-Germain');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('End your verification?');
    return server;
  }

  it('is not sent when the warning is cancelled', async () => {
    const server = await saveChange();

    await pressButtons('Cancel');

    expect(server.getRequests(route)).toEqual([]);
  });

  it('is sent when the warning is accepted', async () => {
    const server = await saveChange();

    await pressButtons('Save anyway');

    await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  });
});
