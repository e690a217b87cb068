import type { AppContext } from './context';
import type { App } from './http/app-type';
import { registerPageAssetRoutes } from './http/page-routes';
import { registerAccountRoutes } from './modules/accounts/accounts.routes';
import { registerApplicationRoutes } from './modules/applications/applications.routes';
import { registerAuthRoutes } from './modules/auth/auth.routes';
import { registerClubRoutes } from './modules/clubs/clubs.routes';
import { registerConnectionRoutes } from './modules/connections/connections.routes';
import { registerHealthRoutes } from './modules/health/health.routes';
import { registerInvitationRoutes } from './modules/invitations/invitations.routes';
import { registerLegalRoutes } from './modules/legal/legal.routes';
import { registerMediaRoutes } from './modules/media/media.routes';
import { registerMessageRoutes } from './modules/messages/messages.routes';
import { registerNotificationRoutes } from './modules/notifications/notifications.routes';
import { registerOperatorRoutes } from './modules/operator/operator.routes';
import { registerOpportunityRoutes } from './modules/opportunities/opportunities.routes';
import { registerOpportunityPageRoutes } from './modules/opportunities/opportunity-page.routes';
import { registerOpportunityAlertRoutes } from './modules/opportunity-alerts/opportunity-alerts.routes';
import { registerPersonalDataRoutes } from './modules/personal-data/personal-data.routes';
import { registerPlayerRoutes } from './modules/players/players.routes';
import { registerProfessionalRoutes } from './modules/professionals/professionals.routes';
import { registerProfileViewRoutes } from './modules/profile-views/profile-views.routes';
import { registerProfileRoutes } from './modules/profiles/profiles.routes';
import { registerSafetyRoutes } from './modules/safety/safety.routes';
import { registerSharingRoutes } from './modules/sharing/sharing.routes';
import { registerShortlistRoutes } from './modules/shortlists/shortlists.routes';
import { registerTrialDayRoutes } from './modules/trial-day/trial-day.routes';
import { registerUploadRoutes } from './modules/uploads/uploads.routes';
import { registerVerificationRoutes } from './modules/verification/verification.routes';
import { registerVideoRoutes } from './modules/videos/videos.routes';

const ROUTE_MODULES: ((app: App, context: AppContext) => void | Promise<void>)[] = [
  registerAccountRoutes,
  registerApplicationRoutes,
  registerAuthRoutes,
  registerClubRoutes,
  registerConnectionRoutes,
  registerHealthRoutes,
  registerInvitationRoutes,
  registerLegalRoutes,
  registerMediaRoutes,
  registerMessageRoutes,
  registerNotificationRoutes,
  registerOperatorRoutes,
  registerOpportunityPageRoutes,
  registerOpportunityAlertRoutes,
  registerOpportunityRoutes,
  registerPageAssetRoutes,
  registerPersonalDataRoutes,
  registerPlayerRoutes,
  registerProfessionalRoutes,
  registerProfileRoutes,
  registerProfileViewRoutes,
  registerSafetyRoutes,
  registerSharingRoutes,
  registerShortlistRoutes,
  registerTrialDayRoutes,
  registerUploadRoutes,
  registerVerificationRoutes,
  registerVideoRoutes,
];

/** Each module has its own Fastify scope, so its body parsers and hooks apply to it alone. */
export async function registerRoutes(app: App, context: AppContext): Promise<void> {
  for (const registerModuleRoutes of ROUTE_MODULES) {
    await app.register(async (scope: App) => registerModuleRoutes(scope, context));
  }
}
