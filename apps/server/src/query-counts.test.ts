import type { ParsedUrlQueryInput } from 'node:querystring';

import type { Page } from '@lucarne/contracts';
import pg from 'pg';
import { expect, it, vi } from 'vitest';

import { submitTestApplication } from '../testing/applications';
import { createTestClub } from '../testing/clubs';
import { blockTestUser, connectTestUsers, sendTestMessage } from '../testing/connections';
import { createTestOpportunity } from '../testing/opportunities';
import { createTestPlayer } from '../testing/players';
import { insertReadyVideo } from '../testing/ready-videos';
import { listRoutes } from '../testing/route-table';
import { setUpTestServer } from '../testing/set-up-test-server';
import { addTestShortlistItem, createTestShortlist } from '../testing/shortlists';
import { requireSuccess } from '../testing/test-client';
import { createTrialWithRoster, postAnnouncement } from '../testing/trial-day';
import { createTestUser, type TestUser } from '../testing/users';

const ROW_COUNT = 3;

const server = await setUpTestServer();
const club = await createTestClub(server);
const player = await createTestPlayer(server);
const opportunity = await createTestOpportunity(club);
const trial = await createTrialWithRoster(server, 1, club);
const shortlist = await createTestShortlist(club);
const connection = await connectTestUsers(club, player);

async function addRowToEveryList(index: number): Promise<void> {
  const applicant = await createTestPlayer(server);
  await submitTestApplication(applicant, opportunity.id);
  await addTestShortlistItem(club, shortlist.id, applicant);
  await connectTestUsers(club, applicant);
  await createTestShortlist(club, `Shortlist ${index}`);
  await sendTestMessage(club, connection.id);
  await submitTestApplication(player, (await createTestOpportunity(club)).id);
  await insertReadyVideo(server, player.profile.id);
  await blockTestUser(player, await createTestUser(server, { role: 'scout' }));
  await requireSuccess(postAnnouncement(trial));
}

for (let index = 0; index < ROW_COUNT; index++) await addRowToEveryList(index);

interface ListRequest {
  url: string;
  user: TestUser;
  query?: ParsedUrlQueryInput;
}

const LIST_REQUESTS: ListRequest[] = [
  { url: '/applications', user: player },
  { url: '/applications', user: club, query: { opportunityId: opportunity.id } },
  { url: '/blocks', user: player },
  { url: '/club/opportunities', user: club },
  { url: '/connections', user: club },
  { url: '/messages', user: player, query: { connectionId: connection.id } },
  { url: '/notifications', user: club },
  { url: '/opportunities', user: player },
  { url: '/opportunities/:id/announcements', user: club },
  { url: '/players', user: club },
  { url: '/players', user: club, query: { radiusKm: 50, lat: 45.75, lng: 4.85 } },
  { url: '/professionals', user: club },
  { url: '/shortlists', user: club },
  { url: '/shortlists/:shortlistId/items', user: club },
  { url: '/videos', user: player },
];

function describeRequest({ url, user, query }: ListRequest): string {
  const parameters = query ? ` with ${Object.keys(query).join(', ')}` : '';
  return `a ${user.account.role} lists ${url}${parameters}`;
}

async function measurePage({ url, user, query }: ListRequest, limit: number) {
  const path = url.replace(':shortlistId', shortlist.id).replace(':id', trial.opportunity.id);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query').mockClear();
  const page = await requireSuccess(user.client.get<Page<unknown>>(path, { ...query, limit }));
  return { itemCount: page.items.length, queryCount: querySpy.mock.calls.length };
}

it('has a request for every route that takes a page size', async () => {
  const routes = await listRoutes(server);

  const listUrls = routes
    .filter(({ schema }) => schema.querystring?.shape.limit)
    .map(({ url }) => url)
    // A user has one export at a time.
    .filter((url) => url !== '/deletion-requests');

  expect(new Set(LIST_REQUESTS.map(({ url }) => url))).toEqual(new Set(listUrls));
});

it.each(LIST_REQUESTS.map((request) => [describeRequest(request), request] as const))(
  'makes as many queries for a full page as for one row when %s',
  async (_description, request) => {
    const { queryCount } = await measurePage(request, 1);

    const fullPage = await measurePage(request, ROW_COUNT);

    expect(queryCount).toBeGreaterThan(0);
    expect(fullPage).toEqual({ itemCount: ROW_COUNT, queryCount });
  },
);
