import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { createNotFoundError, createValidationError } from '../errors';

/** IDs are opaque to clients, so a malformed path parameter is reported as a missing object. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
  return (input) => {
    const result = schema.safeParse(input ?? {}, { reportInput: true });
    if (result.success) return { value: result.data };
    return {
      error: httpPart === 'params' ? createNotFoundError() : createValidationError(result.error),
    };
  };
};
