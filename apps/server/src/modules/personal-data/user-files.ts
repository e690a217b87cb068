import type { Database } from '../../database/client';
import type { FileCategory } from '../../infrastructure/file-store';

export function selectUserImages(database: Database, userId: string) {
  return database.selectFrom('images').selectAll().where('ownerUserId', '=', userId);
}

export function selectUserVideos(database: Database, userId: string) {
  return database
    .selectFrom('videos')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'videos.profileId')
    .selectAll('videos')
    .where('playerProfiles.userId', '=', userId);
}

export function selectUserRequests(database: Database, userId: string) {
  return database.selectFrom('deletionRequests').selectAll().where('userId', '=', userId);
}

/** Every file store directory that holds files of the user. */
export async function listUserDirectories(
  database: Database,
  userId: string,
): Promise<{ category: FileCategory; id: string }[]> {
  const images = await selectUserImages(database, userId).execute();
  const videos = await selectUserVideos(database, userId).execute();
  const requests = await selectUserRequests(database, userId).execute();
  return [
    ...images.map(({ id }) => ({ category: 'images' as const, id })),
    ...videos.map(({ id }) => ({ category: 'videos' as const, id })),
    ...requests.map(({ id }) => ({ category: 'exports' as const, id })),
  ];
}
