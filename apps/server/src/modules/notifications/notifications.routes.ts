import {
  createPageSchema,
  markNotificationsReadInputSchema,
  notificationQuerySchema,
  notificationSchema,
  ROLES,
  unreadSummarySchema,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import {
  getUnreadSummary,
  listNotifications,
  markNotificationsRead,
} from './notifications.service';

export function registerNotificationRoutes(app: App, context: AppContext): void {
  app.get('/notifications', {
    config: { access: ROLES },
    schema: {
      summary: 'List the caller’s notifications, newest first',
      querystring: notificationQuerySchema,
      response: { 200: createPageSchema(notificationSchema) },
    },
    handler: (request) => listNotifications(context, getActor(request), request.query),
  });

  app.get('/notifications/unread-count', {
    config: { access: ROLES },
    schema: { summary: 'Count unread notifications', response: { 200: unreadSummarySchema } },
    handler: (request) => getUnreadSummary(context, getActor(request)),
  });

  app.post('/notifications/read', {
    config: { access: ROLES },
    schema: {
      summary: 'Mark as read one notification, those of an application or connection, or all',
      body: markNotificationsReadInputSchema,
      response: { 200: unreadSummarySchema },
    },
    handler: (request) => markNotificationsRead(context, getActor(request), request.body),
  });
}
