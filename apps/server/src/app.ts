import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { AppContext } from './context';
import { createNotFoundError } from './errors';
import { enforceAccessPolicies } from './http/access-policy';
import type { App } from './http/app-type';
import { createBodyTimeoutHook } from './http/body-timeout';
import { removeEmptyBodyContentType } from './http/empty-body';
import { handleError, sendProblem } from './http/error-handler';
import { keepOversizedBodyConnection } from './http/oversized-body';
import { sendErrorPage } from './http/page-routes';
import { compileValidator } from './http/validation';
import { registerRoutes } from './routes';

const MAX_JSON_BODY_BYTES = 256 * 1024;
// For one page of a list, setting up a zlib stream costs more than the compression itself.
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;

/** `registerPlugins` runs before the routes exist, as plugins that observe or wrap them require. */
export async function createApp(
  context: AppContext,
  registerPlugins?: (app: App) => unknown,
): Promise<App> {
  const logger: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance: logger,
    trustProxy: context.config.trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html')
      ? sendErrorPage(context, reply, createNotFoundError())
      : sendProblem(reply, createNotFoundError()),
  );
  app.addHook('onRequest', createBodyTimeoutHook());
  app.addHook('onRequest', removeEmptyBodyContentType);
  app.addHook('onError', keepOversizedBodyConnection);

  await registerPlugins?.(app);
  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  await app.register(fastifyStatic, { serve: false });
  enforceAccessPolicies(app, context);
  await registerRoutes(app, context);
  return app;
}
