import { idSchema } from '@lucarne/contracts';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../context';
import type { App } from '../../http/app-type';
import { registerPages } from '../../http/page-routes';
import { getPageLanguage, sendMessagePage, sendPage } from '../../http/pages';
import { OPPORTUNITY_PAGE_TEXT } from '../../locales/opportunity-page';
import { findOpportunityPageView } from './opportunity-page';

async function sendOpportunityPage(context: AppContext, reply: FastifyReply, id: string) {
  const language = getPageLanguage(reply.request);
  // A truncated link gets the same page as a closed opportunity, not a validation error.
  const { data: opportunityId } = idSchema.safeParse(id);
  const view = opportunityId && (await findOpportunityPageView(context, opportunityId, language));
  return view
    ? sendPage(context, reply, 'opportunity/page', view)
    : sendMessagePage(context, reply.code(404), OPPORTUNITY_PAGE_TEXT[language].unavailable);
}

export async function registerOpportunityPageRoutes(app: App, context: AppContext): Promise<void> {
  await registerPages(app, context, (pages) => {
    pages.get('/o/:id', {
      config: { access: 'public' },
      schema: { hide: true, params: z.object({ id: z.string() }) },
      handler: (request, reply) => sendOpportunityPage(context, reply, request.params.id),
    });
  });
}
