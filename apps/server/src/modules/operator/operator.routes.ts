import { createTextSchema, idParamsSchema } from '@lucarne/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { parseInput } from '../../errors';
import type { App } from '../../http/app-type';
import { registerPages } from '../../http/page-routes';
import { getPageLanguage, sendFormPage, sendMessagePage } from '../../http/pages';
import { sendMediaFile } from '../../http/send-media-file';
import { OPERATOR_TEXT } from '../../locales/operator';
import { createResetLink } from '../moderation/account-moderation';
import { CommandError } from '../moderation/command-error';
import { selectVerificationRequests } from '../moderation/verification-review';
import { commandFormSchema, resetLinkFormSchema, runFormCommand } from './operator-forms';
import {
  getAccountContext,
  getEvidencePath,
  getReportContext,
  listLogEntries,
  listReports,
  MAX_ROW_COUNT,
  searchAccounts,
} from './operator-queries';
import { registerSignInPages, requireOperatorSession } from './operator-sign-in.routes';

// `requireOperatorSession` authenticates these routes.
const config = { access: 'public' } as const;

/** `done` names the action that the previous request completed. */
const confirmationQuerySchema = z.object({ done: z.string().optional() }).catch({});
const returnPathSchema = z.object({ returnPath: z.string().regex(/^\/operator(\/[\w-]+)*$/) });

function sendOperatorPage(
  context: AppContext,
  reply: FastifyReply,
  viewName: string,
  data: object,
) {
  const { request } = reply;
  const language = getPageLanguage(request);
  const text = OPERATOR_TEXT[language];
  const { done } = confirmationQuerySchema.parse(request.query);
  return sendFormPage(context, reply, `operator/${viewName}`, {
    ...data,
    text,
    operatorName: request.operatorName,
    currentPath: request.url.split('?')[0],
    confirmation: Object.entries(text.actions).find(([action]) => action === done)?.[1],
    createUrl: (subpath: string) => `/operator${subpath}?ui_locales=${language}`,
    formatTime: (timestamp: string) => `${timestamp.slice(0, 16).replace('T', ' ')} UTC`,
  });
}

function registerReportPages(pages: App, context: AppContext): void {
  pages.get('/operator', {
    config,
    schema: { hide: true, querystring: z.object({ isResolved: z.stringbool().catch(false) }) },
    handler: async ({ query: { isResolved } }, reply) => {
      const reports = await listReports(context, isResolved);
      const isTruncated = reports.length === MAX_ROW_COUNT;
      return sendOperatorPage(context, reply, 'reports', { reports, isResolved, isTruncated });
    },
  });

  pages.get('/operator/reports/:id', {
    config,
    schema: { hide: true, params: idParamsSchema },
    handler: async ({ params }, reply) =>
      sendOperatorPage(context, reply, 'report', await getReportContext(context, params.id)),
  });

  pages.get('/operator/reports/:id/evidence', {
    config,
    schema: { hide: true, params: idParamsSchema },
    handler: async ({ params }, reply) =>
      sendMediaFile(reply, await getEvidencePath(context, params.id)),
  });
}

function registerAccountPages(pages: App, context: AppContext): void {
  pages.get('/operator/verifications', {
    config,
    schema: { hide: true },
    handler: async (_request, reply) => {
      const requests = await selectVerificationRequests(context).limit(MAX_ROW_COUNT).execute();
      return sendOperatorPage(context, reply, 'verifications', { requests });
    },
  });

  pages.get('/operator/accounts', {
    config,
    schema: { hide: true, querystring: z.object({ query: createTextSchema(300).default('') }) },
    handler: async ({ query: { query } }, reply) => {
      const accounts = query === '' ? [] : await searchAccounts(context, query);
      return sendOperatorPage(context, reply, 'accounts', { query, accounts });
    },
  });

  pages.get('/operator/accounts/:id', {
    config,
    schema: { hide: true, params: idParamsSchema },
    handler: async ({ params }, reply) =>
      sendOperatorPage(context, reply, 'account', await getAccountContext(context, params.id)),
  });

  pages.get('/operator/log', {
    config,
    schema: { hide: true, querystring: z.object({ cursor: z.string().optional() }) },
    handler: async ({ query }, reply) =>
      sendOperatorPage(context, reply, 'log', { log: await listLogEntries(context, query) }),
  });
}

async function handleCommandForm(
  context: AppContext,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const language = getPageLanguage(request);
  const text = OPERATOR_TEXT[language];
  const returnUrl = `${parseInput(returnPathSchema, request.body).returnPath}?ui_locales=${language}`;
  const link = { label: text.back, url: returnUrl };
  const operatorContext = { ...context, operatorName: request.operatorName };
  const { data: resetForm } = resetLinkFormSchema.safeParse(request.body);
  try {
    // The reset link is a credential, so it is shown at once and never put in a redirect.
    if (resetForm !== undefined) {
      const message = await createResetLink(operatorContext, resetForm.email);
      return sendMessagePage(context, reply, { title: text.accounts.resetLink, message, link });
    }
    const action = await runFormCommand(
      operatorContext,
      parseInput(commandFormSchema, request.body),
    );
    return reply.redirect(`${returnUrl}&done=${action}`, 303);
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    return sendMessagePage(context, reply.code(409), {
      title: text.actionFailed,
      message: error.message,
      link,
    });
  }
}

export async function registerOperatorRoutes(app: App, context: AppContext): Promise<void> {
  await registerPages(app, context, (pages) => registerSignInPages(pages, context));
  await registerPages(app, context, (pages) => {
    requireOperatorSession(pages, context);
    registerReportPages(pages, context);
    registerAccountPages(pages, context);
    pages.post('/operator/commands', {
      config,
      schema: { hide: true },
      handler: (request, reply) => handleCommandForm(context, request, reply),
    });
  });
}
