import { accountSyncService } from '@/services/account/accountSyncService';
import { notificationService } from '@/services/notifications/notificationService';
import { videoProcessingService } from '@/services/videos/videoProcessingService';
import type { AccountService } from '@/store/AccountService';

import { outboxService } from './queuedWrites';

export const ACCOUNT_SERVICES: AccountService[] = [
  accountSyncService,
  notificationService,
  outboxService,
  videoProcessingService,
];
