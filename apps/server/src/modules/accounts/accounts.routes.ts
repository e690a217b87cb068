import {
  accountSchema,
  createAccountInputSchema,
  ROLES,
  updateAccountInputSchema,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getCaller } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { createAccount, getAccount, updateAccount } from './accounts.service';

export function registerAccountRoutes(app: App, context: AppContext): void {
  app.get('/account', {
    config: { access: 'identity' },
    schema: { summary: 'Get the signed-in user', response: { 200: accountSchema } },
    handler: (request) => getAccount(context, getCaller(request)),
  });

  app.post('/account', {
    config: { access: 'identity' },
    schema: {
      summary: 'Select a role, which creates the user and an empty profile',
      body: createAccountInputSchema,
      response: { 201: accountSchema },
    },
    handler: async (request, reply) =>
      reply.code(201).send(await createAccount(context, getCaller(request), request.body)),
  });

  app.patch('/account', {
    config: { access: ROLES },
    schema: {
      summary: 'Change the display name, city or language',
      body: updateAccountInputSchema,
      response: { 200: accountSchema },
    },
    handler: (request) => updateAccount(context, getCaller(request), request.body),
  });
}
