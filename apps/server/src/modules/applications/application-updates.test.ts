import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { listTestNotifications } from '../../../testing/notifications';
import { closeTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import type { TestUser } from '../../../testing/users';

const server = await setUpTestServer();

describe('attendanceStatus', () => {
  const createAcceptedApplication = () => createTestApplication(server, { status: 'accepted' });

  function confirmAttendance(user: TestUser, applicationId: string) {
    return user.client.patch(`/applications/${applicationId}`, { attendanceStatus: 'confirmed' });
  }

  it('is returned to the club', async () => {
    const { club, player, application } = await createAcceptedApplication();

    await confirmAttendance(player, application.id);

    expect((await getTestApplication(club, application.id)).attendanceStatus).toBe('confirmed');
  });

  it('notifies the club once for each different answer', async () => {
    const { club, player, application } = await createAcceptedApplication();

    for (const attendanceStatus of ['confirmed', 'confirmed', 'declined'] as const) {
      await updateTestApplication(player, application.id, { attendanceStatus });
    }

    const types = (await listTestNotifications(club)).map((notification) => notification.type);
    expect(types).toEqual(['attendance_declined', 'attendance_confirmed']);
  });

  it('is refused before acceptance', async () => {
    const { player, application } = await createTestApplication(server, { status: 'shortlisted' });

    const response = await confirmAttendance(player, application.id);

    expect(response.body).toMatchObject({ status: 409, code: 'application_not_accepted' });
  });

  it('is refused for a cancelled opportunity', async () => {
    const { club, player, opportunity, application } = await createAcceptedApplication();
    await closeTestOpportunity(club, opportunity.id, 'Flooded pitch');

    const response = await confirmAttendance(player, application.id);

    expect(response.body).toMatchObject({ status: 409, code: 'opportunity_cancelled' });
  });

  it('cannot be set by the club', async () => {
    const { club, application } = await createAcceptedApplication();

    expect((await confirmAttendance(club, application.id)).status).toBe(403);
  });

  it('is cleared by a later rejection', async () => {
    const { club, player, application } = await createAcceptedApplication();
    await confirmAttendance(player, application.id);

    const rejected = await updateTestApplication(club, application.id, { status: 'rejected' });

    expect(rejected.attendanceStatus).toBeNull();
  });
});

describe('privateNote', () => {
  async function createApplicationWithNote(privateNote: string) {
    const created = await createTestApplication(server);
    await updateTestApplication(created.club, created.application.id, { privateNote });
    return created;
  }

  it.each([undefined, null])(
    'is kept by a decision whose privateNote is %s',
    async (privateNote) => {
      const { club, application } = await createApplicationWithNote('Weak left foot');

      const updated = await updateTestApplication(club, application.id, {
        status: 'in_review',
        privateNote,
      });

      expect(updated.privateNote).toBe('Weak left foot');
    },
  );

  it.each([null, '  '])('is erased by %j', async (privateNote) => {
    const { club, application } = await createApplicationWithNote('Weak left foot');

    const updated = await updateTestApplication(club, application.id, { privateNote });

    expect(updated.privateNote).toBeNull();
  });

  it('appears in no response to the player', async () => {
    const { player, opportunity, application } = await createApplicationWithNote('Weak left foot');

    const responses = [
      await player.client.get('/applications'),
      await player.client.get(`/applications/${application.id}`),
      await player.client.get(`/opportunities/${opportunity.id}`),
      await player.client.patch(`/applications/${application.id}`, { status: 'withdrawn' }),
    ];

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
    expect(JSON.stringify(responses)).not.toMatch(/Weak left foot|privateNote/);
  });

  it('does not notify the player', async () => {
    const { player } = await createApplicationWithNote('Weak left foot');

    expect(await listTestNotifications(player)).toEqual([]);
  });

  it.each(['Excellent', null])('cannot be set to %j by the player', async (privateNote) => {
    const { club, player, application } = await createApplicationWithNote('Weak left foot');

    await player.client.patch(`/applications/${application.id}`, { privateNote });

    expect((await getTestApplication(club, application.id)).privateNote).toBe('Weak left foot');
  });
});
