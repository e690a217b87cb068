import { api } from '@/services/http/api';
import type { AppThunk } from '@/store/AppThunk';
import { accountSlicesReset, sessionEnded } from '@/store/sessionSlice';

/** One failed step must neither skip the others nor keep the user signed in. */
async function awaitCleanupSteps(steps: Promise<void>[]): Promise<void> {
  for (const result of await Promise.allSettled(steps)) {
    if (result.status === 'rejected') console.warn('A session cleanup step failed', result.reason);
  }
}

/** Deletes the tokens and everything received from the server. Unsent work is kept. */
export function clearSessionData(): AppThunk {
  return async (dispatch, _getState, { device, tokens, saveState }) => {
    const tokenDeletion = tokens.discardTokens();
    dispatch(api.util.resetApiState());
    await awaitCleanupSteps([
      tokenDeletion,
      saveState(),
      device.caches.clearAll(),
      device.notifications.dismissAllAlerts(),
      device.backgroundTasks.unregisterTask(),
    ]);
  };
}

/** Deletes the account slices and the files that wait for an upload. */
export function clearAccountData(): AppThunk {
  return async (dispatch, _getState, { device, saveState }) => {
    dispatch(accountSlicesReset());
    await awaitCleanupSteps([saveState(), device.uploadFiles.deleteAllFiles()]);
  };
}

/** Leaves only the preferences on the phone. Also call it after an account deletion. */
export function signOut(): AppThunk {
  return async (dispatch) => {
    dispatch(sessionEnded());
    await Promise.all([dispatch(clearSessionData()), dispatch(clearAccountData())]);
  };
}
