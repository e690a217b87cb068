import { LANGUAGES, type Language } from '@lucarne/contracts';
import type { FastifyRequest } from 'fastify';

export function getRequestLanguage(request: FastifyRequest): Language {
  return request.accepts().language([...LANGUAGES]) === 'fr' ? 'fr' : 'en';
}
