import { describe, expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { createTestDraft, OPPORTUNITY_INPUT } from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const { club, opportunity, application } = await createTestApplication(server);
const draftPath = `/opportunities/${(await createTestDraft(club)).id}`;
const opportunityPath = `/opportunities/${opportunity.id}`;
const applicationPath = `/applications/${application.id}`;

describe('another club', async () => {
  const { client } = await createTestClub(server);

  it.each([
    ['reads a draft', () => client.get(draftPath)],
    ['edits a draft', () => client.put(draftPath, OPPORTUNITY_INPUT)],
    ['deletes a draft', () => client.delete(draftPath)],
    ['publishes a draft', () => client.post(`${draftPath}/publish`)],
    ['edits an opportunity', () => client.put(opportunityPath, OPPORTUNITY_INPUT)],
    ['closes an opportunity', () => client.post(`${opportunityPath}/close`)],
    ['reads applicant counts', () => client.get(`/club${opportunityPath}`)],
    ['rejects the remaining', () => client.post(`${opportunityPath}/reject-remaining`)],
    ['reads an application', () => client.get(applicationPath)],
    ['decides an application', () => client.patch(applicationPath, { status: 'rejected' })],
    ['writes a private note', () => client.patch(applicationPath, { privateNote: 'Slow' })],
  ])('gets 404 when it %s', async (_description, sendRequest) => {
    const response = await sendRequest();

    expect(response.status).toBe(404);
  });

  it('has its bulk decision skipped', async () => {
    const response = await client.post('/applications/decisions', {
      applicationIds: [application.id],
      status: 'rejected',
    });

    expect(response.body).toEqual({ updatedCount: 0, skippedIds: [application.id] });
  });

  it.each(['/applications', '/club/opportunities', '/notifications'])(
    'lists nothing in %s',
    async (path) => {
      expect(await listAllItems(client, path, { opportunityId: opportunity.id })).toEqual([]);
    },
  );
});

describe('another player', async () => {
  const { client } = await createTestPlayer(server);

  it.each([
    ['reads a draft', () => client.get(draftPath)],
    ['reads an application', () => client.get(applicationPath)],
    ['withdraws an application', () => client.patch(applicationPath, { status: 'withdrawn' })],
  ])('gets 404 when it %s', async (_description, sendRequest) => {
    expect((await sendRequest()).status).toBe(404);
  });

  it('lists no application', async () => {
    const items = await listAllItems(client, '/applications', { opportunityId: opportunity.id });

    expect(items).toEqual([]);
  });
});
