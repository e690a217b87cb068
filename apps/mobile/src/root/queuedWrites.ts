import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';
import { createOutboxService } from '@/services/offline/outboxRunner';
import type { QueuedWrite } from '@/services/offline/QueuedWrite';

/** A write must be listed here to be sent, and to be read from storage. */
export const QUEUED_WRITES: QueuedWrite[] = [applicantChangeWrite];

export const outboxService = createOutboxService(QUEUED_WRITES);
