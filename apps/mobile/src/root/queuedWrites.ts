import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';
import { decisionWrite } from '@/services/applicants/decisionWrite';
import { messageWrite } from '@/services/messages/messageWrite';
import { createOutboxService } from '@/services/offline/outboxRunner';
import type { QueuedWrite } from '@/services/offline/QueuedWrite';
import { profileEditWrite, profileRestrictionWrite } from '@/services/profile/profileWrites';
import { shortlistItemWrite, shortlistWrite } from '@/services/shortlists/shortlistWrites';
import { uploadWrite } from '@/services/videos/uploads/uploadWrite';
import {
  videoChangeWrite,
  videoDeletionWrite,
  videoOrderWrite,
} from '@/services/videos/videoWrites';

/** A write must be listed here to be sent, and to be read from storage. */
export const QUEUED_WRITES: QueuedWrite[] = [
  applicantChangeWrite,
  decisionWrite,
  messageWrite,
  shortlistItemWrite,
  shortlistWrite,
  profileEditWrite,
  profileRestrictionWrite,
  uploadWrite,
  videoChangeWrite,
  videoDeletionWrite,
  videoOrderWrite,
];

export const outboxService = createOutboxService(QUEUED_WRITES);
