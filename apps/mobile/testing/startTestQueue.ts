import { randomUUID } from 'expo-crypto';

import { outboxService } from '@/root/queuedWrites';
import { startServices } from '@/root/serviceRunner';
import { uploadWrite } from '@/services/videos/uploads/uploadWrite';

import { createTestStore, type TestStoreOptions } from './createTestStore';
import { installFakeUploadServer } from './fakeUploadServer';
import { flushPromises } from './flushPromises';

export const MIB = 1024 * 1024;
export const WIFI = { isOnline: true, isCellular: false };
export const CELLULAR = { isOnline: true, isCellular: true };
export const OFFLINE = { isOnline: false, isCellular: false };
export const DETAILS = { title: 'Goals', shirtNumber: 9, description: null, matchDate: null };

let stopServices: (() => void) | undefined;

afterEach(() => {
  stopServices?.();
  stopServices = undefined;
});

/** A store connected to a fake upload server, with no service started. */
export async function createTestQueue(options?: TestStoreOptions) {
  const context = await createTestStore(options);
  const getUploads = () => uploadWrite.selectEntries(context.store.getState());

  function getUpload() {
    const [upload] = getUploads();
    if (upload === undefined) throw new Error('The upload queue is empty');
    return upload;
  }

  /** Resolves when the queue has done all that it can without a timer. */
  async function addVideo(sizeBytes: number, name = 'clip'): Promise<void> {
    const { storeFile } = context.device.uploadFiles;
    await context.store.dispatch(
      uploadWrite.enqueue({
        id: randomUUID(),
        details: DETAILS,
        filePath: await storeFile(`file:///cache/${name}.mp4`),
        thumbnailPath: await storeFile(`file:///cache/${name}.jpg`),
        sizeBytes,
        durationSec: 120,
        isCreated: false,
        offset: 0,
      }),
    );
    await flushPromises();
  }

  async function changeNetwork(connectivity: typeof WIFI): Promise<void> {
    context.device.emitConnectivity(connectivity);
    await flushPromises();
  }

  return {
    ...context,
    ...installFakeUploadServer(context),
    addVideo,
    changeNetwork,
    getUpload,
    getUploads,
    getVideo: () => ({ ...DETAILS, id: getUpload().payload.id }),
  };
}

export async function startTestQueue(options?: TestStoreOptions) {
  const queue = await createTestQueue(options);
  stopServices = startServices(queue.store, queue.device, [outboxService]);
  return queue;
}
