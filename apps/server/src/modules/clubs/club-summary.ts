import type { ClubSummary } from '@lucarne/contracts';
import { expressionBuilder, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { Actor } from '../../access/actor';
import { createImageUrl } from '../../access/image-urls';
import type { AppContext } from '../../context';
import type { DB } from '../../database/schema.generated';

interface ClubSummaryRow {
  id: string;
  name: string;
  isVerified: boolean;
  logoId: string | null;
}

/** One JSON column for `createClubSummary`. The query must apply `isUserVisible` to the owner. */
export function selectClubSummary(): RawBuilder<ClubSummaryRow> {
  const eb = expressionBuilder<DB, 'clubs' | 'users'>();
  return jsonBuildObject({
    id: eb.ref('clubs.id'),
    name: eb.ref('clubs.name'),
    isVerified: eb.ref('users.isVerified'),
    logoId: eb.ref('clubs.logoId'),
  });
}

export function createClubSummary(
  context: AppContext,
  actor: Actor,
  { logoId, ...club }: ClubSummaryRow,
): ClubSummary {
  return { ...club, logoUrl: createImageUrl(context, actor, logoId, 'small') };
}
