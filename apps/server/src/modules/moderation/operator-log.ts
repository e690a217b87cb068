import { createLineSchema } from '@lucarne/contracts';
import type { Insertable } from 'kysely';

import type { AppContext } from '../../context';
import type { OperatorActions } from '../../database/schema.generated';
import { getTimestamp } from '../../infrastructure/clock';
import type { OperatorActionName } from '../../locales/operator';

/** A reason that the user reads, or a note for the log. */
export const operatorNoteSchema = createLineSchema(500);

export interface OperatorContext extends AppContext {
  /** The name of the session on the operator's pages. A command has none. */
  operatorName?: string;
}

type ActionFields = Pick<Insertable<OperatorActions>, 'userId' | 'targetId' | 'note'>;

export async function recordOperatorAction(
  { database, clock, operatorName = 'command line' }: OperatorContext,
  action: OperatorActionName,
  fields: ActionFields = {},
): Promise<void> {
  await database
    .insertInto('operatorActions')
    .values({ ...fields, action, operatorName, createdAt: getTimestamp(clock) })
    .execute();
}

/** Tells a repeated action, whose target is gone because it succeeded, from a wrong ID. */
export async function isActionRecorded(
  { database }: AppContext,
  action: OperatorActionName,
  targetId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('operatorActions')
    .select('id')
    .where('action', '=', action)
    .where('targetId', '=', targetId)
    .executeTakeFirst();
  return row !== undefined;
}
