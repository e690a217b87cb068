import type { Message, Shortlist } from '@lucarne/contracts';

import { createFakeAdapters } from './fakeAdapters';
import { createFakeProfileServer } from './fakeProfileServer';
import { createFakeServer, type RecordedRequest } from './fakeServer';
import { installFakeUploadServer } from './fakeUploadServer';
import { createTestTokens } from './fixtures/account';
import { createTestApplicant } from './fixtures/application';
import { createTestMessage } from './fixtures/network';
import { createTestProfile } from './fixtures/player';
import { createTestShortlist, createTestShortlistItem } from './fixtures/shortlist';

/** Like the real server, it returns the first record for a repeated client ID. */
function insertOnce<Row extends { id: string }>(rows: Row[], newRow: Row): Row {
  const row = rows.find(({ id }) => id === newRow.id);
  if (row === undefined) rows.push(newRow);
  return row ?? newRow;
}

/** Records the queued writes of one account, whatever role each one needs. */
export function createFakeAccountServer() {
  const { remote, handlers } = createFakeProfileServer(createTestProfile());
  const profileVersions = [remote.profile];
  const messages: Message[] = [];
  const privateNotes: unknown[] = [];
  const shortlists: (Shortlist & { note?: string | null })[] = [];

  function createShortlist({ body }: RecordedRequest): Shortlist {
    const shortlist = insertOnce(shortlists, createTestShortlist(body as Partial<Shortlist>));
    const item = createTestShortlistItem({ shortlistId: shortlist.id });
    const path = `/shortlists/${shortlist.id}` as const;
    const saveChanges = ({ body }: RecordedRequest) =>
      Object.assign(shortlist, body as { note?: string });
    server.setHandlers({
      [`GET ${path}`]: shortlist,
      [`PATCH ${path}`]: saveChanges,
      [`POST ${path}/items`]: item,
      [`PATCH ${path}/items/${item.id}`]: (request: RecordedRequest) => ({
        ...item,
        note: saveChanges(request).note,
      }),
    });
    return shortlist;
  }

  const server = createFakeServer({
    ...handlers,
    'POST /auth/token': createTestTokens(),
    'PUT /profile': (request: RecordedRequest) => {
      const response = remote.handleSave(request);
      profileVersions.push(remote.profile);
      return response;
    },
    'POST /messages': ({ body }: RecordedRequest) =>
      insertOnce(messages, createTestMessage(body as Partial<Message>)),
    'PATCH /applications/Awa': ({ body }: RecordedRequest) => {
      const application = createTestApplicant('Awa', body as object);
      privateNotes.push(application.privateNote);
      return application;
    },
    'POST /shortlists': createShortlist,
  });
  const { acceptRange, videosById } = installFakeUploadServer({
    server,
    device: createFakeAdapters(),
  });

  return {
    ...server,
    acceptRange,
    messages,
    privateNotes,
    profileVersions,
    shortlists,
    videosById,
  };
}

export type FakeAccountServer = ReturnType<typeof createFakeAccountServer>;
