import { z } from 'zod';

import { APPLICATION_STATUSES } from '../rules/application-status';
import { createTextSchema, makeOptional } from '../validation/text-fields';
import { idSchema } from './common';

export const MAX_APPLICATION_MESSAGE_LENGTH = 500;

export const applicationStatusSchema = z.enum(APPLICATION_STATUSES);

export const createApplicationInputSchema = z.object({
  opportunityId: idSchema,
  message: makeOptional(createTextSchema(MAX_APPLICATION_MESSAGE_LENGTH)),
});
export type CreateApplicationInput = z.output<typeof createApplicationInputSchema>;
