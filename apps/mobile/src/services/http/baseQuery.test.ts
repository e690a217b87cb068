import { waitFor } from '@testing-library/react-native';

import { createTestStore } from '../../../testing/createTestStore';
import {
  createDeferredHandler,
  createProblemReply,
  failWithNetworkError,
  failWithTimeout,
  type RecordedRequest,
  Reply,
} from '../../../testing/fakeServer';
import { createTestTokens } from '../../../testing/fixtures/account';
import { createTestPage } from '../../../testing/fixtures/page';
import { sampleApi } from '../../../testing/sampleApi';
import { signOut } from '../session/signOut';
import { REFRESH_TOKEN_KEY } from './TokenManager';

const { createSample, getSample, listSamples } = sampleApi.endpoints;

describe('requests', () => {
  it('sends the access token and the language of the app', async () => {
    const { store, server } = await createTestStore({ preferences: { language: 'fr' } });

    await store.dispatch(getSample.initiate('1'));

    expect(server.getRequests('GET /samples/1')[0]?.headers).toMatchObject({
      Authorization: 'Bearer access-token',
      'Accept-Language': 'fr',
    });
  });

  it('ignores a refresh token that the keychain kept from a previous installation', async () => {
    const { store, server, device } = await createTestStore({ account: null });
    await device.secureStore.setItem(REFRESH_TOKEN_KEY, 'previous-installation');

    await store.dispatch(getSample.initiate('1'));

    expect(server.getRequests('GET /samples/1')[0]?.headers).not.toHaveProperty('Authorization');
  });

  it('repeats the key of a multi-value filter', async () => {
    const { store, server } = await createTestStore({
      handlers: { 'GET /samples': createTestPage([]) },
    });

    await store.dispatch(listSamples.initiate({ country: ['SN', 'ML'] }));

    expect(String(server.getRequests('GET /samples')[0]?.query)).toBe('country=SN&country=ML');
  });

  it('returns the detail and the field errors of a refusal', async () => {
    const problem = { detail: 'Check the form.', fieldErrors: { name: 'Required' } };
    const { store } = await createTestStore({
      handlers: { 'POST /samples': createProblemReply('invalid_input', problem) },
    });

    const { error } = await store.dispatch(createSample.initiate());

    expect(error).toEqual({ kind: 'response', status: 400, code: 'invalid_input', ...problem });
  });

  it('distinguishes a timeout from a network error', async () => {
    const { store } = await createTestStore({ handlers: { 'POST /samples': failWithTimeout } });

    const { error } = await store.dispatch(createSample.initiate());

    expect(error).toEqual({ kind: 'timeout' });
  });

  it('fails a mutation offline without sending it', async () => {
    const { store, server } = await createTestStore({ isOnline: false });

    const { error } = await store.dispatch(createSample.initiate());

    expect(error).toEqual({ kind: 'offline' });
    expect(server.getRequests('POST /samples')).toEqual([]);
  });
});

describe('token refresh', () => {
  it('refreshes once for three concurrent 401 responses', async () => {
    const { store, server } = await createTestStore({ handlers: { 'POST /samples': {} } });
    await store.dispatch(createSample.initiate());
    const refresh = jest.fn(() => createTestTokens({ access_token: 'renewed' }));
    server.setHandlers({
      'POST /auth/token': refresh,
      'POST /samples': ({ headers }: RecordedRequest) =>
        headers.Authorization === 'Bearer renewed' ? {} : createProblemReply('unauthenticated'),
    });

    const results = await Promise.all([1, 2, 3].map(() => store.dispatch(createSample.initiate())));

    expect(results).toEqual([{ data: {} }, { data: {} }, { data: {} }]);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('stores the rotated refresh token', async () => {
    const { store, device } = await createTestStore({
      handlers: { 'POST /auth/token': createTestTokens({ refresh_token: 'rotated' }) },
    });

    await store.dispatch(getSample.initiate('1'));

    expect(await device.secureStore.getItem(REFRESH_TOKEN_KEY)).toBe('rotated');
  });

  it('expires the session when the refresh token is refused', async () => {
    const { store } = await createTestStore({
      handlers: {
        'POST /auth/token': new Reply(400, { error: 'invalid_grant' }),
        'GET /samples/1': createProblemReply('unauthenticated'),
      },
    });

    await store.dispatch(getSample.initiate('1'));

    expect(store.getState().session).toMatchObject({ status: 'expired', account: null });
  });

  it.each([
    ['a timeout', failWithTimeout],
    ['a network error', failWithNetworkError],
    ['a 503', createProblemReply('service_unavailable')],
    ['a 429', createProblemReply('rate_limited')],
    ['a 401 from a proxy', new Reply(401, 'Proxy login required')],
    ['a 200 from a captive portal', new Reply(200, '<html></html>')],
  ])('stays signed in when the refresh ends in %s', async (_description, handler) => {
    const { store } = await createTestStore({ handlers: { 'POST /auth/token': handler } });

    const { isError } = await store.dispatch(getSample.initiate('1'));

    expect(isError).toBe(true);
    expect(store.getState().session.status).toBe('authenticated');
  });

  it('stays signed in when the secure store is locked', async () => {
    const { store, device } = await createTestStore();
    jest.mocked(device.secureStore.getItem).mockRejectedValue(new Error('Keychain is locked'));

    await store.dispatch(getSample.initiate('1'));

    expect(store.getState().session.status).toBe('authenticated');
  });
});

describe('a response that arrives after sign-out', () => {
  it('is not returned to its caller', async () => {
    const { handler, sendResponse } = createDeferredHandler();
    const { store, server } = await createTestStore({ handlers: { 'POST /samples': handler } });
    const mutation = store.dispatch(createSample.initiate());
    await waitFor(() => expect(server.getRequests('POST /samples')).toHaveLength(1));

    await store.dispatch(signOut());
    sendResponse({ id: '1' });

    expect((await mutation).data).toBeUndefined();
  });

  it('does not store its refresh token', async () => {
    const { handler, sendResponse } = createDeferredHandler();
    const { store, server, device } = await createTestStore({
      handlers: { 'POST /auth/token': handler },
    });
    const refresh = store.dispatch((_dispatch, _getState, { tokens }) => tokens.getAccessToken());
    await waitFor(() => expect(server.getRequests('POST /auth/token')).toHaveLength(1));

    await store.dispatch(signOut());
    sendResponse(createTestTokens());
    await refresh;

    expect(await device.secureStore.getItem(REFRESH_TOKEN_KEY)).toBeNull();
  });
});
