import {
  PROFESSIONAL_ROLES,
  verificationInputSchema,
  verificationSchema,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getVerification, requestVerification } from './verification.service';

export function registerVerificationRoutes(app: App, context: AppContext): void {
  app.get('/account/verification', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Get the latest verification request or decision',
      response: { 200: verificationSchema },
    },
    handler: (request) => getVerification(context, getActor(request).userId),
  });

  app.post('/account/verification', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Request verification, or replace the evidence of a pending request',
      body: verificationInputSchema,
      response: { 200: verificationSchema },
    },
    handler: (request) => requestVerification(context, getActor(request).userId, request.body),
  });
}
