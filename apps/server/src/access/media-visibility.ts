import { expressionBuilder } from 'kysely';

import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { isPlayerVisible } from './player-visibility';
import { isUserVisible } from './user-visibility';
import type { Viewer } from './viewer';

/** The owner sees every video. Others see the ready videos of a player who is visible to them. */
export function isVideoVisible(viewer: Viewer, currentDate: string): Condition {
  const eb = expressionBuilder<DB, 'videos' | 'users'>();
  const isPublished = eb('videos.status', '=', 'ready').and(isPlayerVisible(viewer, currentDate));
  return 'shareToken' in viewer ? isPublished : eb('users.id', '=', viewer.userId).or(isPublished);
}

/** Other users see an image only while it is a visible player's photo or a visible club's logo. */
export function isImageVisible(viewer: Viewer, currentDate: string): Condition {
  const eb = expressionBuilder<DB, 'users' | 'clubs'>();
  const isVisiblePhoto = isPlayerVisible(viewer, currentDate);
  if ('shareToken' in viewer) return isVisiblePhoto;
  const isVisibleLogo = eb('clubs.id', 'is not', null).and(isUserVisible(viewer.userId));
  return eb.or([eb('users.id', '=', viewer.userId), isVisiblePhoto, isVisibleLogo]);
}
