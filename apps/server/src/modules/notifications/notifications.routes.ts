import {
  createPageSchema,
  markNotificationsReadInputSchema,
  notificationQuerySchema,
  notificationSchema,
  ROLES,
  unreadSummaryQuerySchema,
  unreadSummarySchema,
} from '@lucarne/contracts';
import type { FastifyReply } from 'fastify';

import type { AppContext } from '../../context';
import { createChannelListener } from '../../database/channel-listener';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import {
  getUnreadSummary,
  listNotifications,
  markNotificationsRead,
} from './notifications.service';
import { NOTIFICATION_CHANNEL, waitForUnreadChange } from './unread-changes';

/** Aborts after `timeoutSec`, or when the response is sent or its connection closes. */
function createWaitSignal(reply: FastifyReply, timeoutSec: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutSec * 1000).unref();
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export function registerNotificationRoutes(app: App, context: AppContext): void {
  const listener = createChannelListener(
    context.config.databaseUrl,
    context.logger,
    NOTIFICATION_CHANNEL,
  );
  app.addHook('preClose', (done) => {
    listener.close();
    done();
  });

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
    // Every open app repeats this request, and the headers for pages would be most of its bytes.
    helmet: false,
    logLevel: 'warn',
    schema: {
      summary: 'Count unread notifications, at once or when the latest one changes',
      description:
        'With `timeoutSec`, the response waits until its `latestUnreadId` differs from that of the query, which a client omits when it has none.',
      querystring: unreadSummaryQuerySchema,
      response: { 200: unreadSummarySchema },
    },
    handler: (request, reply) => {
      const { timeoutSec, latestUnreadId = null } = request.query;
      const actor = getActor(request);
      if (!timeoutSec) return getUnreadSummary(context, actor);
      const signal = createWaitSignal(reply, timeoutSec);
      return waitForUnreadChange(context, actor, { latestUnreadId, listener, signal });
    },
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
