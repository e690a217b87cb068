import { parseConfig } from '@lucarne/server/config';
import { createContext, type AppContext } from '@lucarne/server/context';
import { createLogger } from '@lucarne/server/infrastructure/logger';
import type { Mailer } from '@lucarne/server/infrastructure/mailer';
import pretty from 'pino-pretty';

import { getPreviewRedirectUri } from './preview-app';

const consoleMailer: Mailer = {
  sendEmail({ to, subject, text }) {
    console.log(`To: ${to}\nSubject: ${subject}\n\n${text}`);
    return Promise.resolve();
  },
};

export function createDevelopmentContext(environment: NodeJS.ProcessEnv): AppContext {
  // The demo data is loaded before the API's port is selected.
  const config = parseConfig({ PUBLIC_URL: 'http://127.0.0.1', ...environment });
  const previewOrigins = environment.PREVIEW_ORIGINS?.split(',') ?? [];
  const oauthRedirectUris = [
    ...config.oauthRedirectUris,
    ...previewOrigins.map(getPreviewRedirectUri),
  ];
  const logger = createLogger(pretty({ singleLine: true, ignore: 'pid,hostname', sync: true }));

  const context = createContext({ ...config, oauthRedirectUris }, logger);
  return { ...context, mailer: context.mailer ?? consoleMailer };
}
