import type { PersonalDataRequest } from '@lucarne/contracts';
import { strFromU8, unzipSync } from 'fflate';

import { createAccessToken } from '../src/access/access-tokens';
import type { AppContext } from '../src/context';
import { createExport } from '../src/modules/personal-data/export-archive';
import { requireSuccess } from './test-client';
import type { TestUser } from './users';

/** The export is `pending` until a worker has run. */
export function requestTestExport(user: TestUser): Promise<PersonalDataRequest> {
  return requireSuccess(
    user.client.post<PersonalDataRequest>('/deletion-requests', { kind: 'export' }),
  );
}

export async function downloadTestExport(
  context: AppContext,
  user: TestUser,
  requestId: string,
): Promise<Uint8Array> {
  const response = await fetch(
    `${context.config.publicUrl}/deletion-requests/${requestId}/archive`,
    {
      headers: { authorization: `Bearer ${createAccessToken(context, user.sessionId)}` },
    },
  );
  if (!response.ok) throw new Error(`Export ${requestId} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The text of every record in a new export of `user`. */
export async function readTestExport(context: AppContext, user: TestUser): Promise<string> {
  const { id } = await requestTestExport(user);
  await createExport(context, id);
  const archive = unzipSync(await downloadTestExport(context, user, id));
  return Object.values(archive)
    .map((content) => strFromU8(content))
    .join();
}
