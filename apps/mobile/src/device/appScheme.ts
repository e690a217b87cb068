/** Must match `scheme` in app.config.ts and the redirect URI that the server allows. */
export const APP_URL_PREFIX = 'lucarne://';
