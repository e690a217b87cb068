import { z } from 'zod';

import { makeOptional } from '../validation/text-fields';
import { applicationStatusSchema } from './application';
import { idSchema, timestampSchema } from './common';
import { roleSchema } from './enums';
import { booleanFilterSchema, pageQuerySchema } from './lists';

export const MAX_UNREAD_COUNT = 100;
/** Under the 60 s after which most proxies close a silent request. */
export const MAX_UNREAD_TIMEOUT_SEC = 55;

/** To an applicant. */
const PLAYER_NOTIFICATION_TYPES = [
  'application_status_changed',
  'announcement_received',
  'arrival_time_changed',
  'trial_reminder',
  'outcome_received',
  'opportunity_changed',
  'opportunity_cancelled',
  'applied_opportunity_removed',
] as const;
export type PlayerNotificationType = (typeof PLAYER_NOTIFICATION_TYPES)[number];

/** From an applicant to a club. */
export const CLUB_NOTIFICATION_TYPES = [
  'application_submitted',
  'application_withdrawn',
  'attendance_confirmed',
  'attendance_declined',
] as const;
export type ClubNotificationType = (typeof CLUB_NOTIFICATION_TYPES)[number];

const CONNECTION_NOTIFICATION_TYPES = [
  'connection_requested',
  'connection_accepted',
  'message_received',
] as const;
export type ConnectionNotificationType = (typeof CONNECTION_NOTIFICATION_TYPES)[number];

/** A type about an opportunity, a video or the account alone needs no group. */
const notificationTypeSchema = z.enum([
  ...PLAYER_NOTIFICATION_TYPES,
  ...CLUB_NOTIFICATION_TYPES,
  ...CONNECTION_NOTIFICATION_TYPES,
  'verification_approved',
  'verification_refused',
  'verification_revoked',
  'opportunity_invitation',
  'opportunity_matched',
  'opportunity_ended',
  'place_released',
  'video_failed',
  'profile_removed',
  'video_removed',
  'opportunity_removed',
  'message_removed',
  'application_removed',
  'contact_suspended',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** It refers to an application and its opportunity, an opportunity, a connection, a video or none. */
export const notificationSchema = z.object({
  id: z.string(),
  type: notificationTypeSchema,
  /** The club's name or the person's. Null when no current user caused the event. */
  senderName: z.string().nullable(),
  senderRole: roleSchema.nullish(),
  isSenderVerified: z.boolean().nullish(),
  applicationId: z.string().nullable(),
  /** The status that the application had at the latest event. */
  status: applicationStatusSchema.nullable(),
  opportunityId: z.string().nullable(),
  opportunityTitle: z.string().nullable(),
  connectionId: z.string().nullable(),
  videoId: z.string().nullable().default(null),
  /** Text whose meaning depends on `type`, such as the operator's reason. */
  detail: z.string().nullable().default(null),
  /** The number of events merged into it. Each merge changes `id` and `createdAt`. */
  eventCount: z.int().default(1),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type InboxNotification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = pageQuerySchema.extend({ isRead: booleanFilterSchema });
export type NotificationQuery = z.output<typeof notificationQuerySchema>;

export const unreadSummaryQuerySchema = z.object({
  timeoutSec: z.coerce.number().int().min(0).max(MAX_UNREAD_TIMEOUT_SEC).optional(),
  latestUnreadId: idSchema.optional(),
});

export const unreadSummarySchema = z.object({
  /** At most `MAX_UNREAD_COUNT`, which bounds the cost of a poll. */
  unreadCount: z.int(),
  /** Changes when a notification arrives, even if `unreadCount` does not. */
  latestUnreadId: z.string().nullable(),
});
export type UnreadSummary = z.infer<typeof unreadSummarySchema>;

/** Each field narrows the notifications to mark; an empty body marks them all. */
export const markNotificationsReadInputSchema = z.object({
  notificationId: makeOptional(idSchema),
  applicationId: makeOptional(idSchema),
  connectionId: makeOptional(idSchema),
});
export type MarkNotificationsReadInput = z.output<typeof markNotificationsReadInputSchema>;
