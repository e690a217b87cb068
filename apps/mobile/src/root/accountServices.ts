import { accountSyncService } from '@/services/account/accountSyncService';
import { privateNoteService } from '@/services/applicants/privateNoteService';
import { messageOutboxService } from '@/services/messages/messageOutboxService';
import { notificationService } from '@/services/notifications/notificationService';
import { profileDraftService } from '@/services/profile/profileDraftService';
import { uploadQueueService } from '@/services/videos/uploads/uploadQueueService';
import { videoProcessingService } from '@/services/videos/videoProcessingService';
import type { AccountService } from '@/store/AccountService';

export const ACCOUNT_SERVICES: AccountService[] = [
  accountSyncService,
  messageOutboxService,
  notificationService,
  privateNoteService,
  profileDraftService,
  uploadQueueService,
  videoProcessingService,
];
