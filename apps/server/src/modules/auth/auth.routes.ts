import type { AppContext } from '../../context';
import type { App } from '../../http/app-type';
import { registerPages } from '../../http/page-routes';
import { registerAuthorizeRoutes } from './authorize.routes';
import { registerCredentialChangeRoutes } from './credential-changes.routes';
import {
  registerEmailConfirmationPages,
  registerEmailConfirmationRoute,
} from './email-confirmation.routes';
import { registerPasswordResetRoutes } from './password-reset.routes';
import { registerTokenRoutes } from './token.routes';

export async function registerAuthRoutes(app: App, context: AppContext): Promise<void> {
  await registerPages(app, context, (pages) => {
    registerAuthorizeRoutes(pages, context);
    registerCredentialChangeRoutes(pages, context);
    registerEmailConfirmationPages(pages, context);
    registerPasswordResetRoutes(pages, context);
  });
  registerEmailConfirmationRoute(app, context);
  await app.register((scope: App) => registerTokenRoutes(scope, context));
}
