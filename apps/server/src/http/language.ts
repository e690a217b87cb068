import { LANGUAGES, type Language } from '@lucarne/contracts';
import accepts from 'accepts';
import type { FastifyRequest } from 'fastify';

export function getRequestLanguage(request: FastifyRequest): Language {
  return accepts(request.raw).language([...LANGUAGES]) === 'fr' ? 'fr' : 'en';
}
