import type { Language, PlayerDetail } from '@lucarne/contracts';

import { createImageUrl } from '../../access/image-urls';
import { isPlayerVisible } from '../../access/player-visibility';
import type { Viewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { getCurrentDate } from '../../infrastructure/clock';
import { listProfileVideos } from '../videos/video-queries';
import { listCareerEntries } from './career-entries';
import { createPlayerSummary, selectPlayerSummary } from './player-summary';

/** What a `PlayerDetail` adds to the summary. */
export const PLAYER_DETAIL_COLUMNS = [
  'playerProfiles.weightKg',
  'playerProfiles.objectives',
  'playerProfiles.contractStatus',
  'playerProfiles.contractEndDate',
  'playerProfiles.availableFromDate',
  'playerProfiles.relocationCountries',
  'playerProfiles.updatedAt',
] as const;

export async function getPlayerDetail(
  context: AppContext,
  viewer: Viewer & { language: Language },
  profileId: string,
): Promise<PlayerDetail> {
  const { summary, ...details } = await context.database
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select([selectPlayerSummary(viewer.language).as('summary'), ...PLAYER_DETAIL_COLUMNS])
    .where('playerProfiles.id', '=', profileId)
    .where(isPlayerVisible(viewer, getCurrentDate(context.clock)))
    .executeTakeFirstOrThrow(() => new AppError('profile_unavailable'));

  return {
    ...createPlayerSummary(context, viewer, summary),
    ...details,
    photoUrl: createImageUrl(context, viewer, summary.photoId, 'large'),
    careerEntries: await listCareerEntries(context.database, profileId),
    videos: await listProfileVideos(context, viewer, profileId),
  };
}
