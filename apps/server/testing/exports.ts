import type { PersonalDataRequest } from '@lucarne/contracts';

import { createAccessToken } from '../src/access/access-tokens';
import type { AppContext } from '../src/context';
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
