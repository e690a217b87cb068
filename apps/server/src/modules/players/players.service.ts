import type { Language, PlayerDetail } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { getCurrentDate } from '../../infrastructure/clock';
import { createImageUrl } from '../media/image-urls';
import { listCareerEntries } from '../profiles/career-entries';
import { listProfileVideos } from '../videos/video-queries';
import { createPlayerSummary, selectPlayerSummary } from './player-summary';
import { isPlayerVisible, type Viewer } from './player-visibility';

export async function getPlayerDetail(
  context: AppContext,
  viewer: Viewer & { language: Language },
  profileId: string,
): Promise<PlayerDetail> {
  const { summary, ...details } = await context.database
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select([
      selectPlayerSummary(viewer.language).as('summary'),
      'playerProfiles.weightKg',
      'playerProfiles.objectives',
      'playerProfiles.updatedAt',
    ])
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
