import { describe, expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { connectTestUsers, sendTestMessage } from '../../../testing/connections';
import { getPageText, openPage, submitForm } from '../../../testing/hosted-pages';
import { createTestMailer } from '../../../testing/mailer';
import { signInTestOperator } from '../../../testing/operator';
import { createTestPlayer } from '../../../testing/players';
import { postReport } from '../../../testing/reports';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';
import { requestTestVerification } from '../../../testing/verification';

const mailer = createTestMailer();
const server = await setUpTestServer({ mailer });
const operator = await signInTestOperator(server, 'Nadia');

const MARKUP = '"><marquee>Hi</marquee>';

/** A scout writes `text` to a 17-year-old, who answers and reports it. */
async function createReportedMessage(text = 'Come to Paris') {
  const scout = await createTestUser(server, {
    role: 'scout',
    displayName: text,
    isVerified: true,
  });
  const player = await createTestPlayer(server, { birthDate: '2013-01-10' });
  const connection = await connectTestUsers(scout, player);
  const message = await sendTestMessage(scout, connection.id, text);
  await sendTestMessage(player, connection.id, 'Who are you?');
  const report = await requireSuccess(postReport(player, 'message', message.id, { details: text }));
  return { scout, player, reportPath: `/operator/reports/${report.id}` };
}

describe('a report', () => {
  it('is linked from the list of unresolved reports', async () => {
    const { reportPath } = await createReportedMessage();

    const { document } = await operator.openPage('/operator');

    expect(document.querySelector(`a[href^="${reportPath}"]`)).not.toBeNull();
  });

  it.each([
    ['the age of the reporter', /17 years old/],
    ['both sides of the thread', /Conversation.*Come to Paris.*Who are you\?/s],
    ['the number of minors contacted', /Minors contacted\s+1\s/],
  ])('shows %s', async (_description, expectedText) => {
    const { reportPath } = await createReportedMessage();

    expect(getPageText(await operator.openPage(reportPath), 'main')).toMatch(expectedText);
  });

  it('links to the other reports about the account', async () => {
    const { scout, player, reportPath } = await createReportedMessage();
    const { id } = await requireSuccess(postReport(player, 'user', scout.account.id));

    const { document } = await operator.openPage(`/operator/reports/${id}`);

    expect(document.querySelector(`a[href^="${reportPath}"]`)).not.toBeNull();
  });

  it('is emailed to SUPPORT_EMAIL as a link, with no text of a user', async () => {
    const { reportPath } = await createReportedMessage(MARKUP);

    await server.runJobs();

    const emails = mailer.sentEmails.filter(({ text }) => text.includes(reportPath));
    expect(emails).toMatchObject([{ to: server.config.supportEmail }]);
    expect(JSON.stringify(emails)).not.toContain('marquee');
  });

  it.each(['remove-content', 'suspend-account', 'resolve-report'])(
    'confirms %s twice and logs it once when its form is submitted twice',
    async (command) => {
      const { scout, reportPath } = await createReportedMessage();
      const form = await operator.openForm(reportPath, command);

      const firstPage = await submitForm(form, { note: 'Fake trial' });
      const secondPage = await submitForm(form, { note: 'Fake trial' });

      const accountPage = await operator.openPage(`/operator/accounts/${scout.account.id}`);
      expect([firstPage.status, secondPage.status]).toEqual([303, 303]);
      expect(getPageText(accountPage, 'main')?.match(/Fake trial/g)).toHaveLength(1);
    },
  );
});

describe('a verification request', () => {
  it.each([
    ['approve-request', 'verified'],
    ['refuse-request', 'refused'],
  ])('is decided by %s, whose form can be submitted twice', async (command, status) => {
    const scout = await createTestUser(server, { role: 'scout' });
    await requestTestVerification(server, scout);
    const form = await operator.openForm('/operator/verifications', command);

    await submitForm(form, { note: 'Unknown licence' });
    const page = await submitForm(form, { note: 'Unknown licence' });

    expect(page.status).toBe(303);
    expect((await scout.client.get('/account/verification')).body).toMatchObject({ status });
  });
});

describe('an account', () => {
  it.each(['displayName', 'email', 'id'] as const)('is found by its %s', async (field) => {
    const { account } = await createTestUser(server, { role: 'agent', displayName: 'Zoé Kanté' });

    const { document } = await operator.openPage(
      `/operator/accounts?query=${encodeURIComponent(account[field].toUpperCase())}`,
    );

    expect(document.querySelector(`a[href^="/operator/accounts/${account.id}"]`)).not.toBeNull();
  });

  it('gets a reset link that opens the password form', async () => {
    const { account } = await createTestPlayer(server);
    const form = await operator.openForm(`/operator/accounts/${account.id}`, 'create-reset-link');

    const link = getPageText(await submitForm(form, {}), 'main p') ?? '';

    expect(getPageText(await openPage(link), 'h1')).toBe('Choose a new password');
  });

  it('shows why a command is refused', async () => {
    const { account } = await createTestPlayer(server);
    const form = await operator.openForm(`/operator/accounts/${account.id}`, 'correct-birth-date');

    const page = await submitForm(form, { birthDate: '2025-01-01' });

    expect(getPageText(page, 'main p')).toContain('gives an age below 13');
  });
});

it('logs who did what', async () => {
  const { account } = await createTestUser(server, { role: 'agent', displayName: 'Max Faux' });
  const form = await operator.openForm(`/operator/accounts/${account.id}`, 'suspend-account');

  await submitForm(form, { note: 'Visa fraud' });

  expect(getPageText(await operator.openPage('/operator/log'), 'main')).toMatch(
    /Account suspended\s+Max Faux\s+Visa fraud\s+Nadia/,
  );
});

it('shows the markup in users’ text as text on every page', async () => {
  const { reportPath } = await createReportedMessage(MARKUP);
  await submitForm(await operator.openForm(reportPath, 'suspend-account'), { note: MARKUP });
  const { club } = await createTestApplication(server, { opportunity: { title: MARKUP } });
  await requireSuccess(club.client.put('/club', { name: MARKUP, description: MARKUP }));
  await requestTestVerification(server, club, { webPage: MARKUP, confirmationMethod: MARKUP });

  for (const path of [
    '/operator',
    reportPath,
    '/operator/verifications',
    `/operator/accounts?query=${encodeURIComponent(MARKUP)}`,
    `/operator/accounts/${club.account.id}`,
    '/operator/log',
  ]) {
    const page = await operator.openPage(path);
    expect({
      path,
      text: getPageText(page, 'main'),
      element: page.document.querySelector('marquee'),
    }).toEqual({
      path,
      text: expect.stringContaining(MARKUP) as string,
      element: null,
    });
  }
});
