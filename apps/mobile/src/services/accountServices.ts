import type { DeviceAdapters } from '@/device/DeviceAdapters';
import type { AppStore } from '@/store/createAppStore';

import { accountSyncService } from './accountSyncService';
import { messageOutboxService } from './messageOutboxService';
import { notificationService } from './notifications/notificationService';
import { privateNoteService } from './privateNoteService';
import { profileDraftService } from './profileDraft/profileDraftService';
import { uploadQueueService } from './uploads/uploadQueueService';
import { videoProcessingService } from './videoProcessingService';

/** Work that belongs to no screen and runs while an account is signed in. */
export interface AccountService {
  /** Called when the app shows a signed-in account. Returns the function that stops the service. */
  start: (store: AppStore, device: DeviceAdapters) => () => void;
  /** Called by the OS's periodic task, with or without a previous `start`. */
  runInBackground?: (store: AppStore, device: DeviceAdapters) => Promise<void>;
}

export const ACCOUNT_SERVICES: AccountService[] = [
  accountSyncService,
  messageOutboxService,
  notificationService,
  privateNoteService,
  profileDraftService,
  uploadQueueService,
  videoProcessingService,
];
