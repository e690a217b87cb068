// A form that changes or deletes its own credential is invalid the second time. On a slow network
// it is often submitted twice, and the browser then shows only the second response.
import type { FastifyRequest } from 'fastify';

import type { AppContext } from '../../context';
import { getTimestamp, HOUR_MS } from '../../infrastructure/clock';
import { createKeyedHash } from './opaque-tokens';

/** The body includes the CSRF token, so only a submission of the same page has the same key. */
function createReceiptKey(context: AppContext, { url, body }: FastifyRequest): string {
  return createKeyedHash(context, `form-receipt:${url}:${JSON.stringify(body)}`);
}

/** Call it after the form's credential is verified, and before it is changed. */
export async function saveFormReceipt(context: AppContext, request: FastifyRequest): Promise<void> {
  await context.database
    .insertInto('formReceipts')
    .values({
      key: createReceiptKey(context, request),
      expiresAt: getTimestamp(context.clock, HOUR_MS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasFormReceipt(
  context: AppContext,
  request: FastifyRequest,
): Promise<boolean> {
  const receipt = await context.database
    .selectFrom('formReceipts')
    .select('key')
    .where('key', '=', createReceiptKey(context, request))
    .where('expiresAt', '>', getTimestamp(context.clock))
    .executeTakeFirst();
  return receipt !== undefined;
}
