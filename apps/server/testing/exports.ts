import type { DeletionRequest } from '@lucarne/contracts';

import type { AppContext } from '../src/context';
import { createAccessToken } from '../src/modules/auth/access-tokens';
import { requireSuccess } from './test-client';
import type { TestUser } from './users';

/** The export is `pending` until a worker has run. */
export function requestTestExport(user: TestUser): Promise<DeletionRequest> {
  return requireSuccess(
    user.client.post<DeletionRequest>('/deletion-requests', { kind: 'export' }),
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
