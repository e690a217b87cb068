import type { FastifyReply } from 'fastify';

import { runInTransaction, type AppContext } from '../../context';
import { parseInput } from '../../errors';
import type { App } from '../../http/app-type';
import { convertToFormState, createFormState, type FormState } from '../../http/page-forms';
import { getPageLanguage, sendFormPage, sendMessagePage } from '../../http/pages';
import { AUTH_TEXT } from '../../locales/auth';
import { sendSuspensionPage } from './authorize.routes';
import {
  credentialsSchema,
  emailSchema,
  saveEmail,
  savePasswordHash,
  verifyCredentials,
} from './credentials.service';
import { requestEmailConfirmation } from './email-confirmation.service';
import { hasFormReceipt, saveFormReceipt } from './form-receipts';
import { APP_URL } from './password-reset.routes';
import { hashPassword, newPasswordSchema } from './passwords';

type PageName = 'change-password' | 'change-email';

const passwordChangeSchema = credentialsSchema.extend({ newPassword: newPasswordSchema });
const emailChangeSchema = credentialsSchema.extend({ newEmail: emailSchema });

function getPageText(reply: FastifyReply) {
  return AUTH_TEXT[getPageLanguage(reply.request)];
}

function sendChangeForm(
  context: AppContext,
  reply: FastifyReply,
  pageName: PageName,
  form: FormState,
) {
  return sendFormPage(context, reply, `auth/${pageName}`, { ...form, text: getPageText(reply) });
}

function sendSuccessPage(
  context: AppContext,
  reply: FastifyReply,
  text: { title: string; message: string },
) {
  const link = { label: getPageText(reply).passwordChanged.linkLabel, url: APP_URL };
  return sendMessagePage(context, reply, { ...text, link });
}

async function changePassword(context: AppContext, reply: FastifyReply) {
  const { request } = reply;
  const text = getPageText(reply);
  const { newPassword, ...credentials } = parseInput(passwordChangeSchema, request.body);
  const identity = await verifyCredentials(context, credentials, request.ip);

  if (identity !== null) {
    await saveFormReceipt(context, request);
    const passwordHash = await hashPassword(newPassword);
    await runInTransaction(context, ({ database }) =>
      savePasswordHash(database, identity.identityId, passwordHash),
    );
  } else if (!(await hasFormReceipt(context, request))) {
    const form = createFormState(reply.code(400), text.signIn.wrongCredentials);
    return sendChangeForm(context, reply, 'change-password', form);
  }
  return sendSuccessPage(context, reply, text.passwordChanged);
}

/** With `SMTP_URL`, the address changes when its owner opens a link. Without, it changes at once. */
async function changeEmail(context: AppContext, reply: FastifyReply) {
  const { request } = reply;
  const text = getPageText(reply);
  const sendFormError = (status: number, message: string) =>
    sendChangeForm(context, reply, 'change-email', createFormState(reply.code(status), message));
  const { newEmail, ...credentials } = parseInput(emailChangeSchema, request.body);
  const identity = await verifyCredentials(context, credentials, request.ip);
  if (identity === null) {
    if (await hasFormReceipt(context, request))
      return sendSuccessPage(context, reply, text.changeEmail.changed);
    return sendFormError(400, text.signIn.wrongCredentials);
  }
  if (identity.suspendedAt !== null) return sendSuspensionPage(context, reply);

  const { identityId } = identity;
  if (context.mailer !== null) {
    await requestEmailConfirmation(
      context,
      { identityId, language: getPageLanguage(request) },
      newEmail,
    );
    return sendSuccessPage(context, reply, text.changeEmail.linkSent);
  }
  const isSaved = await saveEmail(context, identityId, { email: newEmail, emailConfirmedAt: null });
  if (!isSaved) return sendFormError(409, text.changeEmail.emailTaken);
  await saveFormReceipt(context, request);
  return sendSuccessPage(context, reply, text.changeEmail.changed);
}

/** Each form asks for the current email and password, so the app never handles a password. */
export function registerCredentialChangeRoutes(pages: App, context: AppContext): void {
  const forms = [
    { pageName: 'change-password', handleForm: changePassword },
    { pageName: 'change-email', handleForm: changeEmail },
  ] as const;

  for (const { pageName, handleForm } of forms) {
    pages.get(`/auth/${pageName}`, {
      config: { access: 'public' },
      schema: { hide: true },
      handler: (_request, reply) =>
        sendChangeForm(context, reply, pageName, createFormState(reply)),
    });
    pages.post(`/auth/${pageName}`, {
      config: { access: 'public' },
      schema: { hide: true },
      handler: (_request, reply) =>
        handleForm(context, reply).catch((error: unknown) =>
          sendChangeForm(context, reply, pageName, convertToFormState(reply, error)),
        ),
    });
  }
}
