import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { UNDO_DELAY_MS } from '@/components/applicants/useUndoableDecision';
import { outboxService } from '@/root/queuedWrites';

import { restartTestStore, type TestContext } from '../../../testing/createTestStore';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestApplicant } from '../../../testing/fixtures/application';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestPlayer } from '../../../testing/fixtures/player';
import { pressButtonAtIndex, pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ApplicantDetailScreen } from './ApplicantDetailScreen';

const AWA = createTestApplicant('Awa');
const BINTA = createTestApplicant('Binta');
const SCREEN_OPTIONS = {
  params: { applicationId: 'Awa', listParams: { opportunityId: 'trial' } },
  services: [outboxService],
};

async function renderFirstApplicant() {
  const context = await renderScreen(ApplicantDetailScreen, {
    ...SCREEN_OPTIONS,
    account: createTestAccount({ role: 'club' }),
    handlers: {
      'GET /applications': createTestPage([AWA, BINTA]),
      'GET /applications/Awa': AWA,
      'GET /applications/Binta': BINTA,
      'GET /players/Awa': createTestPlayer({ objectives: 'Objectives of Awa' }),
      'GET /players/Binta': createTestPlayer({ objectives: 'Objectives of Binta' }),
      'PATCH /applications/Awa': { ...AWA, status: 'accepted' },
    },
  });
  await screen.findByText('Objectives of Awa');
  return context;
}

function listDecisions({ server }: TestContext, applicationId = 'Awa'): unknown[] {
  return server.getRequests(`PATCH /applications/${applicationId}`).map(({ body }) => body);
}

function advancePastUndoDelay(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(UNDO_DELAY_MS));
}

it('shows the next applicant after one tap, with no network', async () => {
  const { server } = await renderFirstApplicant();
  server.setReachable(false);

  await pressButtons('Accept');

  expect(screen.getByText('Objectives of Binta')).toBeOnTheScreen();
});

it('sends a decision only after the delay for Undo', async () => {
  const context = await renderFirstApplicant();
  await pressButtons('Accept');
  expect(listDecisions(context)).toEqual([]);

  await advancePastUndoDelay();

  expect(listDecisions(context)).toEqual([{ status: 'accepted', note: null }]);
});

it('sends nothing after Undo, and returns to the applicant', async () => {
  const context = await renderFirstApplicant();

  await pressButtons('Reject', 'Undo');
  await advancePastUndoDelay();

  expect(listDecisions(context)).toEqual([]);
  expect(screen.getByText('Objectives of Awa')).toBeOnTheScreen();
});

it('sends a decision at once on leaving the screen', async () => {
  const context = await renderFirstApplicant();

  await pressButtons('Accept', 'Back');

  await waitFor(() => expect(listDecisions(context)).toHaveLength(1));
});

it('sends a decision after a restart', async () => {
  const context = await renderFirstApplicant();
  await act(() =>
    Promise.resolve(context.device.emitConnectivity({ isOnline: false, isCellular: false })),
  );
  await pressButtons('Accept');
  await screen.unmountAsync();
  context.device.emitConnectivity({ isOnline: true, isCellular: false });

  await renderScreen(ApplicantDetailScreen, {
    ...SCREEN_OPTIONS,
    context: await restartTestStore(context),
  });

  await waitFor(() => expect(listDecisions(context)).toHaveLength(1));
});

it('does not decide on the next applicant with a double tap', async () => {
  const context = await renderFirstApplicant();

  await pressButtons('Accept', 'Accept');
  await advancePastUndoDelay();

  expect(listDecisions(context, 'Binta')).toEqual([]);
});

it('sends the note that was added beforehand', async () => {
  const context = await renderFirstApplicant();
  await pressButtons('Add a note');
  await fireEventAsync.changeText(screen.getByLabelText('Note to the player'), 'Bring boots');

  await pressButtonAtIndex('Accept', -1);
  await advancePastUndoDelay();

  expect(listDecisions(context)).toEqual([{ status: 'accepted', note: 'Bring boots' }]);
});

it('records a view of the displayed applicant, and none of the prefetched one', async () => {
  const { server } = await renderFirstApplicant();

  await waitFor(() => expect(server.getRequests('POST /applications/Awa/views')).toHaveLength(1));
  expect(server.getRequests('POST /applications/Binta/views')).toEqual([]);
});
