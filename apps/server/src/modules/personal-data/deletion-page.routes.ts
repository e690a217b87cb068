import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { parseInput } from '../../errors';
import type { App } from '../../http/app-type';
import { convertToFormState, createFormState, type FormState } from '../../http/page-forms';
import { registerPages } from '../../http/page-routes';
import { getPageLanguage, sendFormPage, sendMessagePage } from '../../http/pages';
import { ACCOUNT_DELETION_TEXT } from '../../locales/account-deletion';
import { AUTH_TEXT } from '../../locales/auth';
import { credentialsSchema, verifyCredentials } from '../auth/credentials.service';
import { hasFormReceipt, saveFormReceipt } from '../auth/form-receipts';
import { deleteAccount } from './account-deletion';

const deletionFormSchema = credentialsSchema.extend({ confirmation: z.string().optional() });

function getPageText(reply: FastifyReply) {
  const language = getPageLanguage(reply.request);
  return { ...AUTH_TEXT[language], ...ACCOUNT_DELETION_TEXT[language] };
}

function sendDeletionPage(context: AppContext, reply: FastifyReply, form: FormState) {
  return sendFormPage(context, reply, 'account-deletion', { ...form, text: getPageText(reply) });
}

async function handleDeletionForm(context: AppContext, reply: FastifyReply) {
  const text = getPageText(reply);
  const sendFormError = (message: string) =>
    sendDeletionPage(context, reply, createFormState(reply.code(400), message));

  const { confirmation, ...credentials } = parseInput(deletionFormSchema, reply.request.body);
  if (confirmation === undefined) return sendFormError(text.confirmationRequired);
  const identity = await verifyCredentials(context, credentials, reply.request.ip);
  if (identity !== null) {
    await saveFormReceipt(context, reply.request);
    // A suspended user keeps the right to erasure.
    await deleteAccount(context, identity.identityId);
  } else if (!(await hasFormReceipt(context, reply.request))) {
    return sendFormError(text.signIn.wrongCredentials);
  }
  return sendMessagePage(context, reply, text.deleted);
}

export function registerDeletionPageRoutes(app: App, context: AppContext): Promise<void> {
  return registerPages(app, context, (pages) => {
    pages.get('/account-deletion', {
      config: { access: 'public' },
      schema: { hide: true },
      handler: (_request, reply) => sendDeletionPage(context, reply, createFormState(reply)),
    });

    pages.post('/account-deletion', {
      config: { access: 'public' },
      schema: { hide: true },
      handler: async (_request, reply) => {
        try {
          return await handleDeletionForm(context, reply);
        } catch (error) {
          return sendDeletionPage(context, reply, convertToFormState(reply, error));
        }
      },
    });
  });
}
