import type { onRequestHookHandler } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a route that streams its body to disk, and limits only its inactivity. */
    hasUnlimitedBodyTime?: boolean;
  }
}

/** The app's own timeout for a photo. */
const BODY_TIMEOUT_MS = 90_000;

/**
 * Closes a connection whose body is still incomplete after `timeoutMs`, however steadily it
 * arrives. Node's `requestTimeout` cannot exempt a route.
 */
export function createBodyTimeoutHook(timeoutMs = BODY_TIMEOUT_MS): onRequestHookHandler {
  return ({ raw, routeOptions }, _reply, done) => {
    const hasBody = 'content-length' in raw.headers || 'transfer-encoding' in raw.headers;
    if (hasBody && !routeOptions.config.hasUnlimitedBodyTime) {
      const timer = setTimeout(() => {
        if (!raw.complete) raw.destroy();
      }, timeoutMs).unref();
      raw.once('close', () => clearTimeout(timer));
    }
    done();
  };
}
