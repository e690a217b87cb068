import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { hasErrorCode } from '@/services/http/apiError';
import { deleteServerVideo } from '@/services/videos/videosApi';
import type { AccountService } from '@/store/AccountService';
import type { AppStore } from '@/store/AppStore';
import { connectivityChanged, selectIsCellular, selectIsOnline } from '@/store/connectivitySlice';
import { observeStore } from '@/store/observeStore';
import type { RootState } from '@/store/RootState';

import { removeUpload } from './uploadActions';
import { getFailureCode } from './uploadErrors';
import { uploadStopped } from './uploadProgressSlice';
import {
  cancellationSent,
  type QueuedUpload,
  selectCancelledIds,
  uploadUpdated,
} from './uploadQueueSlice';
import { selectActiveUpload } from './uploadSelectors';
import { uploadVideo } from './uploadVideo';

function selectCanSendCancellations(state: RootState): boolean {
  const isSignedIn = state.session.account !== null;
  return isSignedIn && selectIsOnline(state) && selectCancelledIds(state).length > 0;
}

async function sendCancellations(store: AppStore): Promise<void> {
  if (!selectCanSendCancellations(store.getState())) return;
  // An ID whose request fails stays in the list for the next run.
  await Promise.allSettled(
    selectCancelledIds(store.getState()).map(async (videoId) => {
      await store.dispatch(deleteServerVideo(videoId));
      store.dispatch(cancellationSent(videoId));
    }),
  );
}

/** Settles when `upload` is complete, failed or no longer active. It never rejects. */
async function runUpload(store: AppStore, device: DeviceAdapters, upload: QueuedUpload) {
  const controller = new AbortController();
  const wasCellular = selectIsCellular(store.getState());
  const unsubscribeStore = store.subscribe(() => {
    const state = store.getState();
    // After a change of network, the open connection would only time out.
    const hasNetworkChanged = selectIsCellular(state) !== wasCellular;
    if (hasNetworkChanged || selectActiveUpload(state)?.id !== upload.id) controller.abort();
  });
  // In a background task, nothing else forwards connectivity to the store.
  const unsubscribeConnectivity = device.connectivity.subscribe((connectivity) => {
    store.dispatch(connectivityChanged(connectivity));
  });

  try {
    await uploadVideo({ store, device, upload, signal: controller.signal });
    await store.dispatch(removeUpload(upload));
  } catch (error) {
    if (controller.signal.aborted) return;
    if (hasErrorCode(error, 'not_found')) await store.dispatch(removeUpload(upload));
    else store.dispatch(uploadUpdated({ id: upload.id, failureCode: getFailureCode(error) }));
  } finally {
    unsubscribeStore();
    unsubscribeConnectivity();
    store.dispatch(uploadStopped());
  }
}

async function drainQueue(store: AppStore, device: DeviceAdapters): Promise<void> {
  // Cancellations go first, because they free the slots that uploads need.
  await sendCancellations(store);
  const upload = selectActiveUpload(store.getState());
  if (upload === undefined) return;
  await runUpload(store, device, upload);
  await drainQueue(store, device);
}

const lastRunByStore = new WeakMap<AppStore, Promise<void>>();

/** Runs are chained, so that the app and the background task never send at the same time. */
function scheduleRun(store: AppStore, device: DeviceAdapters): Promise<void> {
  const lastRun = lastRunByStore.get(store) ?? Promise.resolve();
  const run = lastRun.then(() => drainQueue(store, device));
  lastRunByStore.set(store, run);
  return run;
}

/** Sends the queued videos one at a time, whenever the network and the settings allow it. */
export const uploadQueueService: AccountService = {
  start(store, device) {
    const stopObservingUploads = observeStore(
      store,
      (state) => selectActiveUpload(state)?.id,
      (videoId) => {
        if (videoId !== undefined) void scheduleRun(store, device);
      },
    );
    const stopObservingCancellations = observeStore(
      store,
      (state) => selectCanSendCancellations(state) && selectCancelledIds(state),
      (videoIds) => {
        if (videoIds) void scheduleRun(store, device);
      },
    );

    return () => {
      stopObservingUploads();
      stopObservingCancellations();
    };
  },

  runInBackground: scheduleRun,
};
