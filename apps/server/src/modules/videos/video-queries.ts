import type { Video } from '@lucarne/contracts';
import type { InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { createMediaUrl } from '../../access/media-urls';
import { isVideoVisible } from '../../access/media-visibility';
import type { Viewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getCurrentDate } from '../../infrastructure/clock';
import { getRenditionFileName, THUMBNAIL_FILE_NAME, type ServedFileName } from './video-files';

function selectVisibleVideos(context: AppContext, viewer: Viewer) {
  return context.database
    .selectFrom('videos')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'videos.profileId')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select((eb) => [
      'videos.id',
      'videos.profileId',
      'videos.title',
      'videos.shirtNumber',
      'videos.description',
      'videos.matchDate',
      'videos.status',
      'videos.failureCode',
      'videos.durationSec',
      'videos.sizeBytes',
      'videos.createdAt',
      jsonArrayFrom(
        eb
          .selectFrom('videoRenditions')
          .select(['videoRenditions.resolution', 'videoRenditions.sizeBytes'])
          .whereRef('videoRenditions.videoId', '=', 'videos.id')
          .orderBy('videoRenditions.resolution'),
      ).as('renditions'),
    ])
    .where(isVideoVisible(viewer, getCurrentDate(context.clock)));
}

type VideoRow = InferResult<ReturnType<typeof selectVisibleVideos>>[number];

function mapVideo(context: AppContext, viewer: Viewer, row: VideoRow): Video {
  const createFileUrl = (fileName: ServedFileName) =>
    createMediaUrl(context, viewer, `/media/videos/${row.id}/${fileName}`);
  return {
    ...row,
    thumbUrl: row.status === 'ready' ? createFileUrl(THUMBNAIL_FILE_NAME) : null,
    renditions: row.renditions.map((rendition) => ({
      ...rendition,
      url: createFileUrl(getRenditionFileName(rendition.resolution)),
    })),
  };
}

/** The videos of `profileId` that `viewer` may see, in the player's order. */
export async function listProfileVideos(
  context: AppContext,
  viewer: Viewer,
  profileId: string,
): Promise<Video[]> {
  const rows = await selectVisibleVideos(context, viewer)
    .where('videos.profileId', '=', profileId)
    .orderBy('videos.sortIndex')
    .execute();
  return rows.map((row) => mapVideo(context, viewer, row));
}

export async function getVisibleVideo(
  context: AppContext,
  viewer: Viewer,
  videoId: string,
): Promise<Video> {
  const row = await selectVisibleVideos(context, viewer)
    .where('videos.id', '=', videoId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return mapVideo(context, viewer, row);
}
