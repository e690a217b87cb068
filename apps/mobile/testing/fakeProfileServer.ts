import type { PlayerProfile } from '@lucarne/contracts';

import { createProblemReply, failWithTimeout, type RecordedRequest } from './fakeServer';

/** Keeps one profile, merges each `PUT /profile` into it, and checks `expectedUpdatedAt`. */
export function createFakeProfileServer(profile: PlayerProfile) {
  const remote = { profile, isReachable: true, losesNextResponse: false, saveChanges, handleSave };

  /** Tests also call it, for a save by another phone. */
  function saveChanges(changes: Partial<PlayerProfile>): void {
    const updatedAt = new Date(Date.parse(remote.profile.updatedAt) + 1).toISOString();
    remote.profile = { ...remote.profile, ...changes, updatedAt };
  }

  function handleRead(): PlayerProfile {
    return remote.isReachable ? remote.profile : failWithTimeout();
  }

  /** After a lost response, the server stays unreachable until the test sets `isReachable`. */
  function handleSave({ body }: RecordedRequest): unknown {
    const { updatedAt } = handleRead();
    const { expectedUpdatedAt = updatedAt, ...changes } = body as { expectedUpdatedAt?: string };
    if (expectedUpdatedAt !== updatedAt) return createProblemReply('profile_modified');
    saveChanges(changes);
    remote.isReachable = !remote.losesNextResponse;
    remote.losesNextResponse = false;
    return handleRead();
  }

  return { remote, handlers: { 'GET /profile': handleRead, 'PUT /profile': handleSave } };
}
