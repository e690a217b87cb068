import type { FastifyRequest } from 'fastify';
import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type Logger } from 'pino';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

const serializers = {
  // URLs carry tokens, signatures and coordinates, so only the route pattern is logged.
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  // The other properties of a PostgreSQL error can quote a whole row.
  err: (error: Error & { code?: string }) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  }),
};

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers }, destination);
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
