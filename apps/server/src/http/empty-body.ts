import type { onRequestHookHandler } from 'fastify';

/** HTTP clients add a default `Content-Type`, for which Fastify would parse the absent body. */
export const removeEmptyBodyContentType: onRequestHookHandler = ({ raw }, _reply, done) => {
  const { 'content-length': contentLength = '0', 'transfer-encoding': transferEncoding } =
    raw.headers;
  if (contentLength === '0' && transferEncoding === undefined) delete raw.headers['content-type'];
  done();
};
