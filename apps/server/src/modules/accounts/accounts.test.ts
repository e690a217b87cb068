import type { Account } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestIdentity, createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

const ACCOUNT_INPUT = {
  role: 'player',
  displayName: 'Awa Diop',
  cityId: CITY_IDS.dakar,
  language: 'fr',
};

describe('GET /account', () => {
  it('returns 404 before the role is selected', async () => {
    const { client } = await createTestIdentity(server);

    const response = await client.get('/account');

    expect(response.status).toBe(404);
  });

  it('names the city in the request language', async () => {
    const { client } = await createTestUser(server, { role: 'scout', cityId: CITY_IDS.london });

    const response = await client
      .withHeaders({ 'accept-language': 'fr-SN' })
      .get<Account>('/account');

    expect(response.body.city).toBe('Londres');
  });
});

describe('POST /account', () => {
  it('takes the country from the city', async () => {
    const { client } = await createTestIdentity(server);

    const response = await client.post('/account', { ...ACCOUNT_INPUT, cityId: CITY_IDS.dakar });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ role: 'player', city: 'Dakar', country: 'SN' });
  });

  it('normalizes whitespace and control characters in displayName', async () => {
    const { client } = await createTestIdentity(server);

    const response = await client.post<Account>('/account', {
      ...ACCOUNT_INPUT,
      displayName: '  Awa \n Diop\u0000 ',
    });

    expect(response.body.displayName).toBe('Awa Diop');
  });

  it('reports an unknown cityId as a field error in the request language', async () => {
    const { client } = await createTestIdentity(server);

    const response = await client
      .withHeaders({ 'accept-language': 'fr' })
      .post('/account', { ...ACCOUNT_INPUT, cityId: 1 });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual({ cityId: 'Sélectionnez une ville dans la liste.' });
  });

  it('returns 409 when a role is already selected', async () => {
    const { client } = await createTestUser(server, { role: 'scout' });

    const response = await client.post('/account', ACCOUNT_INPUT);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('account_already_exists');
  });
});

describe('PATCH /account', () => {
  it('changes the country with the city', async () => {
    const { client } = await createTestUser(server, { role: 'player', cityId: CITY_IDS.dakar });

    const response = await client.patch('/account', { cityId: CITY_IDS.lyon });

    expect(response.body).toMatchObject({ city: 'Lyon', country: 'FR' });
  });

  it('keeps the value of a null field', async () => {
    const { client, account } = await createTestUser(server, { role: 'player', language: 'en' });

    const response = await client.patch('/account', {
      displayName: null,
      cityId: null,
      language: 'fr',
    });

    expect(response.body).toEqual({ ...account, language: 'fr' });
  });

  it('does not change the role', async () => {
    const { client } = await createTestUser(server, { role: 'player' });

    const response = await client.patch<Account>('/account', { role: 'scout' });

    expect(response.body.role).toBe('player');
  });
});
