import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { openPage, submitForm } from '../../../testing/hosted-pages';
import { signInTestOperator } from '../../../testing/operator';
import { listRoutes } from '../../../testing/route-table';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';
import { DAY_MS } from '../../infrastructure/clock';
import { createOperatorLink, revokeOperator } from '../moderation/operator-sessions';

const server = await setUpTestServer();

const protectedRoutes = (await listRoutes(server)).filter(({ url }) =>
  /^\/operator(?!\/sign-)/.test(url),
);

async function getReportsStatus(cookie: string): Promise<number> {
  return (await openPage(`${server.config.publicUrl}/operator`, { cookie })).status;
}

it.each(protectedRoutes)('refuses $name to an app account', async ({ method, url }) => {
  const { client } = await createTestUser(server, { role: 'scout', isVerified: true });
  const sendRequest = method === 'GET' ? client.get : client.post;

  expect((await sendRequest(url.replace(':id', randomUUID()))).status).toBe(401);
});

describe('a link', () => {
  it('still signs in after a GET and a HEAD', async () => {
    const link = await createOperatorLink(server, 'Nadia');
    await fetch(link, { method: 'HEAD' });
    await openPage(link);

    const { cookie } = await submitForm(await openPage(link), {});

    expect(await getReportsStatus(cookie)).toBe(200);
  });

  it('does not sign in a second browser', async () => {
    const link = await createOperatorLink(server, 'Nadia');
    const [firstForm, secondForm] = await Promise.all([openPage(link), openPage(link)]);
    await submitForm(firstForm, {});

    expect((await submitForm(secondForm, {})).status).toBe(401);
  });

  it('signs in a browser that submits the form twice', async () => {
    const form = await openPage(await createOperatorLink(server, 'Nadia'));
    await submitForm(form, {});

    const { cookie } = await submitForm(form, {});

    expect(await getReportsStatus(cookie)).toBe(200);
  });

  it('expires after 24 hours', async () => {
    const form = await openPage(await createOperatorLink(server, 'Nadia'));
    server.clock.advanceTime(DAY_MS);

    expect((await submitForm(form, {})).status).toBe(401);
  });
});

describe('a session', () => {
  it('ends when its operator is revoked, and no other does', async () => {
    const revokedOperator = await signInTestOperator(server, 'Paul');
    const otherOperator = await signInTestOperator(server, 'Nadia');

    await revokeOperator(server, 'Paul');

    expect(await getReportsStatus(revokedOperator.cookie)).toBe(401);
    expect(await getReportsStatus(otherOperator.cookie)).toBe(200);
  });

  it('ends at sign-out', async () => {
    const operator = await signInTestOperator(server);

    await submitForm(await operator.openPage('/operator'), {});

    expect(await getReportsStatus(operator.cookie)).toBe(401);
  });

  it('expires after 7 days', async () => {
    const operator = await signInTestOperator(server);
    server.clock.advanceTime(7 * DAY_MS);

    expect(await getReportsStatus(operator.cookie)).toBe(401);
  });

  it('runs no command without the CSRF token', async () => {
    const { account } = await createTestUser(server, { role: 'scout' });
    const operator = await signInTestOperator(server);
    const form = await operator.openForm(`/operator/accounts/${account.id}`, 'suspend-account');

    expect((await submitForm(form, { _csrf: '' })).status).toBe(403);
  });
});
