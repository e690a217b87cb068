import type { DeletionRequest } from '@lucarne/contracts';

import { requireSuccess } from './test-client';
import type { TestUser } from './users';

/** The export is `pending` until a worker has run. */
export function requestTestExport(user: TestUser): Promise<DeletionRequest> {
  return requireSuccess(
    user.client.post<DeletionRequest>('/deletion-requests', { kind: 'export' }),
  );
}
