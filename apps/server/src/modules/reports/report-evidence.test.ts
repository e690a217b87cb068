import { describe, expect, it } from 'vitest';

import { connectTestUsers, createTestPair, sendTestMessage } from '../../../testing/connections';
import { getPageText, submitForm } from '../../../testing/hosted-pages';
import { uploadTestImage } from '../../../testing/images';
import { signInTestOperator } from '../../../testing/operator';
import { updateTestProfile } from '../../../testing/players';
import { insertReadyVideo } from '../../../testing/ready-videos';
import { postReport } from '../../../testing/reports';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import type { TestUser } from '../../../testing/users';

const server = await setUpTestServer();
const operator = await signInTestOperator(server);

async function createReportPath(...report: Parameters<typeof postReport>): Promise<string> {
  return `/operator/reports/${(await requireSuccess(postReport(...report))).id}`;
}

async function createReportedThread() {
  const { scout, player } = await createTestPair(server);
  const connection = await connectTestUsers(scout, player);
  await sendTestMessage(scout, connection.id, 'Meet me at the station');
  return {
    scout,
    player,
    connection,
    reportPath: await createReportPath(player, 'user', scout.account.id),
  };
}

async function createReportedVideo() {
  const { scout, player } = await createTestPair(server);
  const mediaId = await insertReadyVideo(server, player.profile.id);
  return { scout, player, mediaId, reportPath: await createReportPath(scout, 'video', mediaId) };
}

async function createReportedPhoto() {
  const { scout, player } = await createTestPair(server);
  const { id: mediaId } = await uploadTestImage(player.client);
  await updateTestProfile(player.client, { photoId: mediaId });
  return { player, mediaId, reportPath: await createReportPath(scout, 'user', player.account.id) };
}

async function purgeAccount(user: TestUser): Promise<void> {
  await requireSuccess(user.client.delete('/account'));
  await server.runJobs();
}

async function resolveReport(reportPath: string, outcome: string): Promise<void> {
  await submitForm(await operator.openForm(reportPath, 'resolve-report'), { outcome });
}

async function readReport(reportPath: string): Promise<string | undefined> {
  return getPageText(await operator.openPage(reportPath), 'main');
}

it('keeps the email of a reported user who deletes the account', async () => {
  const { scout, reportPath } = await createReportedThread();

  await purgeAccount(scout);

  expect(await readReport(reportPath)).toContain(scout.email);
});

describe('the thread', () => {
  it.each(['scout', 'player'] as const)(
    'stays, with its later messages, after the %s is purged',
    async (role) => {
      const thread = await createReportedThread();
      await sendTestMessage(thread.scout, thread.connection.id, 'At noon');

      await purgeAccount(thread[role]);

      expect(await readReport(thread.reportPath)).toMatch(/Meet me at the station.*At noon/s);
    },
  );

  it('stays in an upheld report, which gains no later message', async () => {
    const { scout, connection, reportPath } = await createReportedThread();
    await resolveReport(reportPath, 'upheld');
    await sendTestMessage(scout, connection.id, 'At noon');

    await purgeAccount(scout);

    expect(await readReport(reportPath)).toMatch(/Meet me at the station(?!.*At noon)/s);
  });

  it('is deleted from a dismissed report', async () => {
    const { reportPath } = await createReportedThread();

    await resolveReport(reportPath, 'dismissed');

    expect(await readReport(reportPath)).not.toContain('Meet me at the station');
  });
});

describe.each([
  ['video', createReportedVideo],
  ['photo', createReportedPhoto],
])('a reported %s', (_name, createReportedMedia) => {
  it('stays in an upheld report after its owner is purged', async () => {
    const { player, reportPath } = await createReportedMedia();
    await resolveReport(reportPath, 'upheld');

    await purgeAccount(player);

    expect((await operator.openPage(`${reportPath}/evidence`)).status).toBe(200);
  });

  it('is deleted from a dismissed report', async () => {
    const { mediaId, reportPath } = await createReportedMedia();

    await resolveReport(reportPath, 'dismissed');

    expect(await server.fileStore.listIds('evidence')).not.toContain(mediaId);
  });
});

it('keeps a video for one report when another report of it is dismissed', async () => {
  const { scout, mediaId, reportPath } = await createReportedVideo();

  await resolveReport(await createReportPath(scout, 'video', mediaId), 'dismissed');

  expect((await operator.openPage(`${reportPath}/evidence`)).status).toBe(200);
});
