import type { Application, OpportunityChange } from '@lucarne/contracts';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { notificationService } from '@/services/notifications/notificationService';

import { createDeferredHandler, createProblemReply } from '../../../testing/fakeServer';
import {
  createTestApplication,
  createTestApplicationOpportunity,
  createTestNotification,
} from '../../../testing/fixtures/application';
import { createTestPage } from '../../../testing/fixtures/page';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { MAX_RETRY_DELAY_MS } from '@/services/notifications/unreadSummaryWatcher';
import { ApplicationDetailScreen } from './ApplicationDetailScreen';
import { ApplicationsScreen } from './ApplicationsScreen';

const NO_UNREAD = { unreadCount: 0, latestUnreadId: null };

function renderDetail(overrides: Partial<Application>) {
  return renderScreen(ApplicationDetailScreen, {
    params: { applicationId: 'application' },
    services: [notificationService],
    handlers: {
      'GET /applications/application': createTestApplication(overrides),
      'GET /notifications/unread-count': NO_UNREAD,
    },
  });
}

it('opens an application from the list', async () => {
  const page = createTestPage([createTestApplication({ id: '7', status: 'shortlisted' })]);
  const { getRoute } = await renderScreen(ApplicationsScreen, {
    handlers: { 'GET /applications': page },
  });

  await fireEventAsync.press(await screen.findByText('Shortlisted'));

  expect(getRoute()).toEqual({ name: 'ApplicationDetail', params: { applicationId: '7' } });
});

it('opens the Opportunities tab from the empty state', async () => {
  const { getRoute } = await renderScreen(ApplicationsScreen, {
    handlers: { 'GET /applications': createTestPage([]) },
  });

  await pressButtons('Find a trial');

  expect(getRoute().params).toEqual({ screen: 'Opportunities' });
});

it('shows the club’s decision when a withdrawal conflicts with it', async () => {
  const { server } = await renderDetail({ status: 'submitted' });
  await pressButtons('Withdraw application');
  server.setHandlers({
    'PATCH /applications/application': createProblemReply('application_already_decided'),
    'GET /applications/application': createTestApplication({ status: 'shortlisted' }),
  });

  await pressButtons('Withdraw');

  expect(await screen.findByRole('heading', { name: 'Shortlisted' })).toBeOnTheScreen();
});

it('leaves a decision unread until the open application has been refetched', async () => {
  const { server } = await renderDetail({ status: 'submitted' });
  await screen.findByRole('heading', { name: 'Submitted' });
  const { handler, sendResponse } = createDeferredHandler();
  server.setHandlers({
    'GET /notifications/unread-count': { unreadCount: 1, latestUnreadId: 'notification' },
    'GET /notifications': createTestPage([createTestNotification({ status: 'accepted' })]),
    'GET /applications/application': handler,
  });

  await act(() => jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS));
  expect(server.getRequests('POST /notifications/read')).toHaveLength(0);
  sendResponse(createTestApplication({ status: 'accepted' }));

  await screen.findByRole('heading', { name: 'Accepted' });
  expect(server.getRequests('POST /notifications/read')).toHaveLength(1);
});

it('replaces the attendance question with the reason of a cancellation', async () => {
  const opportunity = createTestApplicationOpportunity({
    isCancelled: true,
    cancellationReason: 'Flooded pitch',
  });
  await renderDetail({ status: 'accepted', opportunity });

  expect(await screen.findByText('Reason: Flooded pitch')).toBeOnTheScreen();
  expect(screen.queryByText('Will you be there?')).toBeNull();
});

it('keeps the title of a deleted club’s opportunity, without a link', async () => {
  await renderDetail({
    opportunity: { ...createTestApplicationOpportunity({ title: 'U19 trial' }), club: null },
  });

  expect(await screen.findByText('U19 trial')).toBeOnTheScreen();
  expect(screen.queryByText('View the opportunity')).toBeNull();
});

it.each([
  ['accepted', 'Event over'],
  ['shortlisted', 'Over, without an answer'],
] as const)('tells a player who is %s that the event is over', async (status, expectedHeading) => {
  await renderDetail({
    status,
    opportunity: createTestApplicationOpportunity({ isEventPast: true }),
  });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.queryByText('Will you be there?')).toBeNull();
});

it('shows the old and the new date of a moved event', async () => {
  const changes: OpportunityChange[] = [
    { field: 'eventDate', oldValue: '2099-06-20', newValue: '2099-06-27' },
  ];

  await renderDetail({
    history: createTestApplication().history.map((entry) => ({ ...entry, changes })),
  });

  expect(await screen.findByText('Saturday 27 June 2099')).toBeOnTheScreen();
  expect(screen.getByText('Before: Saturday 20 June 2099')).toBeOnTheScreen();
});
