import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { listRoutes } from '../testing/route-table';
import { setUpTestServer } from '../testing/set-up-test-server';
import { type TestClient } from '../testing/test-client';
import { createTestIdentity, createTestUser } from '../testing/users';

const server = await setUpTestServer();

const PROFESSIONALS = ['scout', 'club', 'agent'] as const;
const ALL_ROLES = ['player', ...PROFESSIONALS] as const;
const SIGNED_IN = ['no role', ...ALL_ROLES] as const;
const EVERYONE = ['anonymous', ...SIGNED_IN] as const;
type CallerType = (typeof EVERYONE)[number];

/** The callers that each route allows. Ownership and signed URLs have tests in their modules. */
const EXPECTED_ACCESS: Record<string, readonly CallerType[]> = {
  'GET /health': EVERYONE,
  'GET /terms': EVERYONE,
  'GET /privacy': EVERYONE,
  'GET /child-safety': EVERYONE,
  'GET /support': EVERYONE,
  'GET /account-deletion': EVERYONE,
  'POST /account-deletion': EVERYONE,
  'GET /assets/inter-latin-wght-normal.woff2': EVERYONE,
  'GET /assets/inter-latin-ext-wght-normal.woff2': EVERYONE,
  'GET /assets/mark.svg': EVERYONE,
  'GET /assets/link-preview.png': EVERYONE,
  'GET /o/:id': EVERYONE,
  'GET /auth/authorize': EVERYONE,
  'POST /auth/authorize': EVERYONE,
  'GET /auth/change-email': EVERYONE,
  'POST /auth/change-email': EVERYONE,
  'GET /auth/change-password': EVERYONE,
  'POST /auth/change-password': EVERYONE,
  'GET /auth/confirm-email': EVERYONE,
  'POST /auth/confirm-email': EVERYONE,
  'GET /auth/forgot-password': EVERYONE,
  'POST /auth/forgot-password': EVERYONE,
  'GET /auth/reset-password': EVERYONE,
  'POST /auth/reset-password': EVERYONE,
  'POST /auth/token': EVERYONE,
  'POST /auth/revoke': EVERYONE,

  // The URL carries the credential.
  'GET /p/:token': EVERYONE,
  'GET /pass/:token': EVERYONE,
  'GET /shared-profiles/:token': EVERYONE,
  'GET /media/images/:id/:variant.webp': EVERYONE,
  'GET /media/videos/:id/:fileName': EVERYONE,

  // These take an operator's link or cookie, never an access token.
  'GET /operator/sign-in': EVERYONE,
  'POST /operator/sign-in': EVERYONE,
  'POST /operator/sign-out': EVERYONE,
  'GET /operator': [],
  'GET /operator/reports/:id': [],
  'GET /operator/reports/:id/evidence': [],
  'GET /operator/verifications': [],
  'GET /operator/accounts': [],
  'GET /operator/accounts/:id': [],
  'GET /operator/log': [],
  'POST /operator/commands': [],

  // These take an upload token, never an access token.
  'GET /uploads/:id': [],
  'PUT /uploads/:id': [],

  'GET /profile': ['player', 'scout', 'agent'],
  'PUT /profile': ['player', 'scout', 'agent'],
  'POST /profile/share-link': ['player'],
  'POST /media': ALL_ROLES,
  'GET /videos': ['player'],
  'POST /videos': ['player'],
  'PUT /videos/order': ['player'],
  'GET /videos/:id': ['player'],
  'PATCH /videos/:id': ['player'],
  'DELETE /videos/:id': ['player'],
  'GET /players': PROFESSIONALS,
  'GET /players/:id': PROFESSIONALS,
  'POST /players/:id/views': PROFESSIONALS,
  'POST /applications/:id/views': ['club'],
  'GET /profile/views': ['player'],
  'GET /opportunity-alert': ['player'],
  'PUT /opportunity-alert': ['player'],
  'DELETE /opportunity-alert': ['player'],

  'GET /club': ['club'],
  'PUT /club': ['club'],
  'GET /club/opportunities': ['club'],
  'GET /club/opportunities/:id': ['club'],
  'GET /clubs/:id': ALL_ROLES,
  'GET /opportunities': ALL_ROLES,
  'GET /opportunities/:id': ALL_ROLES,
  'POST /opportunities': ['club'],
  'PUT /opportunities/:id': ['club'],
  'DELETE /opportunities/:id': ['club'],
  'POST /opportunities/:id/publish': ['club'],
  'POST /opportunities/:id/close': ['club'],
  'POST /opportunities/:id/reject-remaining': ['club'],
  'POST /opportunities/:id/invitations': ['club'],
  'GET /players/:id/invitation-options': ['club'],
  'POST /applications': ['player'],
  'GET /applications': ['player', 'club'],
  'GET /applications/count': ['club'],
  'GET /applications/states': ['club'],
  'GET /applications/:id': ['player', 'club'],
  'PATCH /applications/:id': ['player', 'club'],
  'POST /applications/decisions': ['club'],

  'GET /opportunities/:id/roster': ['club'],
  'GET /opportunities/:id/roster.csv': ['club'],
  'POST /opportunities/:id/arrival-times': ['club'],
  'POST /opportunities/:id/outcomes': ['club'],
  'GET /opportunities/:id/announcements': ['club'],
  'POST /opportunities/:id/announcements': ['club'],

  'GET /shortlists': PROFESSIONALS,
  'POST /shortlists': PROFESSIONALS,
  'GET /shortlists/:shortlistId': PROFESSIONALS,
  'PATCH /shortlists/:shortlistId': PROFESSIONALS,
  'DELETE /shortlists/:shortlistId': PROFESSIONALS,
  'GET /shortlists/:shortlistId/items': PROFESSIONALS,
  'POST /shortlists/:shortlistId/items': PROFESSIONALS,
  'PATCH /shortlists/:shortlistId/items/:itemId': PROFESSIONALS,
  'DELETE /shortlists/:shortlistId/items/:itemId': PROFESSIONALS,

  'GET /professionals': ALL_ROLES,
  'GET /professionals/:id': ALL_ROLES,
  'GET /connections': ALL_ROLES,
  'POST /connections': ALL_ROLES,
  'GET /connections/state': ALL_ROLES,
  'GET /connections/:id': ALL_ROLES,
  'PATCH /connections/:id': ALL_ROLES,
  'DELETE /connections/:id': ALL_ROLES,
  'GET /messages': ALL_ROLES,
  'POST /messages': ALL_ROLES,
  'GET /notifications': ALL_ROLES,
  'GET /notifications/unread-count': ALL_ROLES,
  'POST /notifications/read': ALL_ROLES,
  'GET /blocks': ALL_ROLES,
  'POST /blocks': ALL_ROLES,
  'DELETE /blocks/:userId': ALL_ROLES,
  'POST /reports': ALL_ROLES,

  'GET /deletion-requests': ALL_ROLES,
  'POST /deletion-requests': ALL_ROLES,
  'GET /deletion-requests/:id/archive': ALL_ROLES,
  'GET /account': SIGNED_IN,
  'POST /account': SIGNED_IN,
  'PATCH /account': ALL_ROLES,
  'POST /account/email-confirmation': ALL_ROLES,
  'GET /account/verification': PROFESSIONALS,
  'POST /account/verification': PROFESSIONALS,
  // Last, because it revokes the caller's token.
  'DELETE /account': SIGNED_IN,
};

const ACCESS_ERROR_CODES = ['account_required', 'role_forbidden'];

async function createCallerClient(callerType: CallerType): Promise<TestClient> {
  if (callerType === 'anonymous') return server.anonymousClient;
  if (callerType === 'no role') return (await createTestIdentity(server)).client;
  return (await createTestUser(server, { role: callerType })).client;
}

/** The request has no fields and random IDs, so an authorized caller often gets 400 or 404. */
function sendEmptyRequest(client: TestClient, route: string) {
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern.replace(/:\w+/g, randomUUID());
  // An upload validates its range before its token. The body `{}` is 2 bytes long.
  if (method === 'PUT') return client.withHeaders({ 'content-range': 'bytes 0-1/2' }).put(path, {});
  return client[method.toLowerCase() as 'get' | 'post' | 'patch' | 'delete'](path);
}

async function isAuthorized(client: TestClient, route: string): Promise<boolean> {
  const { status, body } = await sendEmptyRequest(client, route);
  if (status >= 500) throw new Error(`${route} returned status ${status}`);
  return status !== 401 && !ACCESS_ERROR_CODES.includes(body.code);
}

it('has an access table entry for every route, and no other', async () => {
  const routes = (await listRoutes(server)).map((route) => route.name);

  expect(routes.sort()).toEqual(Object.keys(EXPECTED_ACCESS).sort());
});

it.each(EVERYONE)(
  'authorizes the caller "%s" for exactly the routes of the table',
  async (callerType) => {
    const client = await createCallerClient(callerType);
    const routes = Object.keys(EXPECTED_ACCESS);

    const authorizedRoutes = [];
    for (const route of routes) {
      if (await isAuthorized(client, route)) authorizedRoutes.push(route);
    }

    expect(authorizedRoutes).toEqual(
      routes.filter((route) => EXPECTED_ACCESS[route]?.includes(callerType)),
    );
  },
);
