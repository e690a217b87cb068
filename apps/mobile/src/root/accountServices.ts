import { accountSyncService } from '@/services/account/accountSyncService';
import { notificationService } from '@/services/notifications/notificationService';
import { eventPrefetchService } from '@/services/roster/eventPrefetchService';
import { videoProcessingService } from '@/services/videos/videoProcessingService';
import type { AccountService } from '@/store/AccountService';

import { outboxService } from './queuedWrites';

export const ACCOUNT_SERVICES: AccountService[] = [
  accountSyncService,
  eventPrefetchService,
  notificationService,
  outboxService,
  videoProcessingService,
];
