import type { ClubOpportunity, RosterItem } from '@lucarne/contracts';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Switch } from 'react-native';

import { outboxService } from '@/root/queuedWrites';

import { restartTestStore, type TestContext } from '../../../testing/createTestStore';
import {
  createProblemReply,
  failWithTimeout,
  type RecordedRequest,
} from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import {
  createTestApplicant,
  createTestClubOpportunity,
} from '../../../testing/fixtures/application';
import { createTestRosterItem } from '../../../testing/fixtures/roster';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ROSTER_POLL_INTERVAL_MS, RosterScreen } from './RosterScreen';

const SCREEN_OPTIONS = { params: { opportunityId: 'trial' }, services: [outboxService] };
const AWA = createTestRosterItem('Awa');
const BINTA = createTestRosterItem('Binta');

function createPatchHandler(item: RosterItem) {
  return ({ body }: RecordedRequest) => ({ ...createTestApplicant(item.id), ...(body as object) });
}

async function renderRoster(items: RosterItem[], fields: Partial<ClubOpportunity> = {}) {
  const opportunity = {
    ...createTestClubOpportunity(),
    eventDate: dayjs().format('YYYY-MM-DD'),
    ...fields,
  };
  const context = await renderScreen(RosterScreen, {
    ...SCREEN_OPTIONS,
    account: createTestAccount({ role: 'club' }),
    handlers: {
      'GET /club/opportunities/trial': opportunity,
      'GET /opportunities/trial/roster': { items },
      'PATCH /applications/Awa': createPatchHandler(AWA),
      'PATCH /applications/Binta': createPatchHandler(BINTA),
    },
  });
  if (items.length > 0) await screen.findByRole('searchbox');
  return context;
}

function setOnline({ device, server }: TestContext, isOnline: boolean): Promise<void> {
  return act(() => {
    server.setReachable(isOnline);
    device.emitConnectivity({ isOnline, isCellular: false });
    return Promise.resolve();
  });
}

function listPatches({ server }: TestContext, applicationId: string): unknown[] {
  return server.getRequests(`PATCH /applications/${applicationId}`).map(({ body }) => body);
}

async function pressCheckbox(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
}

it('leads from an empty roster to the applicants', async () => {
  const { getRoute } = await renderRoster([]);

  await pressButtons('See the applicants');

  expect(getRoute().name).toBe('OpportunityApplicants');
});

describe('check-in', () => {
  it('takes one tap, and gives the next free bib', async () => {
    const context = await renderRoster([AWA, { ...BINTA, isCheckedIn: true, bibNumber: 1 }]);

    await pressButtons('Check in Awa');

    await waitFor(() =>
      expect(listPatches(context, 'Awa')).toEqual([{ isCheckedIn: true, bibNumber: 2 }]),
    );
  });

  it('gives different bibs to two taps that precede the next render', async () => {
    await renderRoster([AWA, BINTA]);
    const buttons = screen.getAllByRole('button', { name: /^Check in/ });

    await act(() => Promise.resolve(buttons.forEach((button) => fireEvent.press(button))));

    expect(await screen.findByRole('img', { name: 'Bib 2' })).toBeOnTheScreen();
  });

  it('starts from the first bib of this phone', async () => {
    await renderRoster([AWA]);
    await pressButtons('Next bib: 1');
    await fireEventAsync.changeText(screen.getByLabelText('First bib on this phone'), '101');

    await pressButtons('Save', 'Check in Awa');

    expect(await screen.findByRole('img', { name: 'Bib 101' })).toBeOnTheScreen();
  });

  it('shows an offline check-in after a restart', async () => {
    const context = await renderRoster([AWA]);
    await setOnline(context, false);
    await pressButtons('Check in Awa');

    await screen.unmountAsync();
    await renderScreen(RosterScreen, {
      ...SCREEN_OPTIONS,
      context: await restartTestStore(context),
    });

    expect(await screen.findByRole('img', { name: 'Bib 1' })).toBeOnTheScreen();
  });

  it('points out a bib that another phone gave too', async () => {
    const bib = { isCheckedIn: true, bibNumber: 7 };
    const { server } = await renderRoster([{ ...AWA, ...bib }, BINTA]);
    const items = [
      { ...AWA, ...bib },
      { ...BINTA, ...bib },
    ];
    server.setHandlers({ 'GET /opportunities/trial/roster': { items } });

    await act(() => jest.advanceTimersByTimeAsync(ROSTER_POLL_INTERVAL_MS));

    expect(await screen.findByText('More than one player has bib 7.')).toBeOnTheScreen();
  });

  it('sends only the rating when nothing else changed', async () => {
    const context = await renderRoster([
      { ...AWA, isCheckedIn: true, bibNumber: 7, privateNote: 'Quick' },
    ]);
    await pressButtons('Rate Awa');

    await fireEventAsync.press(screen.getByRole('radio', { name: '4 out of 5' }));
    await pressButtons('Save');

    await waitFor(() => expect(listPatches(context, 'Awa')).toEqual([{ rating: 4 }]));
  });

  it('does not carry a rating over to the next player', async () => {
    await renderRoster([
      { ...AWA, isCheckedIn: true },
      { ...BINTA, isCheckedIn: true },
    ]);
    await pressButtons('Rate Awa');
    await fireEventAsync.press(screen.getByRole('radio', { name: '4 out of 5' }));

    await pressButtons('Save', 'Rate Binta');

    expect(await screen.findByRole('radio', { name: '4 out of 5' })).not.toBeChecked();
  });

  it('frees the bib when a check-in is undone', async () => {
    const context = await renderRoster([{ ...AWA, isCheckedIn: true, bibNumber: 7 }]);
    await pressButtons('Rate Awa');

    await fireEventAsync(screen.UNSAFE_getByType(Switch), 'valueChange', false);
    await pressButtons('Save');

    await waitFor(() =>
      expect(listPatches(context, 'Awa')).toEqual([{ isCheckedIn: false, bibNumber: null }]),
    );
  });
});

describe('invitations', () => {
  const ANNOUNCEMENT_ROUTE = 'POST /opportunities/trial/announcements';
  const UPCOMING = { eventDate: '2090-07-20', startTime: '14:30' };

  async function sendMessage(body: string): Promise<void> {
    await fireEventAsync.changeText(screen.getByLabelText('Message'), body);
    await pressButtons('Send');
  }

  it('sets the arrival time of a group', async () => {
    const { server } = await renderRoster([AWA, BINTA], UPCOMING);
    await pressCheckbox('First half (1)');

    await pressButtons('Set a time', 'Save and notify');

    expect(server.getRequests('POST /opportunities/trial/arrival-times')).toMatchObject([
      { body: { applicationIds: ['Awa'], arrivalTime: '14:30' } },
    ]);
  });

  it.each([
    ['All (2)', null],
    [/^Binta/, ['Binta']],
  ])('after selecting %s, writes with applicationIds %j', async (name, applicationIds) => {
    const { server } = await renderRoster([AWA, BINTA], UPCOMING);
    await pressCheckbox(name);
    await pressButtons('Write');

    await sendMessage('Gate B');

    expect(server.getRequests(ANNOUNCEMENT_ROUTE)).toMatchObject([
      { body: { body: 'Gate B', applicationIds } },
    ]);
  });

  it.each([
    ['Gate B', 1],
    ['Gate C', 2],
  ])(
    'after a lost response to "Gate B", sends "%s" with %i IDs in all',
    async (secondBody, expectedIdCount) => {
      const { server } = await renderRoster([AWA], UPCOMING);
      server.setHandlers({ [ANNOUNCEMENT_ROUTE]: failWithTimeout });
      await pressButtons('Write');
      await sendMessage('Gate B');

      await sendMessage(secondBody);

      const ids = server
        .getRequests(ANNOUNCEMENT_ROUTE)
        .map(({ body }) => (body as { id: string }).id);
      expect([ids.length, new Set(ids).size]).toEqual([2, expectedIdCount]);
    },
  );

  it('keeps a refused message, with the reason', async () => {
    const { server } = await renderRoster([AWA], UPCOMING);
    server.setHandlers({ [ANNOUNCEMENT_ROUTE]: createProblemReply('announcement_selects_minor') });
    await pressButtons('Write');

    await sendMessage('Gate B');

    expect(await screen.findByText('Detail of announcement_selects_minor')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Gate B');
  });
});

describe('results', () => {
  const PAST = { eventDate: '2020-07-20', isEventPast: true };
  const CALLED_BACK_AWA = { ...AWA, outcome: 'called_back' } as const;

  it('leaves a called-back player out of those still to answer', async () => {
    const { server } = await renderRoster([CALLED_BACK_AWA, BINTA], PAST);
    await pressCheckbox('No result yet (1)');

    await pressButtons('Not retained', 'Send the result');

    expect(server.getRequests('POST /opportunities/trial/outcomes')).toMatchObject([
      { body: { applicationIds: ['Binta'], outcome: 'not_retained' } },
    ]);
  });

  it('warns before it reverses a result', async () => {
    await renderRoster([CALLED_BACK_AWA], PAST);
    await pressCheckbox(/^Awa/);

    await pressButtons('Not retained');

    expect(
      screen.getByText('1 of them has already received the opposite result.'),
    ).toBeOnTheScreen();
  });
});

describe('exports', () => {
  it('prints an unsent note as text', async () => {
    const context = await renderRoster([{ ...AWA, isCheckedIn: true }]);
    await setOnline(context, false);
    await pressButtons('Rate Awa');
    await fireEventAsync.changeText(screen.getByLabelText('Private note'), '<b>Quick</b>');

    await pressButtons('Save', 'More actions', /^Export PDF/);

    await waitFor(() => expect(context.device.print.createPdf).toHaveBeenCalled());
    expect(jest.mocked(context.device.print.createPdf).mock.lastCall?.[0].html).toContain(
      '&lt;b&gt;Quick&lt;/b&gt;',
    );
  });

  it('downloads the spreadsheet in the language of the app', async () => {
    const { device } = await renderRoster([AWA]);

    await pressButtons('More actions', /^Export spreadsheet/);

    await waitFor(() => expect(device.share.shareFile).toHaveBeenCalled());
    expect(jest.mocked(device.share.downloadFile).mock.lastCall?.[0]).toMatchObject({
      url: 'https://api.lucarne.test/opportunities/trial/roster.csv',
      headers: { 'Accept-Language': 'en' },
    });
  });

  it('does not download a spreadsheet that would miss an unsent check-in', async () => {
    const context = await renderRoster([AWA]);
    await setOnline(context, false);

    await pressButtons('Check in Awa', 'More actions', /^Export spreadsheet/);

    expect(await screen.findByText(/^Some changes are not sent yet/)).toBeOnTheScreen();
  });
});
