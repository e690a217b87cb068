import path from 'node:path';

import type { FastifyReply } from 'fastify';

/** Supports `Range` and conditional requests. Only the viewer's own device may cache the file. */
export function sendMediaFile(reply: FastifyReply, filePath: string): FastifyReply {
  return reply
    .header('cache-control', 'private, max-age=3600')
    .header('x-robots-tag', 'noindex')
    .sendFile(path.basename(filePath), path.dirname(filePath), { cacheControl: false });
}
