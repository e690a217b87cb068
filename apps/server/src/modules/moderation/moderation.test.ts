import { randomUUID } from 'node:crypto';

import type { ReportInput } from '@lucarne/contracts';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { connectTestUsers, createTestPair, sendTestMessage } from '../../../testing/connections';
import { downloadTestExport, requestTestExport } from '../../../testing/exports';
import { openPage } from '../../../testing/hosted-pages';
import { uploadTestImage } from '../../../testing/images';
import { listTestNotifications } from '../../../testing/notifications';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer, updateTestProfile } from '../../../testing/players';
import { insertReadyVideo } from '../../../testing/ready-videos';
import { postReport } from '../../../testing/reports';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { postAnnouncement } from '../../../testing/trial-day';
import { createTestIdentity } from '../../../testing/users';
import { CommandError } from './command-error';
import { createAdminProgram } from './moderation.commands';

const server = await setUpTestServer();

/** Returns what the command prints. */
async function runCommand(...commandArguments: string[]): Promise<string> {
  let output = '';
  const program = createAdminProgram(async (action) => {
    output = await action(server);
  });
  await program.parseAsync(commandArguments, { from: 'user' });
  return output;
}

async function createReportId(fields: Partial<ReportInput> = {}): Promise<string> {
  const { scout, player } = await createTestPair(server);
  const { id } = await requireSuccess(postReport(player, 'user', scout.account.id, fields));
  return id;
}

async function acceptAfterAnnouncement(body: string) {
  const trial = await createTestApplication(server);
  await requireSuccess(postAnnouncement(trial, { body }));
  await updateTestApplication(trial.club, trial.application.id, { status: 'accepted' });
  return trial;
}

describe('reports', () => {
  it('shows the announcements of a reported application', async () => {
    const { player, application } = await acceptAfterAnnouncement('Come alone.');

    await requireSuccess(postReport(player, 'application', application.id));

    expect(await runCommand('list-reports')).toContain('Come alone.');
  });

  it('lists a child safety report before an older report', async () => {
    const spamId = await createReportId({ reason: 'spam' });
    const childSafetyId = await createReportId({ reason: 'child_safety' });

    expect(await runCommand('list-reports')).toMatch(
      new RegExp(`${childSafetyId}.*${spamId}`, 's'),
    );
  });

  it('escapes control characters in the text of a report', async () => {
    await createReportId({ details: 'Payé\nreason: forged\u009b2J\u202e' });

    expect(await runCommand('list-reports')).toContain(
      'details: Payé\\nreason: forged\\u009b2J\\u202e',
    );
  });

  it('lists a resolved report only with --all', async () => {
    const reportId = await createReportId();

    await runCommand('resolve-report', reportId, 'Warned by email');

    expect(await runCommand('list-reports')).not.toContain(reportId);
    expect(await runCommand('list-reports', '--all')).toContain('resolution: Warned by email');
  });
});

describe('remove-content', () => {
  it('removes an announcement that preceded the acceptance', async () => {
    const { player, application } = await acceptAfterAnnouncement('Bring cash.');

    await runCommand('remove-content', 'application', application.id);

    expect((await getTestApplication(player, application.id)).announcements).toEqual([]);
  });

  it('removes an organisation from the search of the directory', async () => {
    const { scout, player } = await createTestPair(server);
    await requireSuccess(scout.client.put('/profile', { organisation: 'Racing Zephyr' }));

    await runCommand('remove-content', 'profile', scout.account.id);

    expect(await listAllItems(player.client, '/professionals', { displayName: 'Zephyr' })).toEqual(
      [],
    );
  });

  it('removes a video and its files', async () => {
    const player = await createTestPlayer(server);
    const videoId = await insertReadyVideo(server, player.profile.id);

    await runCommand('remove-content', 'video', videoId);

    expect(await listAllItems(player.client, '/videos')).toEqual([]);
    expect(await server.fileStore.listIds('videos')).not.toContain(videoId);
  });

  it('removes a video from the finished export of its player', async () => {
    const player = await createTestPlayer(server);
    const videoId = await insertReadyVideo(server, player.profile.id);
    const exportRequest = await requestTestExport(player);
    await server.runJobs();

    await runCommand('remove-content', 'video', videoId);
    await server.runJobs();

    const archive = unzipSync(await downloadTestExport(server, player, exportRequest.id));
    expect(Object.keys(archive).filter((entryName) => entryName.includes(videoId))).toEqual([]);
  });

  it('removes a message', async () => {
    const { scout, player } = await createTestPair(server);
    const { id, connectionId } = await sendTestMessage(
      scout,
      (await connectTestUsers(scout, player)).id,
    );

    await runCommand('remove-content', 'message', id);

    expect(await listAllItems(player.client, '/messages', { connectionId })).toEqual([]);
  });

  it('removes an opportunity', async () => {
    const { player, opportunity } = await createTestApplication(server);

    await runCommand('remove-content', 'opportunity', opportunity.id);

    expect((await player.client.get(`/opportunities/${opportunity.id}`)).status).toBe(404);
  });

  it('tells an applicant that an opportunity was removed, without its title', async () => {
    const { player, opportunity } = await createTestApplication(server);

    await runCommand('remove-content', 'opportunity', opportunity.id);

    expect(await listTestNotifications(player)).toMatchObject([
      { type: 'applied_opportunity_removed', opportunityTitle: null },
    ]);
    expect(await listAllItems(player.client, '/applications')).toMatchObject([
      { opportunity: { title: '', isRemoved: true } },
    ]);
  });

  it('tells the author why', async () => {
    const { club, opportunity } = await createTestApplication(server);

    await runCommand('remove-content', 'opportunity', opportunity.id, 'Trials must be free');

    expect(await listTestNotifications(club, 'opportunity_removed')).toMatchObject([
      { detail: 'Trials must be free' },
    ]);
  });

  it('removes a club’s note to an applicant', async () => {
    const { club, player, application } = await createTestApplication(server);
    await updateTestApplication(club, application.id, {
      status: 'accepted',
      note: 'Bring 200 euros',
    });

    await runCommand('remove-content', 'application', application.id);

    expect(JSON.stringify(await getTestApplication(player, application.id))).not.toContain(
      '200 euros',
    );
  });

  it('removes the career of a profile', async () => {
    const careerEntries = [{ clubName: 'Spam', fromYear: 2025, toYear: null, positions: [] }];
    const { client, account } = await createTestPlayer(server, { careerEntries });

    await runCommand('remove-content', 'profile', account.id);

    expect(JSON.stringify((await client.get('/profile')).body)).not.toContain('Spam');
  });

  it('clears the photo and free text of a profile', async () => {
    const { client, account } = await createTestPlayer(server);
    const photo = await uploadTestImage(client);
    await updateTestProfile(client, { photoId: photo.id, objectives: 'Spam' });

    await runCommand('remove-content', 'profile', account.id);

    expect((await client.get('/profile')).body).toMatchObject({ photoUrl: null, objectives: '' });
    expect(await server.fileStore.listIds('images')).not.toContain(photo.id);
  });
});

describe('accounts', () => {
  it('suspends an account by email, in any letter case', async () => {
    const { client, email } = await createTestPlayer(server);

    await runCommand('suspend-account', email.toUpperCase());

    expect((await client.get('/account')).status).toBe(401);
  });

  it('warns the contacts of a suspended professional', async () => {
    const { scout, player } = await createTestPair(server);
    await connectTestUsers(scout, player);

    await runCommand('suspend-account', scout.email);

    expect(await listTestNotifications(player, 'contact_suspended')).toMatchObject([
      { detail: scout.account.displayName },
    ]);
  });

  it('warns the applicants of a suspended club', async () => {
    const { club, player } = await createTestApplication(server);

    await runCommand('suspend-account', club.email);

    expect(await listTestNotifications(player, 'contact_suspended')).toHaveLength(1);
  });

  it('withdraws the warning when the account is restored', async () => {
    const { club, player } = await createTestApplication(server);
    await runCommand('suspend-account', club.email);

    await runCommand('restore-account', club.email);

    expect(await listTestNotifications(player, 'contact_suspended')).toEqual([]);
  });

  it('restores a suspended account by user ID', async () => {
    const { client, account } = await createTestPlayer(server);
    await runCommand('suspend-account', account.id);

    await runCommand('restore-account', account.id);

    expect((await client.get('/account')).status).toBe(200);
  });

  it('prints a link that opens the password reset form', async () => {
    const { email } = await createTestIdentity(server);

    const page = await openPage(await runCommand('create-reset-link', email));

    expect(page.document.querySelector('input[name="password"]')).not.toBeNull();
  });

  it('corrects a birth date that the player cannot change', async () => {
    const { client, email } = await createTestPlayer(server, { birthDate: '2015-03-10' });

    await runCommand('correct-birth-date', email, '2005-03-10');

    expect((await client.get('/profile')).body).toMatchObject({ birthDate: '2005-03-10' });
  });

  it('refuses a birth date that gives an age below 13', async () => {
    const { email } = await createTestPlayer(server);

    await expect(runCommand('correct-birth-date', email, '2020-01-01')).rejects.toThrow('below 13');
  });
});

it.each([
  ['resolve-report', [randomUUID()]],
  ['remove-content', ['video', randomUUID()]],
  ['suspend-account', ['unknown']],
  ['create-reset-link', ['unknown@lucarne.example']],
])('throws CommandError when the target of %s is unknown', async (command, commandArguments) => {
  await expect(runCommand(command, ...commandArguments)).rejects.toThrow(CommandError);
});

describe('verification', () => {
  it('verifies an account that has sent no request, and notifies it once', async () => {
    const { scout } = await createTestPair(server);

    await runCommand('verify-account', scout.email);
    await runCommand('verify-account', scout.account.id);

    expect((await scout.client.get('/account')).body).toMatchObject({ isVerified: true });
    expect(await listTestNotifications(scout)).toMatchObject([
      { type: 'verification_approved', eventCount: 1 },
    ]);
  });

  it('revokes a verification, and gives the reason', async () => {
    const { scout } = await createTestPair(server);
    await runCommand('verify-account', scout.email);

    await runCommand('revoke-verification', scout.email, 'Licence expired');

    expect((await scout.client.get('/account')).body).toMatchObject({ isVerified: false });
    expect(await listTestNotifications(scout, 'verification_revoked')).toMatchObject([
      { detail: 'Licence expired' },
    ]);
  });

  it('refuses to verify a player', async () => {
    const { player } = await createTestPair(server);

    await expect(runCommand('verify-account', player.email)).rejects.toThrow(CommandError);
  });
});
