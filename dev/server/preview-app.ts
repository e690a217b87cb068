import cors from '@fastify/cors';
import { createApp } from '@lucarne/server/app';
import type { AppContext } from '@lucarne/server/context';
import type { App } from '@lucarne/server/http/app-type';

export function getPreviewRedirectUri(previewOrigin: string): string {
  return `${previewOrigin}/auth/callback`;
}

/** The API, with CORS for each origin whose redirect URI is in `config.oauthRedirectUris`. */
export function createPreviewApp(context: AppContext): Promise<App> {
  const isPreviewOrigin = (origin = '') =>
    context.config.oauthRedirectUris.includes(getPreviewRedirectUri(origin));

  return createApp(context, (app) =>
    app.register(cors, {
      origin: (origin, callback) => callback(null, isPreviewOrigin(origin)),
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      logLevel: 'silent',
    }),
  );
}
