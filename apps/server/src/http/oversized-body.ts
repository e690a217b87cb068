import type { onErrorHookHandler } from 'fastify';

/** Fastify would close the connection, and a client that is still sending would miss the response. */
export const keepOversizedBodyConnection: onErrorHookHandler = (_request, reply, error, done) => {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') reply.removeHeader('connection');
  done();
};
